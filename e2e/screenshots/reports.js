module.exports = [
  ...['hours', 'leave', 'expenses', 'headcount'].map(report => ({
    name: report,
    path: `reports?report=${report}`,
  })),
  {name: 'employee', role: 'employee', path: 'reports'},
  ...['loading', 'error', 'offline', 'empty'].map(state => ({
    name: state,
    path: 'reports',
    state,
  })),
  {
    name: 'date-range',
    path: 'reports',
    steps: ({page, t}) =>
      page
        .getByRole('button', {name: t('common:dateRange.presets.last30Days')})
        .click(),
  },
];
