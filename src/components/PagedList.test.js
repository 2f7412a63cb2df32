import {act, fireEvent, screen} from '@testing-library/react-native';

import {usePagedQuery} from '../store';
import {
  buildPage,
  buildProblem,
  NO_RESPONSE,
  PENDING,
  renderScreen,
} from '../../dev/testing';
import {ListItem, PagedList} from '.';

const PROJECTS = [
  {id: '1', name: 'Web shop', status: 'active'},
  {id: '2', name: 'Brand refresh', status: 'active'},
  {id: '3', name: 'Annual report', status: 'completed'},
];

function ProjectList({route, navigation, ...listProps}) {
  const query = usePagedQuery('listProjects', {search: 'a'});
  return (
    <PagedList
      testID="list"
      query={query}
      renderItem={project => <ListItem title={project.name} />}
      empty={{icon: 'folder', title: 'No projects yet'}}
      {...listProps}
    />
  );
}

function renderList(listProjects, props) {
  return renderScreen(ProjectList, {handlers: {listProjects}, props});
}

test('shows a skeleton until the first page arrives', async () => {
  await renderList(PENDING);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows one title for consecutive items of a section', async () => {
  await renderList(buildPage(PROJECTS), {
    getSection: project => project.status,
  });
  await screen.findByText('Web shop');
  const actual = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);
  expect(actual).toEqual(['active', 'completed']);
});

test('shows the odd last card of a grid', async () => {
  await renderList(buildPage(PROJECTS), {layout: 'grid'});
  expect(await screen.findByText('Annual report')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderList(({query}) =>
    query.cursor ? buildPage([PROJECTS[1]]) : buildPage([PROJECTS[0]], 'next'),
  );
  await screen.findByText('Web shop');
  await act(async () => fireEvent(screen.getByTestId('list'), 'endReached'));
  expect(await screen.findByText('Brand refresh')).toBeOnTheScreen();
});

test('shows the empty placeholder for an empty list', async () => {
  await renderList(buildPage([]));
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('offers Clear when filters match nothing', async () => {
  const onClearFilters = jest.fn();
  await renderList(buildPage([]), {isFiltered: true, onClearFilters});
  fireEvent.press(await screen.findByRole('button', {name: 'Clear'}));
  expect(onClearFilters).toHaveBeenCalledTimes(1);
});

test('Retry loads the list after an error', async () => {
  const {server} = await renderList(buildProblem(500, 'internal'));
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.setHandlers({listProjects: buildPage(PROJECTS)});
  fireEvent.press(retryButton);
  expect(await screen.findByText('Web shop')).toBeOnTheScreen();
});

test('says that an uncached list is not available offline', async () => {
  await renderScreen(ProjectList, {
    handlers: {listProjects: NO_RESPONSE},
    isOffline: true,
  });
  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});
