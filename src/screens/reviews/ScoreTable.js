import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListSection, Text, useFormatters} from '../../components';
import {createStyles, spacing} from '../../theme';
import {getAverageScore, getScore} from './reviewRules';

const NO_SCORE = '–';

function ScoreRow({label, reviews, formatScore, isTotal}) {
  const {t} = useTranslation('reviews');
  const styles = useStyles();
  const cells = reviews.map(review => ({
    kind: review.kind,
    score: formatScore(review.scores) ?? NO_SCORE,
  }));
  const description = cells
    .map(({kind, score}) => t(`averages.${kind}`, {score}))
    .join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${description}`}
      style={styles.row}>
      <Text variant={isTotal ? 'title' : 'body'} style={styles.label}>
        {label}
      </Text>
      {cells.map(({kind, score}) => (
        <Text
          key={kind}
          variant={isTotal ? 'metric' : 'header'}
          maxFontSizeMultiplier={1.5}
          align="center"
          style={styles[`${kind}Cell`]}>
          {score}
        </Text>
      ))}
    </View>
  );
}

/** One row per criterion and one column per review. */
export function ScoreTable({criteria, reviews}) {
  const {t} = useTranslation('reviews');
  const styles = useStyles();
  const {formatNumber} = useFormatters();

  function formatAverage(scores) {
    const average = getAverageScore(scores);
    return average && formatNumber(average, 1, 1);
  }

  return (
    <ListSection>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" style={styles.label}>
          {t('result.scale')}
        </Text>
        {reviews.map(({kind}) => (
          <Text
            key={kind}
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles[`${kind}Cell`]}>
            {t(`result.columns.${kind}`)}
          </Text>
        ))}
      </View>
      {criteria.map(criterion => (
        <ScoreRow
          key={criterion}
          label={criterion}
          reviews={reviews}
          formatScore={scores => getScore(scores, criterion)}
        />
      ))}
      <ScoreRow
        isTotal
        label={t('result.average')}
        reviews={reviews}
        formatScore={formatAverage}
      />
    </ListSection>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  label: {flex: 1},
  // Each is as wide as its column title at 1.3 times the text size.
  selfCell: {width: 52},
  managerCell: {width: 68},
}));
