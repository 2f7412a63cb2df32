const {fillField} = require('../support/app');
const {pressButtons, searchForNothing} = require('../support/shotSteps');

const getDetailPath = key => demo => `tasks/${demo.tasks[key].id}`;
const getEditPath = demo => `tasks/form?taskId=${demo.tasks.paymentTesting.id}`;

/** Returns a step that types a comment and then presses the button of `key`. */
function writeCommentThenPress(key) {
  return async ({page, t}) => {
    await fillField(
      page,
      t('tasks:comments.label'),
      'Payment is ready for review.',
    );
    await pressButtons(key)({page, t});
  };
}

module.exports = [
  {
    name: 'list-status',
    role: 'employee',
    path: 'tasks',
    steps: ({page, t, demo}) => {
      const {title, status} = demo.tasks.checkout;
      // The `long` variants append to the title.
      const pattern = t('tasks:changeStatus', {
        title: `${title}.*`,
        status: t(`common:enums.taskStatus.${status}`),
      });
      return page.getByRole('button', {name: new RegExp(pattern)}).click();
    },
  },
  {name: 'detail-away', role: 'manager', path: getDetailPath('paymentTesting')},
  {
    name: 'detail-read-only',
    role: 'employee',
    path: getDetailPath('orderEmails'),
  },
  {name: 'detail-archived', path: getDetailPath('giftVouchers')},
  {
    name: 'form',
    path: demo => `tasks/form?projectId=${demo.projects.webShop.id}`,
  },
  {
    name: 'form-edit',
    role: 'manager',
    path: getEditPath,
  },
  {
    name: 'form-invalid',
    path: 'tasks/form',
    steps: pressButtons('tasks:form.create'),
  },
  {
    name: 'form-saving',
    path: getEditPath,
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
  {name: 'list-no-matches', path: 'tasks', steps: searchForNothing},
  {
    name: 'list-narrowed',
    role: 'employee',
    path: demo =>
      `tasks?projectId=${demo.projects.webShop.id}&dueFrom=${demo.dates.getWeekday(0, 0)}&dueTo=${demo.dates.getWeekday(2, 6)}`,
  },
  {
    name: 'detail-archive',
    path: getDetailPath('checkout'),
    steps: pressButtons('common:actions.more', 'tasks:archive.action'),
  },
  {
    name: 'detail-comment-error',
    path: getDetailPath('checkout'),
    state: 'saveError',
    async steps({page, t}) {
      await writeCommentThenPress('common:actions.send')({page, t});
      await page
        .getByText(t('tasks:comments.title'), {exact: true})
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'detail-discard',
    path: getDetailPath('checkout'),
    steps: writeCommentThenPress('common:actions.back'),
  },
];
