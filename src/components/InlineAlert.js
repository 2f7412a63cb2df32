import {StyleSheet, View} from 'react-native';

import {radii, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS = {
  danger: 'alert-circle',
  warning: 'alert-triangle',
  success: 'check-circle',
};

export function InlineAlert({title, message, tone = 'danger', icon, action}) {
  const {tint} = useTheme().tones[tone];
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  const isError = tone === 'danger';
  useAnnouncement(isError && [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.alert, {backgroundColor: tint}]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'info'}
        size={17}
        color={color}
      />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
        {action ? (
          <TextButton {...action} color={color} style={styles.action} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: {flex: 1},
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
