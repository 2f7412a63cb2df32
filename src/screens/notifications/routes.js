import {NotificationsScreen} from './NotificationsScreen';

export const routes = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
];
