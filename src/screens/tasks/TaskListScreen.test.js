import {screen} from '@testing-library/react-native';

import {
  buildPage,
  pressButton,
  renderScreen,
  waitForRequest,
} from '../../../dev/testing';
import {buildProject, buildTask} from '../../../dev/testing/projectBuilders';
import {TaskListScreen} from './TaskListScreen';

function renderList(task, params) {
  return renderScreen(TaskListScreen, {
    params,
    handlers: {
      listProjects: buildPage([buildProject({id: task.projectId})]),
      listTasks: buildPage([task]),
      setTaskStatus: {...task, status: 'done'},
    },
  });
}

test('two taps on the list mark a task done', async () => {
  const {server} = await renderList(buildTask({canChangeStatus: true}));

  await pressButton(/^Change status of Checkout flow/);
  await pressButton('Done');

  const {body} = await waitForRequest(server, 'setTaskStatus');
  expect(body).toEqual({status: 'done'});
});

test('a row has no status button for a member who may not change the status', async () => {
  await renderList(buildTask());

  expect(screen.getByRole('img', {name: 'To do'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Change status/})).toBeNull();
});

test("a task due during its assignee's leave carries a badge", async () => {
  await renderList(buildTask({assigneeAway: true}));

  expect(screen.getByText('Away then')).toBeOnTheScreen();
});

test('a narrowed list names its project and due dates', async () => {
  const task = buildTask();

  await renderList(task, {
    projectId: task.projectId,
    dueFrom: '2020-03-09',
    dueTo: '2020-03-15',
  });

  expect(
    screen.getByText('Web shop · Due 9 – 15 March 2020'),
  ).toBeOnTheScreen();
});
