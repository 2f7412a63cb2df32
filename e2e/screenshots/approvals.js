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
];
