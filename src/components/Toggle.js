import {StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';

import {useTheme} from '../theme';

/** A switch in the theme's colors. `label` is for screen readers. */
export function Toggle({label, ...switchProps}) {
  const {colors} = useTheme();
  const onColor = switchProps.disabled ? colors.textTertiary : colors.chart;
  return (
    <Switch
      {...switchProps}
      // The native switch ignores aria-label.
      accessibilityLabel={label}
      color={colors.onPrimary}
      thumbColor={colors.onPrimary}
      trackColor={{false: colors.borderStrong, true: onColor}}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({switch: {alignSelf: 'center'}});
