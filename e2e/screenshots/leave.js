const {goOffline, pressButton} = require('../support/app');
const {pressButtons, setDateTime} = require('../support/shotSteps');

const OVERVIEW_PATH = 'requests?segment=leave';

async function chooseDates(context, [startDate, endDate]) {
  await setDateTime(context, 'leave:form.startDate', startDate);
  await setDateTime(context, 'leave:form.endDate', endDate);
}

async function queueRequest({page, t, demo}) {
  await goOffline(page);
  await pressButton(page, t('requests:create.leave'));
  await chooseDates({page, t}, [
    demo.dates.getWeekday(16, 0),
    demo.dates.getWeekday(16, 2),
  ]);
  await pressButton(page, t('leave:form.submit'));
  await page.getByText(t('leave:unsent.title')).waitFor();
}

const getYear = demo => Number(demo.dates.today.slice(0, 4));
const getDetailPath = demo => `leave/${demo.leaveRequests.jonasPending.id}`;
const getHistoryPath = demo =>
  `leave-balances/${demo.leaveTypes.annual.id}?memberId=${demo.people.jonas.id}`;
const getTypePath = demo =>
  `leave-settings/type?leaveTypeId=${demo.leaveTypes.annual.id}`;

module.exports = [
  {
    name: 'overview-queued',
    role: 'employee',
    path: OVERVIEW_PATH,
    steps: queueRequest,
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
  {
    name: 'overview-discard',
    role: 'employee',
    path: OVERVIEW_PATH,
    async steps(context) {
      await queueRequest(context);
      await pressButtons(
        'common:enums.queueStatus.queued',
        'common:actions.discard',
      )(context);
    },
  },
  {
    name: 'form-overdrawn',
    role: 'employee',
    path: 'leave/new',
    async steps({demo, ...context}) {
      await chooseDates(context, [
        `${getYear(demo)}-07-01`,
        `${getYear(demo)}-08-31`,
      ]);
      await context.page
        .getByText(context.t('leave:preview.overdrawn'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'history-invalid',
    role: 'hr',
    path: getHistoryPath,
    steps: pressButtons('leave:adjust.action', 'common:actions.save'),
  },
  {
    name: 'type-invalid',
    role: 'hr',
    path: 'leave-settings/type',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'type-saving',
    role: 'hr',
    path: getTypePath,
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
  {
    name: 'type-save-error',
    role: 'hr',
    path: getTypePath,
    state: 'saveError',
    steps: pressButtons('common:actions.save'),
  },
];
