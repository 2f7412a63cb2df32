import {screen, userEvent} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  buildProblem,
  renderScreen,
} from '../../../dev/testing';
import {
  buildAbsence,
  buildDueTask,
  buildImpact,
} from '../../../dev/testing/planningBuilders';
import {AssigneeAwayWarning} from './AssigneeAwayWarning';
import {LeaveImpact} from './LeaveImpact';
import {LeaveImpactPreview} from './LeaveImpactPreview';

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-03-10T09:00Z'), advanceTimers: true}),
);
afterEach(() => jest.useRealTimers());

const renderImpact = handlers =>
  renderScreen(LeaveImpact, {props: {requestId: 'request'}, handlers});

function renderWarning(absence, date) {
  return renderScreen(AssigneeAwayWarning, {
    props: {memberId: absence.memberId, date},
    handlers: {listAbsences: buildPage([absence])},
  });
}

test('a task that the reader may not edit has no Reassign', async () => {
  const dueTasks = [buildDueTask({canReassign: false})];
  await renderImpact({getLeaveImpact: buildImpact({dueTasks})});

  expect(
    screen.getByText('Web shop · due 23 Mar · 6 h left'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Reassign')).toBeNull();
});

test('reassigning warns when the new assignee is away too', async () => {
  await renderImpact({
    getLeaveImpact: buildImpact({dueTasks: [buildDueTask()]}),
    listMembers: buildPage([buildMember({displayName: 'Aiko Sato'})]),
    listAbsences: buildPage([buildAbsence()]),
  });

  await userEvent.press(screen.getByRole('button', {name: /^Reassign/}));
  await userEvent.press(
    await screen.findByRole('button', {name: /^New assignee/}),
  );
  await userEvent.press(await screen.findByRole('radio', {name: /Aiko/}));

  expect(
    await screen.findByText('Aiko Sato is away on the due date.'),
  ).toBeOnTheScreen();
});

test('a failed check is not shown as free of conflicts', async () => {
  await renderImpact({getLeaveImpact: buildProblem(500, 'internal_error')});

  expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();
});

test('the preview names three tasks and counts the rest', async () => {
  const dueTasks = ['A', 'B', 'C', 'D'].map(title => buildDueTask({title}));
  await renderScreen(LeaveImpactPreview, {
    props: {startDate: '2027-03-22', endDate: '2027-03-26'},
    handlers: {previewLeaveImpact: buildImpact({dueTasks, dueTaskCount: 60})},
  });

  expect(screen.getByText(/^60 tasks are due/)).toBeOnTheScreen();
  expect(
    screen.getByText(/C, due Tue, 23 Mar\s+and 57 more$/),
  ).toBeOnTheScreen();
});

test('the warning tells pending leave from approved leave', async () => {
  await renderWarning(buildAbsence({isPending: true}), '2027-03-24');

  expect(screen.getByText(/has asked for leave/)).toBeOnTheScreen();
});

test('a past due date gives no warning', async () => {
  await renderWarning(buildAbsence({startDate: '2027-03-08'}), '2027-03-09');

  expect(screen.queryByText(/Aiko/)).toBeNull();
});
