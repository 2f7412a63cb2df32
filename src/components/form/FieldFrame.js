import {StyleSheet, View} from 'react-native';

import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

/** The label above a control, and its error or hint below it. */
export function FieldFrame({ref, label, hint, error, children}) {
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {/* The control carries the label as its accessible name. */}
      {label ? (
        <Text variant="label" aria-hidden>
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
