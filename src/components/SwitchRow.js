import {Pressable, StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';
import {Toggle} from './Toggle';
import {useOfflineReason} from './useOfflineReason';

export function SwitchRow({
  label,
  hint,
  value,
  onValueChange,
  disabled = false,
  onlineOnly,
}) {
  const offlineReason = useOfflineReason(onlineOnly);
  const isDisabled = disabled || offlineReason !== null;
  const caption = offlineReason ?? hint;
  return (
    <View style={styles.row}>
      {/* The label enlarges the touch area; the switch alone takes the focus. */}
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onValueChange(!value)}
        style={styles.texts}>
        <Text variant="bodyStrong" color={isDisabled ? 'textTertiary' : 'text'}>
          {label}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Pressable>
      <Toggle
        label={label}
        accessibilityHint={caption}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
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
});
