import {HolidayCalendarScreen} from './HolidayCalendarScreen';
import {WorkScheduleFormScreen} from './WorkScheduleFormScreen';
import {WorkScheduleScreen} from './WorkScheduleScreen';

export const routes = [
  {
    name: 'HolidayCalendar',
    component: HolidayCalendarScreen,
    path: 'holiday-calendars/:calendarId',
  },
  {name: 'WorkSchedule', component: WorkScheduleScreen, path: 'work-schedule'},
  {
    name: 'WorkScheduleForm',
    component: WorkScheduleFormScreen,
    path: 'work-schedule/new',
  },
];
