import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Row, Text, Touchable, useFormatters} from '../../components';
import {createStyles, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

const CATEGORY_ICONS = {
  tasks: 'check-square',
  projects: 'folder',
  requests: 'inbox',
  time: 'clock',
  onboarding: 'clipboard',
  reviews: 'award',
  people: 'users',
};

export function NotificationRow({notification, onPress}) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const {formatTimeAgo} = useFormatters();
  const {title, body, category, read: isRead} = notification;
  const age = formatTimeAgo(notification.createdAt);

  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={joinDetails(!isRead && t('unread'), title, body, age)}
      style={styles.row}>
      <View style={[styles.iconCircle, !isRead && styles.unreadIconCircle]}>
        <Icon
          name={CATEGORY_ICONS[category] ?? 'bell'}
          size={16}
          color={isRead ? 'textSecondary' : 'accent'}
        />
      </View>
      <View style={styles.texts}>
        <Row align="flex-start">
          <Text variant={isRead ? 'bodyStrong' : 'title'} style={styles.title}>
            {title}
          </Text>
          {isRead ? null : <View style={styles.unreadDot} />}
        </Row>
        <Text variant="secondary">{body}</Text>
        <Text variant="caption">{age}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconCircle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  unreadIconCircle: {backgroundColor: colors.accentTint},
  texts: {flex: 1, gap: 2},
  title: {flex: 1},
  unreadDot: {
    marginTop: 6,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
