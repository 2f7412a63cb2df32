import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';

// A longer title, such as a task's, would fill much of a small screen at the page title's size.
const MAX_LARGE_TITLE_LENGTH = 40;

export function PageHeading({title, subtitle}) {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.heading}>
      <Text variant={isLong ? 'tabTitle' : 'pageTitle'} role="heading">
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.xs, gap: 2},
});
