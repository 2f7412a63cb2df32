import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';

export function PageHeading({title, subtitle}) {
  return (
    <View style={styles.heading}>
      <Text variant="pageTitle" role="heading">
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.xs, gap: 2},
});
