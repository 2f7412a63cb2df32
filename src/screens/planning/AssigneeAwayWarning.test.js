import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {buildAbsence} from '../../../dev/testing/planningBuilders';
import {AssigneeAwayWarning} from './AssigneeAwayWarning';

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-03-10T09:00Z'), advanceTimers: true}),
);
afterEach(() => jest.useRealTimers());

function renderWarning(absence, date) {
  return renderScreen(AssigneeAwayWarning, {
    props: {memberId: absence.memberId, date},
    handlers: {listAbsences: buildPage([absence])},
  });
}

test('the warning tells pending leave from approved leave', async () => {
  await renderWarning(buildAbsence({isPending: true}), '2027-03-24');

  expect(screen.getByText(/has asked for leave/)).toBeOnTheScreen();
});

test('a past due date gives no warning', async () => {
  await renderWarning(buildAbsence({startDate: '2027-03-08'}), '2027-03-09');

  expect(screen.queryByText(/Aiko/)).toBeNull();
});
