import {RequestsScreen} from './RequestsScreen';

export const routes = [
  {
    name: 'Requests',
    component: RequestsScreen,
    path: 'requests',
    tabIcon: 'inbox',
  },
];
