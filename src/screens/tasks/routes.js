import {ArchivedTasksScreen} from './ArchivedTasksScreen';
import {TaskDetailScreen} from './TaskDetailScreen';
import {TaskFormScreen} from './TaskFormScreen';
import {TaskListScreen} from './TaskListScreen';

export const routes = [
  {name: 'TaskList', component: TaskListScreen, path: 'tasks'},
  {name: 'TaskForm', component: TaskFormScreen, path: 'tasks/form'},
  {name: 'TaskDetail', component: TaskDetailScreen, path: 'tasks/:taskId'},
  {
    name: 'ArchivedTasks',
    component: ArchivedTasksScreen,
    path: 'projects/:projectId/archived-tasks',
  },
];
