import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  buildId,
  buildMember,
  buildPage,
  buildProblem,
  confirmPicker,
  fillField,
  flushUpdates,
  pressButton,
  renderScreen,
  waitForRequest,
} from '../../../dev/testing';
import {
  annualLeave,
  buildRequest,
  leaveHandlers,
  NOW,
} from '../../../dev/testing/leaveBuilders';
import {LeaveOverview} from './LeaveOverview';
import {LeaveRequestFormScreen} from './LeaveRequestFormScreen';

const insufficientBalance = buildProblem(422, 'insufficient_balance', {
  params: {year: 2027, requestedDays: 20, availableDays: 14.5},
});
const INSUFFICIENT_BALANCE_TEXT =
  'Not enough days in 2027: 20 needed, 14.5 left.';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderForm({handlers, ...options} = {}) {
  return renderScreen(LeaveRequestFormScreen, {
    handlers: {...leaveHandlers, ...handlers},
    ...options,
  });
}

async function chooseDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => fireEvent.changeText(picker, date));
  await confirmPicker();
  await waitFor(() =>
    expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen(),
  );
}

async function chooseDates(startDate, endDate) {
  await chooseDate('First day', startDate);
  await chooseDate('Last day', endDate);
  await flushUpdates();
}

function expectMetric(label, value, index = 0) {
  let metric = screen.getAllByText(label)[index];
  while (metric.type !== 'View') {
    metric = metric.parent;
  }
  expect(within(metric).getByText(value)).toBeOnTheScreen();
}

/** Queues a request for 22 to 26 March from the overview while offline. */
async function queueRequest(handlers) {
  const app = await renderScreen(LeaveOverview, {
    isOffline: true,
    handlers: {...leaveHandlers, ...handlers},
    screens: {LeaveRequestForm: LeaveRequestFormScreen},
  });
  await pressButton('Request leave');
  await chooseDates('2027-03-22', '2027-03-26');
  await pressButton('Send request');
  await screen.findByText('Queued');
  return app;
}

describe('preview', () => {
  test('shows the charge, the holidays and the remainder offline', async () => {
    await renderForm({isOffline: true});

    await chooseDates('2027-03-22', '2027-03-26');

    expectMetric('Days charged', '4');
    expectMetric('Public holiday', '1');
    expectMetric('Left after', '8');
  });

  test('shows one remainder for each year', async () => {
    await renderForm();

    await chooseDates('2027-12-30', '2028-01-05');

    expectMetric('Left after', '10', 0);
    expectMetric('Left after', '22', 1);
  });

  test('says in words when the balance is too low', async () => {
    await renderForm();

    await chooseDates('2027-04-05', '2027-04-21');

    expect(screen.getByText(/Not enough days are left/)).toBeOnTheScreen();
  });

  test('says when the dates hold no working day', async () => {
    await renderForm();

    await chooseDate('First day', '2027-03-06');

    expect(screen.getByText(/days off already/)).toBeOnTheScreen();
  });
});

test('clears the half day when the range grows', async () => {
  const {server} = await renderForm({
    handlers: {createLeaveRequest: buildRequest()},
  });
  await chooseDate('First day', '2027-03-15');
  await act(async () =>
    fireEvent(screen.getByLabelText('Half day'), 'valueChange', true),
  );

  await chooseDate('Last day', '2027-03-16');
  await pressButton('Send request');

  await screen.findByText('Request sent');
  expect(server.getRequests('createLeaveRequest')[0].body).toEqual({
    id: expect.any(String),
    leaveTypeId: annualLeave.id,
    startDate: '2027-03-15',
    endDate: '2027-03-16',
    halfDay: false,
    reason: '',
  });
});

test('shows a refusal and keeps the reason', async () => {
  await renderForm({handlers: {createLeaveRequest: insufficientBalance}});
  await chooseDate('First day', '2027-03-15');
  await fillField('Reason (optional)', 'Family visit');

  await pressButton('Send request');

  expect(await screen.findByText(INSUFFICIENT_BALANCE_TEXT)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Family visit')).toBeOnTheScreen();
});

test('lets HR enter leave for another member', async () => {
  const member = buildMember({displayName: 'Aiko Sato'});
  const {server} = await renderForm({
    role: 'hr',
    params: {memberId: member.id},
    handlers: {getMember: member, createLeaveRequest: buildRequest()},
  });
  await chooseDate('First day', '2027-03-15');

  await pressButton('Send request');

  await screen.findByText('Request sent');
  expect(server.getRequests('createLeaveRequest')[0].body.onBehalfOfId).toBe(
    member.id,
  );
});

test("ignores a link's memberId for a role other than HR", async () => {
  const {server} = await renderForm({
    params: {memberId: buildId()},
    handlers: {createLeaveRequest: buildRequest()},
  });
  await chooseDate('First day', '2027-03-15');

  await pressButton('Send request');

  const {body} = await waitForRequest(server, 'createLeaveRequest');
  expect(body).not.toHaveProperty('onBehalfOfId');
});

test('sends nothing on the return key of the reason', async () => {
  const {server} = await renderForm();
  await chooseDate('First day', '2027-03-15');

  await act(async () =>
    fireEvent(screen.getByLabelText('Reason (optional)'), 'submitEditing'),
  );

  expect(server.getRequests('createLeaveRequest')).toEqual([]);
});

test('offers no form when every type is archived', async () => {
  await renderForm({
    handlers: {listLeaveTypes: buildPage([{...annualLeave, archived: true}])},
  });

  expect(screen.getByText('No leave types yet')).toBeOnTheScreen();
});

describe('a queued request', () => {
  test('counts against the remainder of the next one', async () => {
    const {navigation} = await queueRequest();

    await act(async () => navigation.navigate('LeaveRequestForm'));
    await chooseDate('First day', '2027-04-05');

    expectMetric('Left after', '7');
  });

  test('is sent once with its edited dates', async () => {
    const {server, setOffline} = await queueRequest({
      createLeaveRequest: ({body}) => buildRequest(body),
    });
    await pressButton(/22 – 26 March/);
    await pressButton('Edit');
    await chooseDate('Last day', '2027-03-23');
    await pressButton('Send request');
    await screen.findByText(/22 – 23 March/);

    await setOffline(false);

    await waitFor(() =>
      expect(screen.queryByText('Queued')).not.toBeOnTheScreen(),
    );
    expect(
      server.getRequests('createLeaveRequest').map(({body}) => body.endDate),
    ).toEqual(['2027-03-23']);
  });

  test('shows the reason when the server refuses it', async () => {
    const {setOffline} = await queueRequest({
      createLeaveRequest: insufficientBalance,
    });

    await setOffline(false);

    expect(await screen.findByText('Refused')).toBeOnTheScreen();
    expect(screen.getByText(INSUFFICIENT_BALANCE_TEXT)).toBeOnTheScreen();
  });

  test('can be discarded offline', async () => {
    await queueRequest();

    await pressButton(/22 – 26 March/);
    await pressButton('Discard');
    await screen.findByText('Discard this request?');
    await pressButton('Discard');

    await waitFor(() =>
      expect(screen.queryByText('Queued')).not.toBeOnTheScreen(),
    );
  });
});
