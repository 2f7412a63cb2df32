import {act, screen} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {filtersChanged} from '../../store/dashboardFiltersSlice';
import {selectMemberKey} from '../../store/session/sessionSlice';
import {HomeScreen} from './HomeScreen';

const WEB_SHOP = {
  id: 'project-1',
  name: 'Web shop',
  status: 'active',
  progressPercent: 100,
  taskCount: 200,
  doneTaskCount: 199,
};

const JONAS = {id: 'member-1', name: 'Jonas Lind'};
const MARCH = {from: '2027-03-01', to: '2027-03-31'};

function buildDashboard(overrides) {
  return {
    openTaskCount: 7,
    overdueTaskCount: 1,
    dueSoonTaskCount: 3,
    nextDueDate: null,
    pendingApprovalCount: 0,
    oldestApprovalAt: null,
    leaveBalance: null,
    projects: [WEB_SHOP],
    openReviewCount: 0,
    unreadNotificationCount: 0,
    setup: {hasColleagues: true, hasLeaveTypes: true, hasProjects: true},
    ...overrides,
  };
}

function renderHome({getDashboard = buildDashboard(), ...options} = {}) {
  return renderScreen(HomeScreen, {
    handlers: {
      getDashboard,
      getTimer: {running: null, lastEntry: null},
      listProjects: buildPage([WEB_SHOP]),
    },
    ...options,
  });
}

async function renderFilteredHome(filters, getDashboard) {
  const app = await renderHome({role: 'manager', getDashboard});
  const memberKey = selectMemberKey(app.store.getState());
  await act(async () =>
    app.store.dispatch(filtersChanged({memberKey, filters})),
  );
  return app;
}

async function filterByWebShop() {
  await pressButton('Filters');
  await pressButton(/^Project, /);
  await pressElement(await screen.findByRole('radio', {name: 'Web shop'}));
}

test('shows the counts beside a rounded percentage', async () => {
  await renderHome();

  expect(screen.getByText('199 of 200 · 100%')).toBeOnTheScreen();
});

test('hides the approvals card from an employee with nothing to decide', async () => {
  await renderHome({role: 'employee'});

  expect(screen.queryByText('To approve')).toBeNull();
});

test('shows the approvals card to an employee who stands in for someone', async () => {
  const getDashboard = buildDashboard({pendingApprovalCount: 2});

  await renderHome({role: 'employee', getDashboard});

  expect(screen.getByText('To approve')).toBeOnTheScreen();
});

test('the bell names its unread count', async () => {
  await renderHome({
    getDashboard: buildDashboard({unreadNotificationCount: 3}),
  });

  expect(
    screen.getByRole('button', {name: 'Notifications, 3 unread'}),
  ).toBeOnTheScreen();
});

test('offers HR only the first steps that are still open', async () => {
  const setup = {hasColleagues: true, hasLeaveTypes: false};

  await renderHome({role: 'hr', getDashboard: buildDashboard({setup})});

  expect(screen.getByText('Add leave types')).toBeOnTheScreen();
  expect(screen.queryByText('Invite your team')).toBeNull();
});

test('links to the reviews that wait to be written', async () => {
  const getDashboard = buildDashboard({openReviewCount: 2});
  const {navigation} = await renderHome({getDashboard});

  await pressElement(screen.getByText('2 reviews to write'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Performance',
    params: {segment: 'open'},
  });
});

test('carries the project filter into the list that a card opens', async () => {
  const {navigation} = await renderHome();
  await filterByWebShop();

  await pressElement(screen.getByText('My open tasks', {hidden: true}));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TaskList',
    params: {projectId: WEB_SHOP.id},
  });
});

test('"View all" carries the member and the dates into the project list', async () => {
  const {navigation} = await renderFilteredHome({member: JONAS, range: MARCH});

  await pressButton('View all');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Projects',
    params: {memberId: JONAS.id, ...MARCH},
  });
});

test('"To approve" carries the member and the dates into the inbox', async () => {
  const {navigation} = await renderFilteredHome({member: JONAS, range: MARCH});

  await pressButton(/To approve/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Requests',
    params: {segment: 'approvals', requesterId: JONAS.id, ...MARCH},
  });
});

test('a date range that matches only requests shows their card', async () => {
  await renderFilteredHome(
    {range: MARCH},
    buildDashboard({openTaskCount: 0, projects: [], pendingApprovalCount: 1}),
  );

  expect(screen.getByText('To approve')).toBeOnTheScreen();
});

test.each([
  ['match nothing', buildDashboard({openTaskCount: 0, projects: []})],
  ['name a project that is gone', buildProblem(404, 'not_found')],
])('says so when the filters %s', async (_case, filteredResponse) => {
  const {server} = await renderHome();
  server.setHandlers({getDashboard: filteredResponse});

  await filterByWebShop();

  expect(
    screen.getByText('Nothing matches these filters', {hidden: true}),
  ).toBeOnTheScreen();
});
