import {hasManagerRole} from '../../utils/roles';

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
