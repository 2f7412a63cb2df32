import {act, screen} from '@testing-library/react-native';

import {PENDING, pressButton, renderScreen} from '../../../dev/testing';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {
  buildRunningEntry,
  buildTimeEntry,
  NOW,
} from '../../../dev/testing/timeBuilders';
import {TimerCard} from './TimerCard';

beforeEach(() => jest.useFakeTimers({now: new Date(NOW), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderCard(timer, options) {
  const getTimer = {running: null, lastEntry: null, ...timer};
  return renderScreen(TimerCard, {
    handlers: {getTimer, createTimeEntry: ({body}) => buildRunningEntry(body)},
    ...options,
  });
}

test('a tick renders only the clock', async () => {
  await renderCard({running: buildRunningEntry()});
  // An element gets a new props object whenever its parent renders.
  const getCardProps = () => screen.UNSAFE_getByProps({tone: 'accent'}).props;
  const expected = getCardProps();
  const earlierText = screen.getByRole('timer').props.children;

  await act(() => advanceTime(1000));

  expect(screen.getByRole('timer').props.children).not.toBe(earlierText);
  expect(getCardProps()).toBe(expected);
});

test('no start is offered before the server has said whether a timer runs', async () => {
  await renderScreen(TimerCard, {handlers: {getTimer: PENDING}});

  expect(screen.queryByRole('button', {name: 'Start timer'})).toBeNull();
});

test('one tap resumes the last work', async () => {
  const lastEntry = buildTimeEntry();
  const {server} = await renderCard({lastEntry});

  await pressButton('Resume timer');

  expect(server.getRequests('createTimeEntry').map(({body}) => body)).toEqual([
    expect.objectContaining({
      projectId: lastEntry.projectId,
      note: 'Workshop',
      end: null,
    }),
  ]);
});

test('a timer starts offline and shows as queued', async () => {
  await renderCard({lastEntry: buildTimeEntry()}, {isOffline: true});

  await pressButton('Resume timer');

  expect(await screen.findByRole('timer')).toHaveTextContent(/^0:00:0\d$/);
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test("a project filter hides another project's timer", async () => {
  await renderCard(
    {running: buildRunningEntry()},
    {props: {projectId: 'other'}},
  );

  expect(screen.queryByRole('timer')).toBeNull();
});
