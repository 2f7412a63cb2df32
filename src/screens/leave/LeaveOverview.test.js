import {screen} from '@testing-library/react-native';

import {buildPage, buildProblem, renderScreen} from '../../../dev/testing';
import {
  buildBalance,
  buildRequest,
  leaveHandlers,
  NOW,
} from '../../../dev/testing/leaveBuilders';
import {LeaveOverview} from './LeaveOverview';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderOverview({handlers, ...options} = {}) {
  return renderScreen(LeaveOverview, {
    handlers: {...leaveHandlers, ...handlers},
    ...options,
  });
}

async function renderBalanceCard(overrides) {
  await renderOverview({
    handlers: {listLeaveBalances: buildPage([buildBalance(overrides)])},
  });
  return screen.getByRole('button', {name: /Annual leave/});
}

test('shows the days left of a capped type', async () => {
  const card = await renderBalanceCard({entitled: 25, available: 12});

  expect(card).toHaveTextContent(/12of 25 left/);
});

test('shows the days taken of an uncapped type', async () => {
  const card = await renderBalanceCard({
    entitled: null,
    available: null,
    used: 2,
  });

  expect(card).toHaveTextContent(/2days takenNo limit/);
});

test('says in words that a balance is overdrawn', async () => {
  const card = await renderBalanceCard({available: -1});

  expect(card).toHaveTextContent(/More than the allowance/);
});

test('lists leave that ends today as upcoming', async () => {
  const request = buildRequest({
    startDate: '2027-03-08',
    endDate: '2027-03-10',
  });

  await renderOverview({
    handlers: {listLeaveRequests: buildPage([request])},
  });

  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
});

test.each([
  ['hr', 1],
  ['employee', 0],
])(
  'offers %s %i buttons to add the first leave type',
  async (role, expectedCount) => {
    await renderOverview({
      role,
      handlers: {listLeaveBalances: buildPage([])},
    });

    expect(
      screen.queryAllByRole('button', {name: 'Add leave type'}),
    ).toHaveLength(expectedCount);
  },
);

test('shows one error when nothing loads', async () => {
  const failure = buildProblem(500, 'internal_error');

  await renderOverview({
    handlers: {listLeaveBalances: failure, listLeaveRequests: failure},
  });

  expect(await screen.findAllByRole('button', {name: 'Retry'})).toHaveLength(1);
});
