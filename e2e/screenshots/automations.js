const {pressButtons} = require('../support/shotSteps');

const getRulePath = demo => `workflows/rule/${demo.checklistRule.id}`;

module.exports = [
  {
    name: 'rule-outcomes',
    path: 'workflows/rule',
    steps: ({page, t}) =>
      page.getByText(t('automations:chooseOutcome')).click(),
  },
  {
    name: 'rule-delete',
    path: getRulePath,
    steps: pressButtons('automations:delete'),
  },
  {
    name: 'rule-invalid',
    path: 'workflows/rule',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'rule-saving',
    path: getRulePath,
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
];
