import {screen} from '@testing-library/react-native';

import {pressButton, pressElement, renderScreen} from '../../../dev/testing';
import {
  calendarHandlers,
  partTimeMember,
} from '../../../dev/testing/calendarBuilders';
import {NOW} from '../../../dev/testing/leaveBuilders';
import {WorkScheduleFormScreen} from './WorkScheduleFormScreen';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderForm() {
  return renderScreen(WorkScheduleFormScreen, {
    role: 'hr',
    params: {memberId: partTimeMember.id},
    handlers: calendarHandlers,
  });
}

async function toggleWeekdays(names) {
  for (const name of names) {
    await pressElement(screen.getByRole('checkbox', {name}));
  }
}

test('names the member whose working week changes', async () => {
  await renderForm();

  expect(
    await screen.findByRole('heading', {name: 'Inês Carvalho'}),
  ).toBeOnTheScreen();
});

test('starts from the schedule in force', async () => {
  const {server} = await renderForm();
  await toggleWeekdays(['Monday', 'Sunday']);

  await pressButton('Save');

  await screen.findByText('Working week saved');
  expect(server.getRequests('setWorkSchedule')[0].body).toEqual({
    memberId: partTimeMember.id,
    effectiveFrom: '2027-03-10',
    weekdays: [2, 3, 4, 7],
    hoursPerDay: 7.5,
  });
});

test('requires one working day', async () => {
  await renderForm();
  await toggleWeekdays(['Monday', 'Tuesday', 'Wednesday', 'Thursday']);

  await pressButton('Save');

  expect(
    await screen.findByText('Choose at least one working day.'),
  ).toBeOnTheScreen();
});
