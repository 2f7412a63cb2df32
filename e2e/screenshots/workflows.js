const {pressButtons} = require('../support/shotSteps');

const FORM_PATH = 'workflows/approval/expense';

module.exports = [
  {
    name: 'steps-add',
    path: FORM_PATH,
    steps: pressButtons('workflows:steps.add'),
  },
  {
    name: 'steps-saving',
    path: FORM_PATH,
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
];
