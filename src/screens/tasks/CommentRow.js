import {StyleSheet, View} from 'react-native';

import {MemberAvatar, Text, useFormatters} from '../../components';
import {spacing} from '../../theme';

export function CommentRow({comment}) {
  const {formatTimeAgo} = useFormatters();
  return (
    <View accessible style={styles.row}>
      <MemberAvatar name={comment.authorName} size="small" />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="label" color="text" style={styles.author}>
            {comment.authorName}
          </Text>
          <Text variant="caption">{formatTimeAgo(comment.createdAt)}</Text>
        </View>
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  author: {maxWidth: '100%'},
});
