import {StyleSheet, View} from 'react-native';

import {MemberAvatar, Row, Text, useFormatters} from '../../components';
import {spacing} from '../../theme';

export function CommentRow({comment}) {
  const {formatTimeAgo} = useFormatters();
  return (
    <View accessible style={styles.row}>
      <MemberAvatar name={comment.authorName} size="small" />
      <View style={styles.content}>
        <Row align="baseline" justify="space-between">
          <Text
            variant="label"
            color="text"
            numberOfLines={1}
            style={styles.content}>
            {comment.authorName}
          </Text>
          <Text variant="caption">{formatTimeAgo(comment.createdAt)}</Text>
        </Row>
        <Text selectable>{comment.body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {flex: 1, gap: 2},
});
