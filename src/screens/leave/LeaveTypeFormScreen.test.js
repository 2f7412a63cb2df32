import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildId,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {annualLeave, leaveHandlers} from '../../../dev/testing/leaveBuilders';
import {LeaveTypeFormScreen} from './LeaveTypeFormScreen';

function renderForm({handlers, ...options} = {}) {
  return renderScreen(LeaveTypeFormScreen, {
    role: 'hr',
    handlers: {...leaveHandlers, ...handlers},
    ...options,
  });
}

test('saves a type without a limit as uncapped', async () => {
  const {server} = await renderForm({
    params: {leaveTypeId: annualLeave.id},
    handlers: {updateLeaveType: annualLeave},
  });

  await act(async () =>
    fireEvent(screen.getByLabelText('Yearly limit'), 'valueChange', false),
  );
  await pressButton('Save');

  await screen.findByText('Leave type saved');
  expect(server.getRequests('updateLeaveType')[0].body).toMatchObject({
    name: 'Annual leave',
    annualDays: null,
  });
});

test('requires the days of a type with a limit', async () => {
  await renderForm();

  await fillField('Name', 'Study leave');
  await pressButton('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('says that an unknown type is gone', async () => {
  await renderForm({
    params: {leaveTypeId: buildId()},
  });

  expect(
    await screen.findByText('This is no longer available'),
  ).toBeOnTheScreen();
});
