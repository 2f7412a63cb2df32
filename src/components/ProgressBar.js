import {View} from 'react-native';

import {createStyles, radii, useTheme} from '../theme';

/** `value` runs from 0 to 1 and is clamped. Without a `label`, screen readers skip the bar. */
export function ProgressBar({value, label, tone}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const backgroundColor = tone ? tones[tone].color : colors.chart;
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor}]} />
    </View>
  );
}

const useStyles = createStyles(({colors, isDark}) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.border : colors.fill,
  },
  bar: {height: '100%', borderRadius: radii.pill},
}));
