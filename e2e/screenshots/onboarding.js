const getChecklistPath = demo => `onboarding/checklist/${demo.people.noor.id}`;
const getTemplatePath = demo =>
  `onboarding/template/${demo.onboardingTemplate.id}`;
const pressButton =
  key =>
  ({page, t}) =>
    page.getByRole('button', {name: t(key), exact: true}).click();

module.exports = [
  {name: 'home-new-hire', role: 'noor', path: 'home'},
  {name: 'steps-new-hire', role: 'noor', path: 'onboarding'},
  {name: 'steps-manager', role: 'manager', path: 'onboarding'},
  {name: 'steps-empty', role: 'employee', path: 'onboarding'},
  {name: 'people', role: 'hr', path: 'onboarding'},
  {name: 'people-empty', path: 'onboarding', state: 'empty'},
  {name: 'people-loading', path: 'onboarding', state: 'loading'},
  {name: 'people-error', path: 'onboarding', state: 'error'},
  {
    name: 'assign',
    path: 'onboarding',
    steps: pressButton('onboarding:assign.title'),
  },
  {name: 'checklist', role: 'noor', path: getChecklistPath},
  {
    name: 'checklist-offline',
    role: 'hr',
    path: getChecklistPath,
    state: 'offline',
  },
  {name: 'checklist-not-allowed', role: 'employee', path: getChecklistPath},
  {name: 'templates', path: 'onboarding?segment=templates'},
  {
    name: 'templates-empty',
    path: 'onboarding?segment=templates',
    state: 'empty',
  },
  {name: 'template-form', path: getTemplatePath},
  {
    name: 'template-invalid',
    path: 'onboarding/template',
    steps: pressButton('common:actions.save'),
  },
  {
    name: 'template-step',
    path: getTemplatePath,
    steps: ({page}) => page.getByText('Pick a buddy').click(),
  },
];
