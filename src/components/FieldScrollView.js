import {createContext, useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

// Room for a field's label above it and its error below it.
const FIELD_MARGIN = 36;

/** `revealField(view)` scrolls `view` into sight and keeps it there until `revealField(null)`. */
export const RevealFieldContext = createContext(() => {});

/**
 * A padded scroll view that keeps the focused field visible. iOS does not scroll to the field
 * when the keyboard shrinks the viewport, so this does it on every change of height.
 */
export function FieldScrollView({
  component: Scroller = ScrollView,
  contentStyle,
  children,
  ...scrollProps
}) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const fieldRef = useRef(null);
  const viewport = useRef({offset: 0, height: 0}).current;

  const revealField = useCallback(
    field => {
      fieldRef.current = field;
      field?.measureLayout(contentRef.current, (left, top, width, height) => {
        const minimumOffset = top + height + FIELD_MARGIN - viewport.height;
        const maximumOffset = Math.max(0, top - FIELD_MARGIN);
        const offset = Math.min(
          Math.max(viewport.offset, minimumOffset),
          maximumOffset,
        );
        if (offset !== viewport.offset) {
          scrollRef.current?.scrollTo({y: offset});
        }
      });
    },
    [viewport],
  );

  function handleLayout({nativeEvent}) {
    viewport.height = nativeEvent.layout.height;
    revealField(fieldRef.current);
  }

  function handleScroll({nativeEvent}) {
    viewport.offset = nativeEvent.contentOffset.y;
  }

  return (
    <Scroller
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      contentContainerStyle={styles.container}
      {...scrollProps}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}>
        <RevealFieldContext.Provider value={revealField}>
          {children}
        </RevealFieldContext.Provider>
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.lg, padding: spacing.lg},
});
