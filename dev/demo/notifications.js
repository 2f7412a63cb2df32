const UNREAD_COUNT = 3;

async function markOlderNotificationsRead({api}) {
  const notifications = await api.list('/notifications');
  for (const {id} of notifications.slice(UNREAD_COUNT)) {
    await api.post(`/notifications/${id}/read`);
  }
}

async function loadNotifications({people: {maya, priya, tomas, jonas}}) {
  await Promise.all(
    [maya, priya, tomas, jonas].map(markOlderNotificationsRead),
  );
}

module.exports = {load: loadNotifications};
