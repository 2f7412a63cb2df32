const {pressButtons} = require('../support/shotSteps');

const getChecklistPath = demo => `onboarding/checklist/${demo.people.noor.id}`;
const getTemplatePath = demo =>
  `onboarding/template/${demo.onboardingTemplate.id}`;

module.exports = [
  {name: 'home-new-hire', role: 'noor', path: 'home'},
  {name: 'steps-new-hire', role: 'noor', path: 'onboarding'},
  {
    name: 'assign',
    path: 'onboarding',
    steps: pressButtons('onboarding:assign.title'),
  },
  {name: 'checklist', role: 'noor', path: getChecklistPath},
  {name: 'templates', path: 'onboarding?segment=templates'},
  {
    name: 'templates-empty',
    path: 'onboarding?segment=templates',
    state: 'empty',
  },
  {
    name: 'template-invalid',
    path: 'onboarding/template',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'template-step',
    path: getTemplatePath,
    steps: ({page}) => page.getByText('Pick a buddy').click(),
  },

  {
    name: 'template-saving',
    path: getTemplatePath,
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'template-delete',
    path: getTemplatePath,
    steps: pressButtons('onboarding:form.delete'),
  },
  {
    name: 'assign-invalid',
    path: 'onboarding',
    steps: pressButtons('onboarding:assign.title', 'onboarding:assign.submit'),
  },
  {
    name: 'checklist-remove',
    path: getChecklistPath,
    steps: pressButtons('common:actions.more', 'onboarding:checklist.remove'),
  },
];
