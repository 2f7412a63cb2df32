import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles, spacing} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useBoxStyles} from './useBoxStyles';

const SCORES = [1, 2, 3, 4, 5];

/** Without `onChange` the score is read-only. */
export function ScorePicker({label, value, onChange, isInvalid}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const boxStyles = useBoxStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCORES.map(score => (
        <Touchable
          key={score}
          role="radio"
          aria-label={t('common:labels.score', {
            name: label,
            score,
            max: SCORES.length,
          })}
          aria-checked={score === value}
          disabled={!onChange}
          onPress={() => onChange(score)}
          style={[
            boxStyles.box,
            styles.score,
            isInvalid && boxStyles.invalid,
            score === value && styles.selected,
          ]}>
          <Text
            variant="title"
            color={score === value ? 'onPrimary' : 'textSecondary'}>
            {score}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  score: {flex: 1, justifyContent: 'center'},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
