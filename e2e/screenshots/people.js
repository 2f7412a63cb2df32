const {fillField, pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

const getProfilePath = key => demo => `people/${demo.people[key].id}`;
const getInvitePath = demo => `people/${demo.pendingInvite.id}`;
const getFormPath = demo => `people/${demo.people.jonas.id}/edit`;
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

  {
    name: 'grid-no-matches',
    path: 'people',
    async steps({page, t}) {
      await page.getByRole('searchbox').fill('Nobody');
      await page.getByText(t('common:states.noMatches')).waitFor();
    },
  },
  {
    name: 'send-invitations',
    path: 'people',
    steps: ({page, t}) =>
      pressButton(page, t('people:unsent.action', {count: 2})),
  },
  {
    name: 'revocation',
    path: getInvitePath,
    steps: pressButtons('common:actions.more', 'people:revocation.action'),
  },
  {
    name: 'form-saving',
    path: getFormPath,
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'form-save-error',
    path: getFormPath,
    state: 'saveError',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'form-teams',
    path: getFormPath,
    async steps({page, t}) {
      await fillField(page, t('people:fields.team'), '');
      await page.getByRole('button', {name: 'Design'}).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'form-manager',
    path: getFormPath,
    steps: ({page, t}) =>
      pressButton(page, new RegExp(`^${t('people:fields.manager')}.*, `)),
  },
];
