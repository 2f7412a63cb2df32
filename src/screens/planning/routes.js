import {WhosAwayScreen} from './WhosAwayScreen';
import {WorkloadScreen} from './WorkloadScreen';

export const routes = [
  {name: 'WhosAway', component: WhosAwayScreen, path: 'away'},
  {name: 'Workload', component: WorkloadScreen, path: 'workload'},
];
