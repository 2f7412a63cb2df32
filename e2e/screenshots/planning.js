const {selectSegment} = require('../support/shotSteps');

const getRequestPath = demo => `leave/${demo.leaveRequests.jonasPending.id}`;

module.exports = [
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
    name: 'workload-weeks',
    role: 'manager',
    path: 'workload',
    steps: selectSegment('planning:workload.fourWeeks'),
  },
  {
    name: 'away-day',
    role: 'manager',
    path: 'away',
    steps: ({page, t}) =>
      page
        .getByRole('button', {
          name: t('planning:calendar.awayCount', {count: 1}),
        })
        .first()
        .click(),
  },
];
