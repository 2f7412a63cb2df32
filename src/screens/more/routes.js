import {MoreScreen} from './MoreScreen';

export const routes = [
  {name: 'More', component: MoreScreen, path: 'more', tabIcon: 'menu'},
];
