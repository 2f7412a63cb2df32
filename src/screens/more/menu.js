import {canOpenRoute} from '../../utils/routeAccess';

const SECTIONS = [
  {
    name: 'team',
    items: [
      {routeName: 'People', icon: 'users'},
      {routeName: 'WhosAway', icon: 'calendar'},
      {routeName: 'Workload', icon: 'bar-chart'},
      {routeName: 'Reports', icon: 'pie-chart'},
    ],
  },
  {
    name: 'growth',
    items: [
      {routeName: 'Onboarding', icon: 'clipboard'},
      {routeName: 'Performance', icon: 'award'},
    ],
  },
  {
    name: 'organization',
    items: [
      {routeName: 'LeaveSettings', icon: 'sun'},
      {routeName: 'Workflows', icon: 'git-merge'},
      {routeName: 'PendingApprovals', icon: 'inbox'},
      {routeName: 'Reimbursements', icon: 'credit-card'},
      {routeName: 'AuditLog', icon: 'file-text'},
      {routeName: 'DataExport', icon: 'download'},
    ],
  },
  {name: 'account', items: [{routeName: 'Settings', icon: 'settings'}]},
];

/** Returns the non-empty sections, with the items that `role` may open. */
export function listMenuSections(role) {
  return SECTIONS.map(section => ({
    ...section,
    items: section.items.filter(({routeName}) => canOpenRoute(routeName, role)),
  })).filter(section => section.items.length > 0);
}
