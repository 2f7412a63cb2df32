const FORM_PATH = 'workflows/approval/expense';

module.exports = [
  {
    name: 'steps-add',
    path: FORM_PATH,
    steps: ({page, t}) =>
      page.getByRole('button', {name: t('workflows:steps.add')}).click(),
  },
];
