import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Logo, ScreenLayout, Text} from '../../components';
import {spacing} from '../../theme';

const TALL_SCREEN_HEIGHT = 740;

/** The frame of the first screen of a stack outside the tabs: logo and heading, and no header bar. */
export function EntryLayout({title, subtitle, children}) {
  const {height} = useWindowDimensions();
  return (
    <ScreenLayout variant="plain">
      <View
        style={[
          styles.heading,
          height >= TALL_SCREEN_HEIGHT && styles.lowered,
        ]}>
        <View style={styles.logo}>
          <Logo size={52} />
        </View>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs, paddingBottom: spacing.sm},
  lowered: {paddingTop: spacing.xxl + spacing.lg},
  logo: {paddingBottom: spacing.md},
});
