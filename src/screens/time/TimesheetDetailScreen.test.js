import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildId, buildPage, renderScreen} from '../../../dev/testing';
import {
  buildTimeEntry,
  buildTimesheet,
} from '../../../dev/testing/timeBuilders';
import {TimesheetDetailScreen} from './TimesheetDetailScreen';

const timesheet = buildTimesheet({
  id: buildId(),
  memberId: buildId(),
  status: 'approved',
});

function renderDetail(role) {
  return renderScreen(TimesheetDetailScreen, {
    role,
    params: {timesheetId: timesheet.id},
    handlers: {
      getSubmittedTimesheet: timesheet,
      listTimeEntries: buildPage([
        buildTimeEntry({memberId: timesheet.memberId, overlaps: true}),
      ]),
      reopenTimesheet: timesheet,
    },
  });
}

test('the approver sees which entries overlap', async () => {
  await renderDetail('manager');

  expect(screen.getByText('Overlaps')).toBeOnTheScreen();
});

test('a manager cannot reopen a week', async () => {
  await renderDetail('manager');

  expect(screen.queryByRole('button', {name: 'Reopen week'})).toBeNull();
});

test('HR reopens a week with a message', async () => {
  const {server} = await renderDetail('hr');

  await userEvent.press(screen.getByRole('button', {name: 'Reopen week'}));
  fireEvent.changeText(
    await screen.findByLabelText('Message (optional)'),
    'Add Friday',
  );
  await userEvent.press(
    screen.getAllByRole('button', {name: 'Reopen week'}).pop(),
  );

  expect(server.getRequests('reopenTimesheet')).toMatchObject([
    {params: {id: timesheet.id}, body: {comment: 'Add Friday'}},
  ]);
});
