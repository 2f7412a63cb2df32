const FORM_PATH = 'workflows/approval/expense';

module.exports = [
  {name: 'list', role: 'hr', path: 'workflows'},
  {name: 'list-loading', path: 'workflows', state: 'loading'},
  {name: 'list-error', path: 'workflows', state: 'error'},
  {name: 'steps', role: 'hr', path: FORM_PATH},
  {name: 'steps-offline', path: FORM_PATH, state: 'offline'},
  {
    name: 'steps-add',
    path: FORM_PATH,
    steps: ({page, t}) =>
      page.getByRole('button', {name: t('workflows:steps.add')}).click(),
  },
];
