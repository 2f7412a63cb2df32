import {ScrollView, StyleSheet, View} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {spacing} from '../../theme';

/**
 * The body of a sheet that holds an iOS picker wheel. The sheet's swipe activates after 5 points,
 * before the wheel's own scrolling, so it is blocked for touches that start here.
 */
export function WheelArea({children}) {
  const {simultaneousHandlers: sheetGestures, ...scrollProps} =
    useScrollHandlers();
  const gesture = Gesture.Native().blocksExternalGesture(...sheetGestures);
  return (
    <ScrollView {...scrollProps} bounces={false} style={styles.scroller}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 1},
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
