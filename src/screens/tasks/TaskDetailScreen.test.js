import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  NO_ANSWER,
  PENDING,
  renderScreen,
} from '../../../dev/testing';
import {buildTask} from '../../../dev/testing/projectBuilders';
import {TaskDetailScreen} from './TaskDetailScreen';

const assignedTask = buildTask({canChangeStatus: true, canComment: true});

function renderDetail({task = assignedTask, handlers, isOffline} = {}) {
  return renderScreen(TaskDetailScreen, {
    params: {taskId: task.id},
    isOffline,
    handlers: {
      getTask: task,
      listComments: buildPage(),
      listTasks: buildPage([task]),
      ...handlers,
    },
  });
}

async function sendComment(text) {
  fireEvent.changeText(screen.getByLabelText('Comment'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));
}

test('the tapped status is selected before the server answers', async () => {
  await renderDetail({handlers: {setTaskStatus: PENDING}});

  await userEvent.press(screen.getByRole('tab', {name: 'Review'}));

  expect(
    await screen.findByRole('tab', {name: 'Review', selected: true}),
  ).toBeOnTheScreen();
});

test('a refused status change returns to the stored status', async () => {
  await renderDetail({
    handlers: {setTaskStatus: buildProblem(422, 'task_archived')},
  });

  await userEvent.press(screen.getByRole('tab', {name: 'Done'}));

  await screen.findByText(/This task is archived/);
  expect(screen.getByRole('tab', {name: 'To do'})).toBeSelected();
});

test('no status change is sent offline', async () => {
  const {server} = await renderDetail({isOffline: true});

  await userEvent.press(screen.getByRole('tab', {name: 'Done'}));

  expect(server.getRequests('setTaskStatus')).toHaveLength(0);
});

test('an assigned task opens from the cached list when its own request fails', async () => {
  await renderDetail({handlers: {getTask: NO_ANSWER}});

  expect(screen.getByText('Checkout flow')).toBeOnTheScreen();
});

test('a reader gets neither the status control nor the comment field', async () => {
  await renderDetail({task: buildTask()});

  expect(screen.queryByRole('tab')).toBeNull();
  expect(screen.queryByLabelText('Comment')).toBeNull();
});

test('a sent comment leaves the field', async () => {
  await renderDetail({handlers: {createComment: {}}});

  await sendComment('Ready for review');

  await screen.findByText('Comment added');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('a comment that fails stays in the field', async () => {
  await renderDetail({
    handlers: {createComment: buildProblem(500, 'internal_error')},
  });

  await sendComment('Ready for review');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue(
    'Ready for review',
  );
});
