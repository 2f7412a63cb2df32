import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {api} from '../../services/api';
import {
  buildPage,
  buildProblem,
  flushUpdates,
  renderScreen,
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
  fireEvent.changeText(screen.getByLabelText('Title'), 'Guest checkout');
  await receiveNewerTask(app);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await screen.findByText(/Someone changed this/);
  return app;
}

test('a new task needs a title and a project', async () => {
  await renderForm();

  await userEvent.press(screen.getByRole('button', {name: 'Create task'}));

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

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  const expected = {
    title: 'Guest checkout',
    priority: 'high',
    updatedAt: newerTask.updatedAt,
  };
  expect(server.getRequests('updateTask')[1].body).toMatchObject(expected);
});
