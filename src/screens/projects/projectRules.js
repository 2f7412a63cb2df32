import {hasManagerRole} from '../../utils/roles';

// The shares of the budget at which the server alerts the project's owner.
const WARNING_PERCENT = 80;
const SPENT_PERCENT = 100;

export function getBudgetTone(usedPercent) {
  if (usedPercent >= SPENT_PERCENT) {
    return 'danger';
  }
  return usedPercent >= WARNING_PERCENT ? 'warning' : undefined;
}

export function canOwnProject(member) {
  return member.status === 'active' && hasManagerRole(member.role);
}

export function isArchivedProject(project) {
  return project.status === 'archived';
}

/** An archived project takes no change of members until it is restored. */
export function canChangeMembers(project) {
  return project.canEdit && !isArchivedProject(project);
}
