import {HomeScreen} from './HomeScreen';

export const routes = [
  {name: 'Home', component: HomeScreen, path: 'home', tabIcon: 'home'},
];
