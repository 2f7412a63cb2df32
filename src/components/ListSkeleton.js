import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {Card} from './Card';
import {Grid} from './Grid';
import {ListSection} from './ListSection';
import {Stack} from './Stack';

const TITLE_WIDTHS = ['55%', '70%', '45%'];

function SkeletonLines({index}) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <View
        style={[
          styles.line,
          {width: TITLE_WIDTHS[index % TITLE_WIDTHS.length]},
        ]}
      />
      <View style={[styles.line, styles.subtitle]} />
    </Stack>
  );
}

function SkeletonCard({index}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SkeletonLines index={index} />
      <View style={[styles.line, styles.bar]} />
    </Card>
  );
}

/** `variant` is 'rows', 'grid', or 'detail' (a card above rows). */
export function ListSkeleton({
  variant = 'rows',
  count = variant === 'detail' ? 3 : 6,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const indexes = Array.from({length: count}, (_, index) => index);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common:states.loading')}>
      {variant === 'detail' ? <SkeletonCard index={0} /> : null}
      {variant === 'grid' ? (
        <Grid>
          {indexes.map(index => (
            <SkeletonCard key={index} index={index} />
          ))}
        </Grid>
      ) : (
        <ListSection>
          {indexes.map(index => (
            <View key={index} style={styles.row}>
              <SkeletonLines index={index} />
            </View>
          ))}
        </ListSection>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 15},
  card: {minHeight: 124, justifyContent: 'space-between'},
  line: {height: 12, borderRadius: radii.badge, backgroundColor: colors.border},
  subtitle: {width: '35%', height: 10, backgroundColor: colors.fill},
  bar: {height: 6, backgroundColor: colors.fill},
}));
