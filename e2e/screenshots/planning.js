const getRequestPath = demo => `leave/${demo.leaveRequests.jonasPending.id}`;

module.exports = [
  {name: 'away', role: 'manager', path: 'away'},
  {name: 'away-colleague', role: 'employee', path: 'away'},
  ...['empty', 'loading', 'error', 'offline'].map(state => ({
    name: `away-${state}`,
    path: 'away',
    state,
  })),
  {name: 'impact', role: 'manager', path: getRequestPath},
  {
    name: 'impact-reassign',
    role: 'manager',
    path: getRequestPath,
    steps: ({page, t}) =>
      page
        .getByText(t('planning:reassign.action'), {exact: true})
        .first()
        .click(),
  },
  {
    name: 'task-warning',
    role: 'manager',
    path: demo => `tasks/form?taskId=${demo.tasks.paymentTesting.id}`,
  },
  {name: 'workload', role: 'manager', path: 'workload'},
  {
    name: 'workload-weeks',
    role: 'manager',
    path: 'workload',
    steps: ({page, t}) =>
      page.getByRole('tab', {name: t('planning:workload.fourWeeks')}).click(),
  },
  ...['loading', 'error', 'offline'].map(state => ({
    name: `workload-${state}`,
    path: 'workload',
    state,
  })),
];
