import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  fillField,
  pressButton,
  pressSheetButton,
  renderScreen,
} from '../../../dev/testing';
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

  await pressButton('Reopen week');
  await fillField('Message (optional)', 'Add Friday');
  await pressSheetButton('Reopen week');

  expect(server.getRequests('reopenTimesheet')).toMatchObject([
    {params: {id: timesheet.id}, body: {comment: 'Add Friday'}},
  ]);
});
