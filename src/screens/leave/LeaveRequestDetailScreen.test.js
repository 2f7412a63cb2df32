import {screen} from '@testing-library/react-native';

import {
  pressButton,
  pressSheetButton,
  renderScreen,
} from '../../../dev/testing';
import {
  buildRequest,
  leaveHandlers,
  NOW,
} from '../../../dev/testing/leaveBuilders';
import {LeaveRequestDetailScreen} from './LeaveRequestDetailScreen';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderDetail(request, options) {
  return renderScreen(LeaveRequestDetailScreen, {
    params: {requestId: request.id},
    handlers: {
      ...leaveHandlers,
      getLeaveRequest: request,
      cancelLeaveRequest: request,
    },
    ...options,
  });
}

test('shows the charge of each year', async () => {
  const years = [
    {year: 2027, days: 2, available: 10},
    {year: 2028, days: 3, available: 22},
  ];

  await renderDetail(buildRequest({days: 5, years}));

  expect(screen.getByText('2 days in 2027 · 10 left after')).toBeOnTheScreen();
  expect(screen.getByText('3 days in 2028 · 22 left after')).toBeOnTheScreen();
});

test('cancels after a confirmation', async () => {
  const {server} = await renderDetail(buildRequest({canCancel: true}));

  await pressButton('Cancel leave');
  await pressSheetButton('Cancel leave');

  await screen.findByText('Leave cancelled');
  expect(server.getRequests('cancelLeaveRequest')).toHaveLength(1);
});

test('disables cancelling offline', async () => {
  await renderDetail(buildRequest({canCancel: true}), {isOffline: true});

  expect(screen.getByRole('button', {name: 'Cancel leave'})).toBeDisabled();
});

test('names the refund before cancelling leave of a capped type', async () => {
  await renderDetail(buildRequest({canCancel: true, days: 4}));

  await pressButton('Cancel leave');

  expect(screen.getByText(/cannot be undone/)).toHaveTextContent(
    /goes up by 4 days/,
  );
});

test('names no refund for an uncapped type', async () => {
  const years = [{year: 2027, days: 4, available: null}];
  await renderDetail(buildRequest({canCancel: true, years}));

  await pressButton('Cancel leave');

  expect(screen.getByText(/cannot be undone/)).not.toHaveTextContent(/goes up/);
});
