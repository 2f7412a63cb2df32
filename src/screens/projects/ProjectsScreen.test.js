import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {buildProject} from '../../../dev/testing/projectBuilders';
import {ProjectsScreen} from './ProjectsScreen';

function renderProjects(projects, options) {
  const listProjects = ({query}) =>
    buildPage(
      projects.filter(({status}) => !query.status || status === query.status),
    );
  return renderScreen(ProjectsScreen, {
    handlers: {listProjects, listMembers: buildPage()},
    ...options,
  });
}

test('a card shows the counts beside the percentage', async () => {
  await renderProjects([
    buildProject({progressPercent: 100, doneTaskCount: 199, taskCount: 200}),
  ]);

  expect(screen.getByRole('button', {name: /Web shop/})).toHaveTextContent(
    /100%199 of 200/,
  );
});

test('a card without tasks says so', async () => {
  await renderProjects([buildProject()]);

  expect(screen.getByRole('button', {name: /Web shop/})).toHaveTextContent(
    /0%No tasks yet/,
  );
});

test('an overdue project carries a badge', async () => {
  await renderProjects([buildProject({deadline: '2027-01-05', overdue: true})]);

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('an employee is not offered to create a project', async () => {
  await renderProjects([], {role: 'employee'});

  expect(screen.queryByRole('button', {name: 'Create project'})).toBeNull();
});

test('a manager is offered to create a project in the header and in the empty grid', async () => {
  await renderProjects([], {role: 'manager'});

  expect(screen.getAllByRole('button', {name: 'Create project'})).toHaveLength(
    2,
  );
});

test("the list is narrowed by Home's member and dates", async () => {
  const params = {memberId: buildId(), from: '2027-03-01', to: '2027-03-31'};

  const {server} = await renderProjects([], {params});

  expect(
    server.getRequests('listProjects').map(({query}) => query),
  ).toContainEqual(expect.objectContaining(params));
});

test('clearing a filter that matches nothing brings the projects back', async () => {
  await renderProjects([buildProject()]);
  await pressButton(/All statuses/);
  await pressElement(await screen.findByText('On hold'));
  await screen.findByText('Nothing matches these filters');

  await pressButton('Clear');

  expect(await screen.findByText('Web shop')).toBeOnTheScreen();
});
