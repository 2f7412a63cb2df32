import {ReportsScreen} from './ReportsScreen';

export const routes = [
  {name: 'Reports', component: ReportsScreen, path: 'reports'},
];
