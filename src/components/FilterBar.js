import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../theme';

/** A row of chips that scrolls to the edges of the screen. */
export function FilterBar({children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative vertical margin cancels the part of a chip's touch area that lies outside its pill.
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -5,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
