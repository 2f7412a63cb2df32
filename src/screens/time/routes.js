import {EditEntryScreen} from './EditEntryScreen';
import {MemberTimesheets} from './MemberTimesheets';
import {NewEntryScreen} from './NewEntryScreen';
import {TaskTimeScreen} from './TaskTimeScreen';
import {TimeScreen} from './TimeScreen';
import {TimesheetDetailScreen} from './TimesheetDetailScreen';

export const routes = [
  {name: 'Time', component: TimeScreen, path: 'time', tabIcon: 'clock'},
  {name: 'TimeEntryForm', component: NewEntryScreen, path: 'time-entries/new'},
  {name: 'TimeEntryEdit', component: EditEntryScreen},
  {name: 'TaskTime', component: TaskTimeScreen, path: 'tasks/:taskId/time'},
  {name: 'MemberTimesheets', component: MemberTimesheets, path: 'timesheets'},
  {
    name: 'TimesheetDetail',
    component: TimesheetDetailScreen,
    path: 'timesheets/:timesheetId',
  },
];
