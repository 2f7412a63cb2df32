import {buildId} from './builders';

/** Builds approved leave as a colleague sees it. */
export function buildAbsence(overrides) {
  return {
    memberId: buildId(),
    displayName: 'Aiko Sato',
    team: null,
    startDate: '2027-03-24',
    endDate: '2027-03-31',
    halfDay: false,
    requestId: null,
    leaveTypeName: null,
    isPending: false,
    ...overrides,
  };
}

export function buildDueTask(overrides) {
  return {
    id: buildId(),
    title: 'Payment testing',
    projectId: buildId(),
    projectName: 'Web shop',
    dueDate: '2027-03-23',
    remainingHours: 6,
    canReassign: true,
    ...overrides,
  };
}

export function buildImpact({
  dueTasks = [],
  absentMembers = [],
  ...overrides
} = {}) {
  return {
    memberId: buildId(),
    startDate: '2027-03-22',
    endDate: '2027-03-26',
    dueTasks,
    dueTaskCount: dueTasks.length,
    absentMembers,
    absenceCount: absentMembers.length,
    ...overrides,
  };
}
