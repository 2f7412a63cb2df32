const {goOffline} = require('../support/app');

const OVERVIEW_PATH = 'requests?segment=leave';

const clickButton = (page, name) =>
  page.getByRole('button', {name}).first().click();

async function chooseDates({page, t}, dates) {
  for (const [index, field] of ['startDate', 'endDate'].entries()) {
    await clickButton(page, t(`leave:form.${field}`));
    await page.getByTestId('date-time-picker').fill(dates[index]);
    await clickButton(page, t('common:actions.done'));
    await page.getByTestId('sheet').waitFor({state: 'hidden'});
  }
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
      await clickButton(page, t('requests:create.leave'));
      await chooseDates({page, t}, [
        demo.dates.getWeekday(16, 0),
        demo.dates.getWeekday(16, 2),
      ]);
      await clickButton(page, t('leave:form.submit'));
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
    steps: ({page, t}) => clickButton(page, t('leave:form.submit')),
  },
  {
    name: 'detail-cancel',
    role: 'employee',
    path: getDetailPath,
    steps: ({page, t}) => clickButton(page, t('leave:cancel.action')),
  },
  {
    name: 'history-adjust',
    role: 'hr',
    path: getHistoryPath,
    steps: ({page, t}) => clickButton(page, t('leave:adjust.action')),
  },
];
