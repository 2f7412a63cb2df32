const getDetailPath = key => demo => `tasks/${demo.tasks[key].id}`;

module.exports = [
  {name: 'list-error', path: 'tasks?dueTo=2030-01-01', state: 'error'},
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
    path: demo => `tasks/form?taskId=${demo.tasks.paymentTesting.id}`,
  },
];
