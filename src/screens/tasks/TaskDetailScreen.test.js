import {screen, waitFor} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  fillField,
  NO_RESPONSE,
  PENDING,
  pressButton,
  pressElement,
  renderScreen,
  TIMEOUT,
  waitForRequest,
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
  await fillField('Comment', text);
  await pressButton('Send');
}

test('the tapped status is selected before the server answers', async () => {
  await renderDetail({handlers: {setTaskStatus: PENDING}});

  await pressElement(screen.getByRole('radio', {name: 'Review'}));

  expect(
    await screen.findByRole('radio', {name: 'Review', checked: true}),
  ).toBeOnTheScreen();
});

test('a refused status change returns to the stored status', async () => {
  await renderDetail({
    handlers: {setTaskStatus: buildProblem(422, 'task_archived')},
  });

  await pressElement(screen.getByRole('radio', {name: 'Done'}));

  await screen.findByText(/This task is archived/);
  expect(screen.getByRole('radio', {name: 'To do'})).toBeChecked();
});

test('offline, a tap on a status says that it needs a connection', async () => {
  await renderDetail({isOffline: true});

  await pressElement(screen.getByRole('radio', {name: 'Done'}));

  expect(
    await screen.findByText('You need a connection for this.'),
  ).toBeOnTheScreen();
});

test('an assigned task opens from the cached list when its own request fails', async () => {
  await renderDetail({handlers: {getTask: NO_RESPONSE}});

  expect(screen.getByText('Checkout flow')).toBeOnTheScreen();
});

test('a reader gets no status control', async () => {
  await renderDetail({task: buildTask()});

  expect(screen.queryByRole('radio')).toBeNull();
});

test('a reader gets no comment field', async () => {
  await renderDetail({task: buildTask()});

  expect(screen.queryByLabelText('Comment')).toBeNull();
});

test('an archived task is restored from its notice', async () => {
  const task = buildTask({canEdit: true, archivedAt: '2027-01-05T09:00:00Z'});
  const {server} = await renderDetail({task, handlers: {restoreTask: task}});

  await pressButton('Restore task');

  const {params} = await waitForRequest(server, 'restoreTask');
  expect(params).toEqual({id: task.id});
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

test.each([
  ['the same text after a timeout is one comment', TIMEOUT, 'Ready', 1],
  ['another text after a timeout is a new comment', TIMEOUT, 'Blocked', 2],
  ['the same text after a success is a new comment', {}, 'Ready', 2],
])('%s', async (_name, createComment, secondText, expectedIdCount) => {
  const {server} = await renderDetail({handlers: {createComment}});
  await sendComment('Ready');
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());

  await sendComment(secondText);

  const ids = server.getRequests('createComment').map(({body}) => body.id);
  expect(ids).toEqual([expect.any(String), expect.any(String)]);
  expect(new Set(ids).size).toBe(expectedIdCount);
});
