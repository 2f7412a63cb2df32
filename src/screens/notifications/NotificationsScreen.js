import {useTranslation} from 'react-i18next';

import {
  InlineAlert,
  PagedList,
  ScreenLayout,
  useAction,
  useFormatters,
} from '../../components';
import {
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../services/api';
import {usePagedQuery} from '../../store';
import {getSubjectRoute} from '../../utils/subjectRoutes';
import {useAlertPermission} from '../settings/useAlertPermission';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen({navigation}) {
  const {t} = useTranslation('notifications');
  const {getLocalDate, today} = useFormatters();
  const {permission, openSettings} = useAlertPermission();
  const query = usePagedQuery('listNotifications');
  // The count also covers the pages that have not been loaded.
  const unreadCount = useGetUnreadCountQuery().data?.count ?? 0;
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead] = useAction(() => markAllNotificationsRead().unwrap(), {
    successMessage: t('allRead'),
  });

  function openNotification(notification) {
    // A failure leaves the notification unread and must not keep the record from opening.
    if (!notification.read) {
      markNotificationRead({id: notification.id});
    }
    const {name, params, pop} = getSubjectRoute(notification);
    navigation.navigate(name, params, {pop});
  }

  const getAgeGroup = ({createdAt}) =>
    getLocalDate(createdAt) === today ? 'today' : 'earlier';

  function getSection(notification) {
    const group = getAgeGroup(notification);
    const hasAction = unreadCount > 0 && group === getAgeGroup(query.items[0]);
    return {
      title: t(`sections.${group}`),
      action: hasAction
        ? {label: t('markAllRead'), onPress: markAllRead, onlineOnly: true}
        : undefined,
    };
  }

  return (
    <ScreenLayout
      title={t('title')}
      scroll={false}
      query={query}
      actions={[
        {
          icon: 'settings',
          label: t('settings'),
          onPress: () => navigation.navigate('NotificationSettings'),
        },
      ]}>
      <PagedList
        query={query}
        header={
          permission === 'denied' ? (
            <InlineAlert
              tone="warning"
              icon="bell-off"
              message={t('alertsDenied')}
              action={{
                label: t('settings:notifications.openSettings'),
                onPress: openSettings,
              }}
            />
          ) : null
        }
        getSection={getSection}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{
          icon: 'bell',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </ScreenLayout>
  );
}
