import {screen, userEvent} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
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

test.each([
  ['employee', 0],
  ['manager', 2],
])(
  'the empty grid offers the role %s %i create buttons',
  async (role, expectedCount) => {
    await renderProjects([], {role});

    expect(
      screen.queryAllByRole('button', {name: 'Create project'}),
    ).toHaveLength(expectedCount);
  },
);

test('clearing a filter that matches nothing brings the projects back', async () => {
  await renderProjects([buildProject()]);
  await userEvent.press(screen.getByRole('button', {name: /All statuses/}));
  await userEvent.press(await screen.findByText('On hold'));
  await screen.findByText('Nothing matches these filters');

  await userEvent.press(screen.getByRole('button', {name: 'Clear'}));

  expect(await screen.findByText('Web shop')).toBeOnTheScreen();
});
