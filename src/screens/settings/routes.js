import {ChangePasswordScreen} from './ChangePasswordScreen';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {OrganizationSettingsScreen} from './OrganizationSettingsScreen';
import {SettingsScreen} from './SettingsScreen';

export const routes = [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'settings/password',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
  {
    name: 'OrganizationSettings',
    component: OrganizationSettingsScreen,
    path: 'settings/organization',
  },
];
