import {DelegateScreen} from './DelegateScreen';
import {PendingApprovalsScreen} from './PendingApprovalsScreen';

export const routes = [
  {
    name: 'PendingApprovals',
    component: PendingApprovalsScreen,
    path: 'approvals',
  },
  {name: 'Delegate', component: DelegateScreen, path: 'settings/delegate'},
];
