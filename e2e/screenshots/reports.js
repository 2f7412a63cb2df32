module.exports = [
  ...['hours', 'leave', 'expenses', 'headcount'].map(report => ({
    name: report,
    path: `reports?report=${report}`,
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
