const {pressButton} = require('../support/app');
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

  {
    name: 'password-invalid',
    path: 'settings/password',
    steps: pressButtons('settings:password.submit'),
  },
  {
    name: 'organization-saving',
    path: 'settings/organization',
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'organization-currency',
    path: 'settings/organization',
    async steps({page, t}) {
      await pressButton(page, t('settings:organization.currency'));
      await page.getByRole('radio', {name: 'AUD'}).click();
      await page.getByTestId('sheet').waitFor({state: 'hidden'});
    },
  },
];
