const {pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

module.exports = [
  ...['leave', 'expenses', 'headcount'].map(report => ({
    name: report,
    path: `reports?report=${report}`,
  })),
  {
    name: 'date-range',
    path: 'reports',
    steps: pressButtons('common:dateRange.presets.last30Days'),
  },
  {
    name: 'by-person',
    path: 'reports',
    steps: pressButtons('reports:hours.by.member'),
  },
  {
    name: 'no-matches',
    path: 'reports',
    async steps({page, t, demo}) {
      await pressButton(page, t('projects:filters.allProjects'));
      await page.getByRole('radio', {name: demo.projects.oldSite.name}).click();
    },
  },
];
