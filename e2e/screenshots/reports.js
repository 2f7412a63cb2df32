const {pressButtons} = require('../support/shotSteps');

module.exports = [
  ...['hours', 'leave', 'expenses', 'headcount'].map(report => ({
    name: report,
    path: `reports?report=${report}`,
  })),
  {
    name: 'date-range',
    path: 'reports',
    steps: pressButtons('common:dateRange.presets.last30Days'),
  },
];
