// The other specs prepare their data through the API. This one starts from nothing and uses only screens.
// The phones' region is GB, so the new organization's currency is GBP.
const {createDates} = require('../dev/dates');
const {
  addHrToExpenseWorkflow,
  approveRequest,
} = require('./firstMonth/approvals');
const {claimExpense, reimburseMember} = require('./firstMonth/expenses');
const {requestLeave, setUpLeave} = require('./firstMonth/leave');
const {
  completeOnboardingStep,
  expectOnboardingRow,
  setUpOnboarding,
} = require('./firstMonth/onboarding');
const {hireMember, signUpAsOwner} = require('./firstMonth/people');
const {
  completeTask,
  expectProjectCost,
  planProject,
} = require('./firstMonth/projects');
const {expectReportTotal} = require('./firstMonth/reports');
const {
  openOwnResult,
  openReviewCycle,
  shareAndCloseCycle,
  writeReview,
} = require('./firstMonth/reviews');
const {submitLastWeek} = require('./firstMonth/time');
const {
  expect,
  expectAccessible,
  getButton,
  getJuneDate,
  getVisibleText,
  openMoreItem,
  openSegment,
  openTab,
  test,
} = require('./support');
const {PHONE_OPTIONS} = require('./support/browser');

test('an owner, HR, a manager and an employee get from sign-up to the reports of their first month', async ({
  openApp,
}) => {
  test.slow();
  const dates = createDates(PHONE_OPTIONS.timezoneId);
  const ownerPage = await openApp();
  const hrPage = await openApp();
  const managerPage = await openApp();
  const employeePage = await openApp();

  await test.step('the owner creates the organization and invites HR', async () => {
    await signUpAsOwner(ownerPage);
    await hireMember(ownerPage, hrPage, {
      displayName: 'Priya Nair',
      role: 'HR',
      team: 'People',
      managerName: 'Ana Silva',
    });
  });

  await test.step('HR invites a manager', async () => {
    await hireMember(hrPage, managerPage, {
      displayName: 'Tomás Keller',
      role: 'Manager',
      team: 'Web',
      managerName: 'Ana Silva',
    });
  });

  await test.step('HR sets up leave, the expense workflow and onboarding', async () => {
    await setUpLeave(hrPage, {
      annualDays: 25,
      holidayDate: getJuneDate(dates, 0, 2),
    });
    await addHrToExpenseWorkflow(hrPage);
    await setUpOnboarding(hrPage);
  });

  await test.step('an employee joins and starts their checklist', async () => {
    await hireMember(hrPage, employeePage, {
      displayName: 'Eli Stone',
      role: 'Employee',
      team: 'Web',
      managerName: 'Tomás Keller',
    });
    await completeOnboardingStep(employeePage, 'Read the handbook');

    await expectOnboardingRow(hrPage, /Eli Stone.*1 of 2 done/);
  });

  await test.step('the manager plans a project, and the employee completes one of its tasks', async () => {
    await planProject(managerPage, {
      name: 'Web shop',
      budget: '10000',
      hourlyRate: '80',
      tasks: [
        {
          title: 'Checkout flow',
          assigneeName: 'Eli Stone',
          dueDate: dates.getDate(3),
        },
        {title: 'Product search', assigneeName: 'Eli Stone'},
      ],
    });
    await completeTask(employeePage, 'Checkout flow');

    await expect(getButton(managerPage, /Web shop.*50%.*1 of 2/)).toBeVisible();
  });

  await test.step("the manager approves the employee's week", async () => {
    const entry = {projectName: 'Web shop', start: '09:00'};
    await submitLastWeek(employeePage, [
      {...entry, date: dates.getWeekday(-1, 0), end: '17:00'},
      {...entry, date: dates.getWeekday(-1, 1), end: '13:30'},
    ]);
    await approveRequest(managerPage, /Eli Stone.*Timesheet/);

    await expect(getVisibleText(employeePage, /^12:30 logged/)).toBeVisible();
    await expect(getVisibleText(employeePage, 'Week approved')).toBeVisible();
  });

  await test.step('a week of leave with a holiday in it costs four days', async () => {
    await requestLeave(employeePage, {
      startDate: getJuneDate(dates, 0, 0),
      endDate: getJuneDate(dates, 0, 4),
    });
    await approveRequest(managerPage, /Eli Stone.*Annual leave/);

    await openTab(employeePage, 'Requests');
    await expect(getButton(employeePage, /4 days.*Approved/)).toBeVisible();
    await expect(getButton(employeePage, /21 of 25 left/)).toBeVisible();
  });

  await test.step('a claim passes the manager and HR, and is reimbursed', async () => {
    await claimExpense(employeePage, {amount: '64.40', category: 'Meals'});
    await approveRequest(managerPage, /Eli Stone.*Expense.*£64\.40/);
    await approveRequest(hrPage, /Eli Stone.*Expense.*£64\.40/);
    await reimburseMember(hrPage, /Eli Stone.*£64\.40/);

    await openTab(employeePage, 'Requests');
    await openSegment(employeePage, 'Expenses');
    await expect(getButton(employeePage, /£64\.40.*Reimbursed/)).toBeVisible();
  });

  await test.step('the project costs 12.5 hours at £80 and the claim', async () => {
    await expectProjectCost(managerPage, 'Web shop', '£1,064.40');
  });

  await test.step('the employee reads both reviews once HR has shared the cycle', async () => {
    await openReviewCycle(hrPage, 'First month');
    await writeReview(employeePage, /^Your self-review/, {
      scores: {'Quality of work': 3, Collaboration: 4, Ownership: 2},
      comments: 'Still learning the codebase.',
    });
    await writeReview(managerPage, /^Eli Stone/, {
      scores: {'Quality of work': 4, Collaboration: 5, Ownership: 3},
      comments: 'A strong start.',
    });
    await shareAndCloseCycle(hrPage);

    await openOwnResult(employeePage, 'First month');
    await expect(getVisibleText(employeePage, 'A strong start.')).toBeVisible();
    await expect(
      employeePage.getByLabel(/^Average: Self 3(\.0)?, Manager 4(\.0)?$/),
    ).toBeVisible();
  });

  await test.step("the owner's reports add up the month", async () => {
    await openMoreItem(ownerPage, 'Reports');

    await expectReportTotal(ownerPage, 'Hours', 'Hours logged', '12.5');
    await expectReportTotal(ownerPage, 'Leave', 'Days of leave', '4');
    await expectReportTotal(ownerPage, 'Expenses', 'Approved in GBP', '£64.40');
    await expectReportTotal(ownerPage, 'Headcount', /^People on/, '4');
    await expectAccessible(ownerPage);
  });
});
