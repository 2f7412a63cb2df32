import {EditEntryScreen} from './EditEntryScreen';
import {NewEntryScreen} from './NewEntryScreen';
import {TaskTimeScreen} from './TaskTimeScreen';
import {TimeScreen} from './TimeScreen';
import {TimesheetDetailScreen} from './TimesheetDetailScreen';
import {TimesheetListScreen} from './TimesheetListScreen';

export const routes = [
  {name: 'Time', component: TimeScreen, path: 'time', tabIcon: 'clock'},
  {name: 'TimeEntryForm', component: NewEntryScreen, path: 'time-entries/new'},
  {name: 'TimeEntryEdit', component: EditEntryScreen},
  {name: 'TaskTime', component: TaskTimeScreen, path: 'tasks/:taskId/time'},
  {
    name: 'MemberTimesheets',
    component: TimesheetListScreen,
    path: 'timesheets',
  },
  {
    name: 'TimesheetDetail',
    component: TimesheetDetailScreen,
    path: 'timesheets/:timesheetId',
  },
];
