const {goOffline, pressButton} = require('../support/app');
const {pressButtons, setDateTime} = require('../support/shotSteps');

const OVERVIEW_PATH = 'requests?segment=leave';

async function chooseDates(context, [startDate, endDate]) {
  await setDateTime(context, 'leave:form.startDate', startDate);
  await setDateTime(context, 'leave:form.endDate', endDate);
}

const getYear = demo => Number(demo.dates.today.slice(0, 4));
const getDetailPath = demo => `leave/${demo.leaveRequests.jonasPending.id}`;
const getHistoryPath = demo =>
  `leave-balances/${demo.leaveTypes.annual.id}?memberId=${demo.people.jonas.id}`;

module.exports = [
  {
    name: 'overview-queued',
    role: 'employee',
    path: OVERVIEW_PATH,
    async steps({page, t, demo}) {
      await goOffline(page);
      await pressButton(page, t('requests:create.leave'));
      await chooseDates({page, t}, [
        demo.dates.getWeekday(16, 0),
        demo.dates.getWeekday(16, 2),
      ]);
      await pressButton(page, t('leave:form.submit'));
      await page.getByText(t('leave:unsent.title')).waitFor();
    },
  },
  {
    name: 'form',
    role: 'employee',
    path: 'leave/new',
    steps: ({demo, ...context}) =>
      chooseDates(context, [
        `${getYear(demo)}-06-07`,
        `${getYear(demo)}-06-11`,
      ]),
  },
  {
    name: 'form-new-year',
    role: 'hr',
    path: 'leave/new',
    steps: ({demo, ...context}) =>
      chooseDates(context, [
        `${getYear(demo)}-12-27`,
        `${getYear(demo) + 1}-01-05`,
      ]),
  },
  {
    name: 'form-invalid',
    role: 'employee',
    path: 'leave/new',
    steps: pressButtons('leave:form.submit'),
  },
  {
    name: 'detail-cancel',
    role: 'employee',
    path: getDetailPath,
    steps: pressButtons('leave:cancel.action'),
  },
  {
    name: 'history-adjust',
    role: 'hr',
    path: getHistoryPath,
    steps: pressButtons('leave:adjust.action'),
  },
];
