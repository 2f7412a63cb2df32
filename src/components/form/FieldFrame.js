import {StyleSheet, View} from 'react-native';

import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

/** The label above a control, and its error or hint below it. `isGroup` is for several controls with names of their own. */
export function FieldFrame({ref, label, hint, error, isGroup, children}) {
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  // A single control carries the label as its accessible name.
  const labelProps = isGroup
    ? {role: 'heading', 'aria-level': 2}
    : {'aria-hidden': true};
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label ? (
        <Text variant="label" {...labelProps}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
});
