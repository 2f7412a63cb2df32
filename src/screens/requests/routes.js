import {RequestsScreen} from './RequestsScreen';
import {SEGMENTS} from './segments';

const requestsTab = {
  name: 'Requests',
  component: RequestsScreen,
  path: 'requests',
  tabIcon: 'inbox',
};

export const routes = SEGMENTS.length > 0 ? [requestsTab] : [];
