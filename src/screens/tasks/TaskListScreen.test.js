import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {buildTask} from '../../../dev/testing/projectBuilders';
import {TaskListScreen} from './TaskListScreen';

function renderList(task) {
  return renderScreen(TaskListScreen, {
    handlers: {
      listTasks: buildPage([task]),
      setTaskStatus: {...task, status: 'done'},
    },
  });
}

test('two taps on the list mark a task done', async () => {
  const {server} = await renderList(buildTask({canChangeStatus: true}));

  await userEvent.press(
    screen.getByRole('button', {name: /^Change status of Checkout flow/}),
  );
  await userEvent.press(await screen.findByRole('button', {name: 'Done'}));

  await waitFor(() =>
    expect(server.getRequests('setTaskStatus')[0].body).toEqual({
      status: 'done',
    }),
  );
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
