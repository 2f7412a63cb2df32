import {StackActions} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  buildProblem,
  flushUpdates,
  pressButton,
  pressElement,
  pressSheetButton,
  renderScreen,
  waitForRequest,
} from '../../../dev/testing';
import {
  buildProject,
  buildProjectSummary,
  buildTask,
} from '../../../dev/testing/projectBuilders';
import {ProjectDetailScreen} from './ProjectDetailScreen';

function renderDetail({
  project = buildProject(),
  tasks = [],
  handlers,
  role,
} = {}) {
  const taskCounts = {todo: 8, inProgress: 2, review: 0, done: 0, archived: 0};
  return renderScreen(ProjectDetailScreen, {
    role,
    params: {projectId: project.id},
    handlers: {
      getProject: project,
      getProjectSummary: buildProjectSummary({taskCounts}),
      listProjects: buildPage([project]),
      listTasks: ({query}) => buildPage(query.projectId ? tasks : []),
      ...handlers,
    },
  });
}

test('a status heading counts all of its tasks, not only the loaded ones', async () => {
  await renderDetail({tasks: [buildTask({status: 'inProgress'}), buildTask()]});

  const actual = screen
    .getAllByText(/ · \d$/)
    .map(heading => heading.props.children);
  expect(actual).toEqual(['In progress · 2', 'To do · 8']);
});

test('opening a project does not fetch the cached list of projects again', async () => {
  const {server, navigation} = await renderDetail();
  const {name, params} = navigation.getCurrentRoute();

  await act(async () => navigation.dispatch(StackActions.push(name, params)));
  await flushUpdates();

  expect(server.getRequests('listProjects')).toHaveLength(1);
});

test('a project with 5,000 tasks mounts only the rows near the viewport', async () => {
  const tasks = Array.from({length: 5000}, (_, index) =>
    buildTask({title: `Task ${index}`}),
  );

  await renderDetail({tasks});

  expect(screen.getAllByTestId('task-row').length).toBeLessThan(40);
});

test('an archived project offers no new task', async () => {
  await renderDetail({
    role: 'manager',
    project: buildProject({status: 'archived', canEdit: true}),
  });

  expect(screen.getByText(/This project is archived/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'New task'})).toBeNull();
});

test('an archived project is restored from its notice', async () => {
  const project = buildProject({status: 'archived', canEdit: true});
  const {server} = await renderDetail({
    project,
    handlers: {restoreProject: project},
  });

  await pressButton('Restore project');

  const {params} = await waitForRequest(server, 'restoreProject');
  expect(params).toEqual({id: project.id});
});

test('a project that is no longer readable is not drawn from the cached list', async () => {
  await renderDetail({handlers: {getProject: buildProblem(404, 'not_found')}});

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

async function openArchiveConfirmation() {
  const project = buildProject({canEdit: true});
  const app = await renderDetail({
    project,
    handlers: {archiveProject: project},
  });
  await pressButton('More actions');
  await pressButton('Archive project');
  await screen.findByText('Archive Web shop?');
  return {...app, project};
}

test('nothing is archived before the confirmation', async () => {
  const {server} = await openArchiveConfirmation();

  expect(server.getRequests('archiveProject')).toEqual([]);
});

test('confirming archives the project', async () => {
  const {server, project} = await openArchiveConfirmation();

  await pressSheetButton('Archive project');

  const {params} = await waitForRequest(server, 'archiveProject');
  expect(params).toEqual({id: project.id});
});

test('every member but the owner can be removed', async () => {
  const project = buildProject({canEdit: true});
  const members = [
    buildMember({id: project.ownerId, displayName: 'Tomás'}),
    buildMember({displayName: 'Jonas'}),
  ];
  await renderDetail({project, handlers: {listMembers: buildPage(members)}});

  await pressElement(screen.getByRole('tab', {name: 'Members'}));

  expect(
    await screen.findByRole('button', {name: 'Remove Jonas'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Remove Tomás'})).toBeNull();
});
