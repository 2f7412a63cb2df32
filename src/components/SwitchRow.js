import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {spacing, useTheme} from '../theme';
import {Text} from './Text';
import {useOfflineReason} from './useOfflineReason';

export function SwitchRow({
  label,
  hint,
  value,
  onValueChange,
  disabled = false,
  onlineOnly,
}) {
  const {colors} = useTheme();
  const offlineReason = useOfflineReason(onlineOnly);
  const isDisabled = disabled || offlineReason !== null;
  const caption = offlineReason ?? hint;
  return (
    <View style={styles.row}>
      {/* The label enlarges the touch area; the switch alone takes the focus. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onValueChange(!value)}
        style={styles.texts}>
        <Text variant="bodyStrong" color={isDisabled ? 'textTertiary' : 'text'}>
          {label}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        color={colors.onPrimary}
        thumbColor={colors.onPrimary}
        trackColor={{false: colors.borderStrong, true: colors.chart}}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg},
  texts: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  switch: {alignSelf: 'center'},
});
