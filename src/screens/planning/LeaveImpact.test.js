import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  buildProblem,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {
  buildAbsence,
  buildDueTask,
  buildImpact,
} from '../../../dev/testing/planningBuilders';
import {LeaveImpact} from './LeaveImpact';

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-03-10T09:00Z'), advanceTimers: true}),
);
afterEach(() => jest.useRealTimers());

const renderImpact = handlers =>
  renderScreen(LeaveImpact, {props: {requestId: 'request'}, handlers});

test('a due task shows its project, date and remaining hours', async () => {
  await renderImpact({
    getLeaveImpact: buildImpact({dueTasks: [buildDueTask()]}),
  });

  expect(
    screen.getByText('Web shop · due 23 Mar · 6 h left'),
  ).toBeOnTheScreen();
});

test('a task that the reader may not edit has no Reassign', async () => {
  const dueTasks = [buildDueTask({canReassign: false})];
  await renderImpact({getLeaveImpact: buildImpact({dueTasks})});

  expect(screen.queryByText('Reassign')).toBeNull();
});

test('reassigning warns when the new assignee is away too', async () => {
  await renderImpact({
    getLeaveImpact: buildImpact({dueTasks: [buildDueTask()]}),
    listMembers: buildPage([buildMember({displayName: 'Aiko Sato'})]),
    listAbsences: buildPage([buildAbsence()]),
  });

  await pressButton(/^Reassign/);
  await pressButton(/^New assignee/);
  await pressElement(await screen.findByRole('radio', {name: /Aiko/}));

  expect(
    await screen.findByText('Aiko Sato is away on the due date.'),
  ).toBeOnTheScreen();
});

test('a failed check is not shown as free of conflicts', async () => {
  await renderImpact({getLeaveImpact: buildProblem(500, 'internal_error')});

  expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();
});
