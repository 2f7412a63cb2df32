import {buildId} from './builders';

export function buildOnboardingItem(fields) {
  return {
    id: buildId(),
    memberId: buildId(),
    memberName: 'Noor Haddad',
    title: 'Read the handbook',
    ownerRole: 'employee',
    dueDate: '2099-03-12',
    overdue: false,
    done: false,
    doneAt: null,
    canComplete: true,
    ...fields,
  };
}

export function buildOnboardingProgress(fields) {
  return {
    member: {id: buildId(), displayName: 'Noor Haddad', team: null},
    hireDate: '2025-03-10',
    itemCount: 4,
    doneCount: 1,
    overdueCount: 2,
    ...fields,
  };
}

export function buildOnboardingTemplate() {
  return {
    id: buildId(),
    name: 'First month',
    steps: [
      {title: 'Order a laptop', ownerRole: 'hr', dueOffsetDays: -5},
      {title: 'Read the handbook', ownerRole: 'employee', dueOffsetDays: 1},
    ],
    updatedAt: '2027-03-10T09:00:00Z',
  };
}
