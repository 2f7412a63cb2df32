import {hasHrRole, hasManagerRole, hasOwnerRole} from '../../utils/roles';

// An item without `allowsRole` is for every role.
const SECTIONS = [
  {
    name: 'team',
    items: [
      {routeName: 'People', icon: 'users'},
      {routeName: 'WhosAway', icon: 'calendar'},
      {routeName: 'Workload', icon: 'bar-chart', allowsRole: hasManagerRole},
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
      {routeName: 'LeaveSettings', icon: 'sun', allowsRole: hasHrRole},
      {routeName: 'Workflows', icon: 'git-merge', allowsRole: hasHrRole},
      {routeName: 'PendingApprovals', icon: 'inbox', allowsRole: hasHrRole},
      {routeName: 'Reimbursements', icon: 'credit-card', allowsRole: hasHrRole},
      {routeName: 'AuditLog', icon: 'file-text', allowsRole: hasHrRole},
      {routeName: 'DataExport', icon: 'download', allowsRole: hasOwnerRole},
    ],
  },
  {name: 'account', items: [{routeName: 'Settings', icon: 'settings'}]},
];

/** Returns the non-empty sections, with the items that `role` may open among `routeNames`. */
export function listMenuSections(role, routeNames) {
  const isAvailable = ({routeName, allowsRole}) =>
    routeNames.includes(routeName) && (allowsRole?.(role) ?? true);

  return SECTIONS.map(section => ({
    ...section,
    items: section.items.filter(isAvailable),
  })).filter(section => section.items.length > 0);
}
