const {pressButtons} = require('../support/shotSteps');

const getLogPath = member => `audit-log?memberId=${member.id}`;

module.exports = [
  {name: 'log-of-member', path: demo => getLogPath(demo.formerMember)},
  {name: 'log-no-matches', path: demo => getLogPath(demo.pendingInvite)},
  {
    name: 'log-kinds',
    path: 'audit-log',
    steps: pressButtons('audit:filters.allKinds'),
  },
  {
    name: 'export-busy',
    path: 'export',
    state: 'loading',
    steps: pressButtons('audit:export.action'),
  },
  {
    name: 'export-failed',
    path: 'export',
    state: 'error',
    steps: pressButtons('audit:export.action'),
  },
];
