import {ProjectDetailScreen} from './ProjectDetailScreen';
import {ProjectFormScreen} from './ProjectFormScreen';
import {ProjectOverviewScreen} from './ProjectOverviewScreen';
import {ProjectsScreen} from './ProjectsScreen';

export const routes = [
  {
    name: 'Projects',
    component: ProjectsScreen,
    path: 'projects',
    tabIcon: 'folder',
  },
  {name: 'ProjectForm', component: ProjectFormScreen, path: 'projects/form'},
  {
    name: 'ProjectDetail',
    component: ProjectDetailScreen,
    path: 'projects/:projectId',
  },
  {
    name: 'ProjectOverview',
    component: ProjectOverviewScreen,
    path: 'projects/:projectId/overview',
  },
];
