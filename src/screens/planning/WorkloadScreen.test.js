import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {WorkloadScreen} from './WorkloadScreen';

const memberId = buildId();

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-03-14T09:00Z'), advanceTimers: true}),
);
afterEach(() => jest.useRealTimers());

function renderWorkload(overrides) {
  const load = {
    availableHours: 40,
    assignedHours: 12,
    taskCount: 3,
    unestimatedTaskCount: 0,
    overdueTaskCount: 0,
    ...overrides,
  };
  const weeks = ['2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29'].map(
    weekStart => ({...load, weekStart}),
  );
  const listWorkload = ({query}) =>
    buildPage([
      {
        ...load,
        memberId,
        displayName: 'Aiko Sato',
        weeks: weeks.filter(
          ({weekStart}) => query.from <= weekStart && weekStart <= query.to,
        ),
      },
    ]);
  return renderScreen(WorkloadScreen, {
    role: 'manager',
    handlers: {listWorkload},
  });
}

test('on a Sunday the coming week is shown', async () => {
  await renderWorkload();

  expect(screen.getByText('15 – 21 March')).toBeOnTheScreen();
});

test('overload is stated in words', async () => {
  await renderWorkload({assignedHours: 46.1});

  expect(screen.getByText('6.1 h over')).toBeOnTheScreen();
});

test('a week that is exactly full is no overload', async () => {
  await renderWorkload({assignedHours: 40});

  expect(screen.queryByText(/h over/)).toBeNull();
});

test('estimated availability is marked', async () => {
  await renderWorkload({isAvailabilityEstimated: true});

  expect(screen.getByText(/12 of ≈40 h/)).toBeOnTheScreen();
});

test('overdue tasks of earlier weeks are counted apart', async () => {
  await renderWorkload({overdueTaskCount: 2});

  expect(
    screen.getByText('3 tasks · 2 overdue from earlier'),
  ).toBeOnTheScreen();
});

test('tasks with no estimate are counted apart', async () => {
  await renderWorkload({unestimatedTaskCount: 1});

  expect(screen.getByText('3 tasks · 1 without estimate')).toBeOnTheScreen();
});

test('a tap on one of four weeks opens the tasks of that week', async () => {
  const {navigation} = await renderWorkload();

  await pressElement(screen.getByRole('tab', {name: '4 weeks'}));
  await pressButton(/^Aiko Sato · 22 Mar/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TaskList',
    params: {assigneeId: memberId, dueFrom: '2027-03-22', dueTo: '2027-03-28'},
  });
});
