const {pressButtons} = require('../support/shotSteps');

const getProfilePath = key => demo => `people/${demo.people[key].id}`;
const getInvitePath = demo => `people/${demo.pendingInvite.id}`;
const openDeactivation = pressButtons(
  'common:actions.more',
  'people:deactivation.action',
);

module.exports = [
  {name: 'profile', role: 'hr', path: getProfilePath('tomas')},
  {name: 'profile-colleague', role: 'employee', path: getProfilePath('elena')},
  {name: 'profile-invited', path: getInvitePath},
  {
    name: 'profile-invited-menu',
    path: getInvitePath,
    steps: pressButtons('common:actions.more'),
  },
  {name: 'profile-deactivated', path: demo => `people/${demo.formerMember.id}`},
  {
    name: 'deactivation',
    path: getProfilePath('tomas'),
    steps: openDeactivation,
  },
  {
    name: 'deactivation-last-owner',
    path: getProfilePath('maya'),
    steps: openDeactivation,
  },
  {
    name: 'invite-invalid',
    path: 'people/invite',
    steps: pressButtons('people:invite.submit'),
  },
];
