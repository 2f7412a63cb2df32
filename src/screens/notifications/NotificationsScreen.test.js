import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  NO_RESPONSE,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {NotificationsScreen} from './NotificationsScreen';

const notification = {
  id: buildId(),
  type: 'taskAssigned',
  category: 'tasks',
  title: 'New task',
  body: 'Tomás Keller assigned you “Checkout flow”.',
  subjectType: 'task',
  subjectId: buildId(),
  read: false,
  createdAt: '2026-03-09T09:00:00Z',
};

function renderList(handlers) {
  let isRead = false;
  function markRead() {
    isRead = true;
    return null;
  }
  return renderScreen(NotificationsScreen, {
    handlers: {
      listNotifications: () => buildPage([{...notification, read: isRead}]),
      getUnreadCount: () => ({count: isRead ? 0 : 1}),
      markAllNotificationsRead: markRead,
      markNotificationRead: markRead,
      ...handlers,
    },
  });
}

test('a tap marks the notification read', async () => {
  const {server} = await renderList();

  await pressButton(/^Unread/);

  expect(server.getRequests('markNotificationRead')).toMatchObject([
    {params: {id: notification.id}},
  ]);
});

test('a tap opens the record even when the server does not answer', async () => {
  const {navigation} = await renderList({markNotificationRead: NO_RESPONSE});

  await pressButton(/^Unread/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TaskDetail',
    params: {taskId: notification.subjectId},
  });
});

test('marking all as read removes the unread mark', async () => {
  await renderList();

  await pressButton('Mark all as read');

  expect(
    await screen.findByRole('button', {name: /^New task/}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Unread/})).toBeNull();
});
