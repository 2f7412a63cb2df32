const {fillField, pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

const getReviewPath = key => demo => `reviews/${demo.reviews[key].id}`;
const getCyclePath = key => demo =>
  `review-cycles/${demo.reviewCycles[key].id}`;

module.exports = [
  {name: 'own', role: 'employee', path: 'performance?segment=own'},
  {name: 'team', role: 'manager', path: 'performance?segment=team'},
  {name: 'cycles', path: 'performance?segment=cycles'},
  {name: 'form-self', role: 'employee', path: getReviewPath('selfDraft')},
  {
    name: 'form-offline',
    role: 'employee',
    path: getReviewPath('selfDraft'),
    state: 'offline',
  },
  {name: 'form-manager', role: 'manager', path: getReviewPath('managerDraft')},
  {
    name: 'form-invalid',
    role: 'employee',
    path: getReviewPath('selfDraft'),
    steps: pressButtons('reviews:form.submit'),
  },
  {name: 'result-unshared', role: 'manager', path: getReviewPath('unshared')},
  {name: 'result-gone', role: 'liam', path: getReviewPath('unshared')},
  {name: 'cycle-draft', path: getCyclePath('draft')},
  {name: 'cycle-closed', role: 'hr', path: getCyclePath('closed')},
  {
    name: 'cycle-share',
    role: 'hr',
    path: getCyclePath('open'),
    steps: pressButtons('reviews:cycleActions.share.label'),
  },
  {
    name: 'cycle-reassign',
    role: 'hr',
    path: getCyclePath('open'),
    async steps({page, t}) {
      await pressButton(page, /^Aiko/);
      await pressButton(page, t('reviews:reassign.label'));
      await page
        .getByText(t('reviews:reassign.reviewer'), {exact: true})
        .waitFor();
    },
  },

  {
    name: 'form-save-error',
    role: 'employee',
    path: getReviewPath('selfDraft'),
    state: 'saveError',
    async steps({page, t}) {
      await fillField(page, t('reviews:form.comments'), 'A good half-year.');
      await page.getByText(t('reviews:saveState.failed')).waitFor();
    },
  },
  {
    name: 'cycle-form-invalid',
    path: 'review-cycles/new',
    steps: pressButtons('reviews:cycleForm.save'),
  },
  {
    name: 'cycle-form-criterion',
    path: 'review-cycles/new',
    steps: pressButtons('reviews:criteria.add'),
  },
  {
    name: 'cycle-delete',
    path: getCyclePath('draft'),
    steps: pressButtons(
      'common:actions.more',
      'reviews:cycleActions.delete.label',
    ),
  },
  {
    name: 'cycle-close',
    role: 'hr',
    path: getCyclePath('open'),
    steps: pressButtons(
      'common:actions.more',
      'reviews:cycleActions.close.label',
    ),
  },
  {
    name: 'cycle-no-matches',
    role: 'hr',
    path: getCyclePath('open'),
    async steps({page, t}) {
      await pressButton(page, t('common:actions.search'));
      await page.getByRole('searchbox').fill('Nobody');
      await page.getByText(t('common:states.noMatches')).waitFor();
    },
  },
];
