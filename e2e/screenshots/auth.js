const {fillField, pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

async function submitSignIn({page, t}) {
  await fillField(page, t('auth:fields.email'), 'nobody@example.com');
  await fillField(page, t('auth:fields.password'), 'not-the-password');
  await pressButton(page, t('auth:signIn.submit'));
}

const openSignUp = pressButtons('auth:signUp.title');
const openForgotPassword = pressButtons('auth:signIn.forgotPassword');
const openCreateOrganization = pressButtons('auth:createOrganization.title');

const signedOutShots = [
  {name: 'sign-in'},
  {name: 'sign-in-refused', steps: submitSignIn},
  {name: 'sign-in-offline', state: 'offline', steps: submitSignIn},
  {name: 'sign-in-invalid', steps: pressButtons('auth:signIn.submit')},
  {name: 'sign-in-saving', state: 'saving', steps: submitSignIn},
  {name: 'sign-up', steps: openSignUp},
  {
    name: 'sign-up-invalid',
    steps: async ({page, t}) => {
      await openSignUp({page, t});
      await fillField(page, t('auth:fields.password'), 'short');
      await pressButton(page, t('auth:signUp.submit'));
    },
  },
  {name: 'forgot-password', steps: openForgotPassword},
  {
    name: 'reset-password',
    steps: async ({page, t}) => {
      await openForgotPassword({page, t});
      await fillField(page, t('auth:fields.email'), 'maya@example.com');
      await pressButton(page, t('auth:forgotPassword.submit'));
    },
  },
  {
    name: 'server',
    steps: pressButtons('auth:server.change'),
  },
  {
    name: 'server-invalid',
    async steps({page, t}) {
      await pressButton(page, t('auth:server.change'));
      await fillField(page, t('auth:server.address'), 'our server');
      await pressButton(page, t('common:actions.save'));
    },
  },
];

const withoutOrganizationShots = [
  {name: 'welcome'},
  {name: 'create-organization', steps: openCreateOrganization},
  {
    name: 'create-organization-loading',
    state: 'loading',
    steps: openCreateOrganization,
  },
  {
    name: 'create-organization-error',
    state: 'error',
    steps: openCreateOrganization,
  },
  {
    name: 'create-organization-invalid',
    steps: pressButtons(
      'auth:createOrganization.title',
      'auth:createOrganization.submit',
    ),
  },
  {
    name: 'time-zones',
    steps: async ({page, t}) => {
      await openCreateOrganization({page, t});
      await pressButton(page, t('settings:organization.timeZone'));
    },
  },
  {
    name: 'join-refused',
    path: 'join/ABCD2345',
    steps: pressButtons('auth:join.submit'),
  },
];

module.exports = [
  ...signedOutShots.map(shot => ({...shot, role: 'signedOut'})),
  ...withoutOrganizationShots.map(shot => ({
    ...shot,
    role: 'withoutOrganization',
  })),
];
