import {LeaveBalancesScreen} from './LeaveBalancesScreen';
import {LeaveHistoryScreen} from './LeaveHistoryScreen';
import {LeaveRequestDetailScreen} from './LeaveRequestDetailScreen';
import {LeaveRequestFormScreen} from './LeaveRequestFormScreen';
import {LeaveSettingsScreen} from './LeaveSettingsScreen';
import {LeaveTypeFormScreen} from './LeaveTypeFormScreen';

export const routes = [
  {
    name: 'LeaveRequestForm',
    component: LeaveRequestFormScreen,
    path: 'leave/new',
  },
  {
    name: 'LeaveRequestDetail',
    component: LeaveRequestDetailScreen,
    path: 'leave/:requestId',
  },
  {
    name: 'LeaveBalances',
    component: LeaveBalancesScreen,
    path: 'leave-balances',
  },
  {
    name: 'LeaveHistory',
    component: LeaveHistoryScreen,
    path: 'leave-balances/:leaveTypeId',
  },
  {
    name: 'LeaveSettings',
    component: LeaveSettingsScreen,
    path: 'leave-settings',
  },
  {
    name: 'LeaveTypeForm',
    component: LeaveTypeFormScreen,
    path: 'leave-settings/type',
  },
];
