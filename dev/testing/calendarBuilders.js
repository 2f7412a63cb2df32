import {buildId, buildMember, buildPage} from './builders';

export const partTimeMember = buildMember({displayName: 'Inês Carvalho'});

export const lisbon = {
  id: buildId(),
  name: 'Lisbon',
  isDefault: true,
  memberCount: 12,
};

export const berlin = {
  id: buildId(),
  name: 'Berlin',
  isDefault: false,
  memberCount: 2,
};

export const goodFriday = {
  id: buildId(),
  date: '2027-03-26',
  name: 'Good Friday',
};

const fourDayWeek = {
  id: buildId(),
  memberId: partTimeMember.id,
  effectiveFrom: '2027-01-01',
  weekdays: [1, 2, 3, 4],
  hoursPerDay: 7.5,
};

export const calendarHandlers = {
  getMember: partTimeMember,
  listHolidayCalendars: buildPage([lisbon, berlin]),
  listHolidays: ({query}) =>
    buildPage(Number(query.year) === 2027 ? [goodFriday] : []),
  getWorkCalendar: {
    memberId: partTimeMember.id,
    calendarId: lisbon.id,
    calendarName: lisbon.name,
    isAssigned: false,
    schedules: [fourDayWeek],
    holidays: [goodFriday],
  },
  assignHolidayCalendar: null,
  deleteHoliday: null,
  setWorkSchedule: fourDayWeek,
};
