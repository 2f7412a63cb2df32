import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {GroupedRow} from './GroupedRow';
import {SectionHeader} from './SectionHeader';
import {Stack} from './Stack';
import {Text} from './Text';

/** Related rows in one container with hairline dividers. It draws nothing without rows. */
export function ListSection({title, action, footer, children, testID}) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm" testID={testID}>
      {title ? <SectionHeader title={title} action={action} /> : null}
      <View>
        {rows.map((row, index) => (
          <GroupedRow
            key={row.key}
            isFirst={index === 0}
            isLast={index === rows.length - 1}>
            {row}
          </GroupedRow>
        ))}
      </View>
      {footer ? (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.xs},
});
