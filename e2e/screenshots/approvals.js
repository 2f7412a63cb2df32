const INBOX_PATH = 'requests?segment=approvals';

function pressButton(key) {
  return ({page, t}) =>
    page.getByRole('button', {name: t(key), exact: true}).click();
}

const getRequestPath = demo => `leave/${demo.leaveRequests.jonasPending.id}`;

module.exports = [
  {name: 'inbox', role: 'manager', path: INBOX_PATH},
  ...['empty', 'loading', 'error', 'offline'].map(state => ({
    name: `inbox-${state}`,
    path: INBOX_PATH,
    state,
  })),
  {
    name: 'inbox-filtered',
    path: demo => `${INBOX_PATH}&requesterId=${demo.people.noor.id}`,
  },
  {name: 'steps', role: 'hr', path: getRequestPath},
  {
    name: 'steps-delegated',
    role: 'manager',
    path: demo => `leave/${demo.leaveRequests.weiDelegated.id}`,
  },
  {
    name: 'reject',
    role: 'manager',
    path: getRequestPath,
    steps: pressButton('common:actions.reject'),
  },
  {
    name: 'decision-offline',
    role: 'manager',
    path: getRequestPath,
    state: 'offline',
  },
  {name: 'pending', role: 'hr', path: 'approvals'},
  {name: 'pending-empty', path: 'approvals', state: 'empty'},
  {name: 'pending-forbidden', role: 'employee', path: 'approvals'},
  {name: 'delegate', role: 'manager', path: 'settings/delegate'},
];
