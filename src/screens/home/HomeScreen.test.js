import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  flushUpdates,
  renderScreen,
} from '../../../dev/testing';
import {HomeScreen} from './HomeScreen';

const WEB_SHOP = {
  id: 'project-1',
  name: 'Web shop',
  status: 'active',
  progressPercent: 100,
  taskCount: 200,
  doneTaskCount: 199,
};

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

async function filterByWebShop() {
  fireEvent.press(screen.getByRole('button', {name: 'Filters'}));
  fireEvent.press(await screen.findByRole('button', {name: /^Project, /}));
  fireEvent.press(await screen.findByRole('radio', {name: 'Web shop'}));
  await flushUpdates();
}

describe('HomeScreen', () => {
  it('shows the counts beside a rounded percentage', async () => {
    await renderHome();

    expect(screen.getByText('199 of 200 · 100%')).toBeOnTheScreen();
  });

  it('hides the approvals card from an employee with nothing to decide', async () => {
    await renderHome({role: 'employee'});

    expect(screen.queryByText('To approve')).toBeNull();
  });

  it('shows the approvals card to an employee who stands in for someone', async () => {
    const getDashboard = buildDashboard({pendingApprovalCount: 2});

    await renderHome({role: 'employee', getDashboard});

    expect(screen.getByText('To approve')).toBeOnTheScreen();
  });

  it('offers HR only the first steps that are still open', async () => {
    const setup = {hasColleagues: true, hasLeaveTypes: false};

    await renderHome({role: 'hr', getDashboard: buildDashboard({setup})});

    expect(screen.getByText('Add leave types')).toBeOnTheScreen();
    expect(screen.queryByText('Invite your team')).toBeNull();
  });

  it('links to the reviews that wait to be written', async () => {
    const getDashboard = buildDashboard({openReviewCount: 2});
    const {navigation} = await renderHome({getDashboard});

    fireEvent.press(screen.getByText('2 reviews to write'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Performance',
      params: {segment: 'open'},
    });
  });

  it('carries the project filter into the list that a card opens', async () => {
    const {navigation} = await renderHome();
    await filterByWebShop();

    fireEvent.press(screen.getByText('My open tasks', {hidden: true}));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskList',
      params: {projectId: WEB_SHOP.id},
    });
  });

  it.each([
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
});
