import {addCalendarDays} from '../../src/utils/calendarDates';
import {buildId} from './builders';

// The test organization's clock is UTC, and NOW is Wednesday of this week.
export const NOW = '2027-03-10T12:00:00.000Z';
const WEEK_START = '2027-03-08';

const MEMBER_ID = buildId();
const PROJECT_ID = buildId();

export function buildTimeEntry(fields) {
  return {
    id: buildId(),
    memberId: MEMBER_ID,
    memberName: 'Jonas Lind',
    projectId: PROJECT_ID,
    projectName: 'Web shop',
    taskId: null,
    taskTitle: null,
    date: '2027-03-09',
    start: '2027-03-09T09:00:00.000Z',
    end: '2027-03-09T11:00:00.000Z',
    minutes: 120,
    note: 'Workshop',
    timesheetId: null,
    needsReview: false,
    overlaps: false,
    locked: false,
    ...fields,
  };
}

/** A timer that has run for one hour at NOW. */
export function buildRunningEntry(fields) {
  return buildTimeEntry({
    date: '2027-03-10',
    start: '2027-03-10T11:00:00.000Z',
    end: null,
    minutes: 0,
    ...fields,
  });
}

/** `days` maps a day's index to the fields that differ from a full working day or weekend. */
export function buildTimesheet({days = {}, ...fields} = {}) {
  return {
    id: null,
    memberId: MEMBER_ID,
    memberName: 'Jonas Lind',
    weekStart: WEEK_START,
    status: 'draft',
    totalMinutes: 0,
    expectedMinutes: 2400,
    currentStep: 0,
    days: Array.from({length: 7}, (_, index) => ({
      date: addCalendarDays(WEEK_START, index),
      minutes: 0,
      expectedMinutes: index < 5 ? 480 : 0,
      leaveDays: 0,
      holidayName: null,
      ...days[index],
    })),
    projects: [],
    approvals: [],
    ...fields,
  };
}
