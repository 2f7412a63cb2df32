import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Logo, ScreenLayout, Text} from '../../components';
import {spacing} from '../../theme';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';

const TALL_SCREEN_HEIGHT = 740;

/**
 * The frame of the first screen of a stack outside the tabs: logo and heading, and no header bar.
 * The heading yields its space to the keyboard, so that the main button stays above it.
 */
export function EntryLayout({title, subtitle, children}) {
  const isTall = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <ScreenLayout variant="plain">
      {!isKeyboardOpen && (
        <View style={[styles.heading, isTall && styles.tallHeading]}>
          <View style={styles.logo}>
            <Logo size={isTall ? 52 : 40} />
          </View>
          <Text variant={isTall ? 'display' : 'pageTitle'} role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
      )}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs},
  tallHeading: {
    paddingTop: spacing.xxl + spacing.lg,
    paddingBottom: spacing.sm,
  },
  logo: {paddingBottom: spacing.md},
});
