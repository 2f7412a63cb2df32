import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {Card} from './Card';
import {useBoxStyles} from './form/useBoxStyles';
import {Grid} from './Grid';
import {ListSection} from './ListSection';
import {Stack} from './Stack';

const DEFAULT_COUNTS = {rows: 6, grid: 6, form: 4, detail: 3};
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

function SkeletonField() {
  const styles = useStyles();
  const boxStyles = useBoxStyles();
  return (
    <Stack gap="sm">
      <View style={[styles.line, styles.fieldLabel]} />
      <View style={boxStyles.box} />
    </Stack>
  );
}

function SkeletonShapes({variant, count}) {
  const styles = useStyles();
  const indexes = Array.from({length: count}, (_, index) => index);
  if (variant === 'form') {
    return indexes.map(index => <SkeletonField key={index} />);
  }
  if (variant === 'grid') {
    return (
      <Grid>
        {indexes.map(index => (
          <SkeletonCard key={index} index={index} />
        ))}
      </Grid>
    );
  }
  return (
    <>
      {variant === 'detail' ? <SkeletonCard index={0} /> : null}
      <ListSection>
        {indexes.map(index => (
          <View key={index} style={styles.row}>
            <SkeletonLines index={index} />
          </View>
        ))}
      </ListSection>
    </>
  );
}

/** `variant` is 'rows', 'grid', 'form', or 'detail' (a card above rows). */
export function ListSkeleton({
  variant = 'rows',
  count = DEFAULT_COUNTS[variant],
}) {
  const {t} = useTranslation();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common:states.loading')}>
      <SkeletonShapes variant={variant} count={count} />
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 15},
  card: {minHeight: 124, justifyContent: 'space-between'},
  line: {height: 12, borderRadius: radii.badge, backgroundColor: colors.border},
  subtitle: {width: '35%', height: 10, backgroundColor: colors.fill},
  fieldLabel: {width: '28%', marginTop: spacing.xs},
  bar: {height: 6, backgroundColor: colors.fill},
}));
