import {act, screen} from '@testing-library/react-native';

import {api} from '../../services/api';
import {
  buildPage,
  buildProblem,
  fillField,
  flushUpdates,
  pressButton,
  renderScreen,
  TIMEOUT,
  waitForRequest,
} from '../../../dev/testing';
import {buildProject, buildTask} from '../../../dev/testing/projectBuilders';
import {TaskFormScreen} from './TaskFormScreen';

const task = buildTask({canEdit: true});
const newerTask = {
  ...task,
  title: 'Checkout',
  priority: 'high',
  updatedAt: '2027-01-05T09:00:00Z',
};

function renderForm(params, projects = [buildProject()]) {
  return renderScreen(TaskFormScreen, {
    role: 'manager',
    params,
    handlers: {
      getTask: task,
      listMembers: buildPage(),
      listProjects: buildPage(projects),
      updateTask: ({body}) =>
        body.updatedAt === newerTask.updatedAt
          ? body
          : buildProblem(409, 'stale_record'),
    },
  });
}

/** Another member saves the task, and its live event refetches it. */
async function receiveNewerTask({server, store}) {
  server.setHandlers({getTask: newerTask});
  await act(async () => store.dispatch(api.util.invalidateTags(['Tasks'])));
  await flushUpdates();
}

async function submitStaleEdit() {
  const app = await renderForm({taskId: task.id});
  await fillField('Title', 'Guest checkout');
  await receiveNewerTask(app);
  await pressButton('Save');
  await screen.findByText(/Someone changed this/);
  return app;
}

test('a new task needs a title and a project', async () => {
  await renderForm();

  await pressButton('Create task');

  expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
});

test('a new task offers to create a project when there is none', async () => {
  await renderForm(undefined, []);

  expect(
    await screen.findByRole('button', {name: 'Create project'}),
  ).toBeOnTheScreen();
});

test('an untouched form follows a newer version of the task', async () => {
  await receiveNewerTask(await renderForm({taskId: task.id}));

  expect(await screen.findByDisplayValue('Checkout')).toBeOnTheScreen();
});

test('a stale edit keeps what was typed', async () => {
  await submitStaleEdit();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Guest checkout');
});

test("saving again after a stale edit keeps the other member's changes to untouched fields", async () => {
  const {server} = await submitStaleEdit();

  await pressButton('Save');

  const expected = {
    title: 'Guest checkout',
    priority: 'high',
    updatedAt: newerTask.updatedAt,
  };
  expect(server.getRequests('updateTask')[1].body).toMatchObject(expected);
});

describe('saving a new task again', () => {
  async function submitNewTask(firstResult) {
    const {server} = await renderForm({projectId: task.projectId});
    server.setHandlers({createTask: firstResult, updateTask: task});
    await fillField('Title', 'Chekout');
    await pressButton('Create task');
    await screen.findByRole('button', {name: 'Create task', disabled: false});
    server.setHandlers({createTask: task});
    return server;
  }

  test('after a timeout repeats the id', async () => {
    const server = await submitNewTask(TIMEOUT);

    await pressButton('Create task');

    const [first, retry] = server.getRequests('createTask');
    expect(first.body.id).toEqual(expect.any(String));
    expect(retry.body.id).toBe(first.body.id);
  });

  test('after a timeout sends no update when nothing was edited', async () => {
    const server = await submitNewTask(TIMEOUT);

    await pressButton('Create task');

    await screen.findByText('Task created');
    expect(server.getRequests('updateTask')).toEqual([]);
  });

  test('after a timeout applies an edit to the stored task', async () => {
    const server = await submitNewTask(TIMEOUT);
    await fillField('Title', 'Checkout');

    await pressButton('Create task');

    expect(await waitForRequest(server, 'updateTask')).toMatchObject({
      params: {id: server.getRequests('createTask')[0].body.id},
      body: {title: 'Checkout', updatedAt: task.updatedAt},
    });
  });

  test('after a refusal needs no update', async () => {
    const server = await submitNewTask(buildProblem(422, 'project_archived'));
    await fillField('Title', 'Checkout');

    await pressButton('Create task');

    await screen.findByText('Task created');
    expect(server.getRequests('updateTask')).toEqual([]);
  });
});
