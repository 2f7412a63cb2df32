import {buildId, buildPage} from './builders';

export const NOW = new Date('2027-03-10T09:00:00Z');

export const annualLeave = {
  id: buildId(),
  name: 'Annual leave',
  annualDays: 25,
  requiresApproval: true,
  proratesHireYear: false,
  carryOverCap: null,
  archived: false,
};

export function buildBalance(overrides) {
  return {
    memberId: buildId(),
    leaveTypeId: annualLeave.id,
    leaveTypeName: annualLeave.name,
    year: 2027,
    entitled: 25,
    used: 13,
    pending: 0,
    available: 12,
    ...overrides,
  };
}

export function buildRequest(overrides) {
  return {
    id: buildId(),
    memberId: buildId(),
    memberName: 'Jonas Lind',
    memberTeam: 'Engineering',
    leaveTypeId: annualLeave.id,
    leaveTypeName: annualLeave.name,
    startDate: '2027-03-22',
    endDate: '2027-03-26',
    halfDay: false,
    days: 4,
    years: [{year: 2027, days: 4, available: 8}],
    reason: '',
    status: 'pending',
    canCancel: false,
    approvals: [],
    ...overrides,
  };
}

const NO_IMPACT = {
  dueTasks: [],
  dueTaskCount: 0,
  absentMembers: [],
  absenceCount: 0,
};

/** One leave type with 12 days left in 2027 and 25 in other years, and a holiday on Friday 26 March. */
export const leaveHandlers = {
  listLeaveTypes: buildPage([annualLeave]),
  listLeaveBalances: ({query}) =>
    buildPage([
      buildBalance(
        Number(query.year) === 2027
          ? {}
          : {year: Number(query.year), used: 0, available: 25},
      ),
    ]),
  getWorkCalendar: {
    schedules: [],
    holidays: [{id: buildId(), date: '2027-03-26', name: 'Good Friday'}],
  },
  getLeaveImpact: NO_IMPACT,
  previewLeaveImpact: NO_IMPACT,
  listApprovalRoutes: buildPage([]),
};
