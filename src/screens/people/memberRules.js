import {enumValues} from '../../services/api';
import {hasOwnerRole} from '../../utils/roles';

export function canEditMember(session, member) {
  return session.isHr && !member.isAnonymized;
}

/** Covers the role, the invitation and the status. HR administers everyone but an owner. */
export function canAdministerMember(session, member) {
  return (
    canEditMember(session, member) &&
    (session.isOwner || !hasOwnerRole(member.role))
  );
}

/** Covers leave, timesheets, the work schedule and onboarding. */
export function canReadRecordsOf(session, member) {
  return (
    session.isHr || [member.id, member.managerId].includes(session.member.id)
  );
}

export function listAssignableRoles(session) {
  return enumValues.Role.filter(role => session.isOwner || !hasOwnerRole(role));
}

/** Returns 'unsent', 'expired' or 'valid' for an invited member whom the reader administers. */
export function getInviteState(member, nowMs) {
  if (member.inviteCode === null) {
    return 'unsent';
  }
  return Date.parse(member.inviteExpiresAt) <= nowMs ? 'expired' : 'valid';
}
