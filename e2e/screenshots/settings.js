const {pressButtons} = require('../support/shotSteps');

module.exports = [
  {
    name: 'name',
    path: 'settings',
    steps: pressButtons('settings:profile.name'),
  },
  {
    name: 'language',
    path: 'settings',
    steps: pressButtons('settings:profile.language'),
  },
  {
    name: 'sign-out',
    path: 'settings',
    steps: pressButtons('settings:signOut.title'),
  },
  {
    name: 'delete-account',
    path: 'settings',
    steps: pressButtons('settings:deleteAccount.title'),
  },
  {
    name: 'delete-organization',
    path: 'settings',
    steps: pressButtons('settings:deleteOrganization.title'),
  },
];
