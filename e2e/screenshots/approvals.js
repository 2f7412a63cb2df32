const {pressButtons} = require('../support/shotSteps');

const INBOX_PATH = 'requests?segment=approvals';

const getRequestPath = demo => `leave/${demo.leaveRequests.jonasPending.id}`;

module.exports = [
  {
    name: 'inbox-filtered',
    path: demo => `${INBOX_PATH}&requesterId=${demo.people.noor.id}`,
  },
  {
    name: 'steps-delegated',
    role: 'manager',
    path: demo => `leave/${demo.leaveRequests.weiDelegated.id}`,
  },
  {
    name: 'reject',
    role: 'manager',
    path: getRequestPath,
    steps: pressButtons('common:actions.reject'),
  },
  {
    name: 'inbox-dates',
    role: 'manager',
    path: ({dates}) =>
      `${INBOX_PATH}&from=${dates.today}&to=${dates.getDate(45)}`,
  },
  {
    name: 'reject-invalid',
    role: 'manager',
    path: getRequestPath,
    steps: pressButtons('common:actions.reject', 'common:actions.reject'),
  },
  {
    name: 'approve-saving',
    role: 'manager',
    path: getRequestPath,
    state: 'saving',
    steps: pressButtons('common:actions.approve'),
  },
  {
    name: 'reassign',
    role: 'hr',
    path: getRequestPath,
    steps: pressButtons('approvals:reassign.label'),
  },
  {
    name: 'pending-filtered',
    role: 'hr',
    path: demo => `approvals?requesterId=${demo.people.noor.id}`,
  },
  {
    name: 'delegate-saving',
    role: 'manager',
    path: 'settings/delegate',
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
];
