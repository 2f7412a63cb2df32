import {PeopleImportScreen} from './PeopleImportScreen';

export const routes = [
  {name: 'PeopleImport', component: PeopleImportScreen, path: 'people/import'},
];
