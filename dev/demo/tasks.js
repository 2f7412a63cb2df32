// A row is [title, assignee, status, due date, estimate in hours, other fields]. A due date is an
// offset in working days, or [week offset, day index]. `key` names the task in `demo.tasks`.
// prettier-ignore
const TASKS = {
  webShop: [
    ['Product catalogue', 'aiko', 'done', -34, 24],
    ['Shop layout', 'chloe', 'done', -30, 16],
    ['Customer accounts', 'liam', 'done', -22, 20],
    ['Shopping cart', 'jonas', 'done', -16, 18],
    ['Stock sync', 'aiko', 'done', -12, 14],
    ['Product photos', 'chloe', 'done', -9, 10],
    ['Shipping rates', 'liam', 'done', -6, 8],
    ['Hosting and backups', 'tomas', 'done', -5, 6],
    ['Checkout flow', 'jonas', 'inProgress', 1, 24, {key: 'checkout', priority: 'high',
      description: 'Address, delivery and payment in three steps. Guests must be able to order without an account.'}],
    ['Product search', 'jonas', 'inProgress', -2, 12, {key: 'productSearch',
      description: 'Search by name and category, tolerant of accents and typos.'}],
    ['Order emails', 'aiko', 'review', 3, 6, {key: 'orderEmails'}],
    ['Payment testing', 'jonas', 'todo', [2, 1], 16, {key: 'paymentTesting', priority: 'high',
      description: 'Cards, refunds and failed payments, against the provider’s test account.'}],
    ['Returns page', 'liam', 'todo', 16, 10, {key: 'returnsPage'}],
    ['Cookie notice', 'noor', 'todo', 4, 4, {priority: 'low'}],
    ['Launch checklist', 'tomas', 'todo', 5, 3],
    ['Client demo', 'maya', 'todo', 2, 2, {key: 'clientDemo'}],
    ['Gift vouchers', null, 'todo', null, null, {key: 'giftVouchers', priority: 'low', isArchived: true}],
  ],
  payroll: [
    ['Choose a provider', 'priya', 'done', -60, 12],
    ['Sign the contract', 'maya', 'done', -50, 2],
    ['Clean up employee records', 'ines', 'done', -38, 20],
    ['Export salary history', 'jonas', 'done', -28, 8],
    ['Map benefits and allowances', 'ines', 'done', -20, 10],
    ['Tell the team', 'priya', 'done', -12, 2],
    ['Set up bank transfers', 'ines', 'done', -1, 4],
    ['Parallel payroll run', 'priya', 'inProgress', -4, 14, {key: 'parallelRun', priority: 'high'}],
  ],
  brand: [
    ['Interview five clients', 'hannah', 'done', -18, 10],
    ['Mood boards', 'mateo', 'done', -11, 12],
    ['Design review', 'maya', 'inProgress', 1, 4, {key: 'designReview'}],
    ['Logo concepts', 'chloe', 'review', 2, 20, {key: 'logoConcepts', priority: 'high'}],
    ['Typeface and colours', 'mateo', 'inProgress', 6, 14],
    ['Proposal template', 'elena', 'todo', 18, null],
  ],
  officeMove: [
    ['Shortlist offices', 'ines', 'done', -15, 8],
    ['Negotiate the lease', 'maya', 'inProgress', -1, 6, {priority: 'high'}],
    ['Get quotes from movers', 'ines', 'todo', null, 3],
    ['Floor plan', null, 'todo', null, null],
    ['Update contracts with the new address', 'priya', 'todo', 12, 4, {priority: 'low'}],
  ],
  mobileApp: [
    ['Timetable import', 'liam', 'done', -21, 16],
    ['Route map', 'aiko', 'done', -10, 22],
    ['Ticket screens', 'mateo', 'done', -7, 14],
    ['Ticket purchase', 'aiko', 'inProgress', 4, 40, {key: 'ticketPurchase', priority: 'high'}],
    ['Delay alerts', 'liam', 'inProgress', 7, 18],
    ['Offline timetable', 'jonas', 'todo', 5, 12, {key: 'offlineTimetable'}],
    ['Store listing', 'wei', 'todo', 12, 5],
    ['Pilot with the ferry crew', 'hannah', 'todo', 15, 8],
    ['Accessibility audit', 'tomas', 'inProgress', 3, 8],
  ],
  annualReport: [
    ['Collect the figures', 'ines', 'done', -40, 12],
    ['Write the people chapter', 'priya', 'done', -28, 8],
    ['Layout and print', 'elena', 'done', -14, 16],
  ],
};

// prettier-ignore
const COMMENTS = [
  ['checkout', 'tomas', 'Casa Verde wants pickup in store as a delivery option. Can it go in this round?'],
  ['checkout', 'jonas', 'Yes, it is one more shipping method. Address and delivery are done, payment is next.'],
  ['checkout', 'maya', 'Good. I would like to show it in the client demo.'],
  ['productSearch', 'jonas', 'Accents take longer than I thought: “pao” should find “pão”. One more day.'],
  ['orderEmails', 'aiko', 'Confirmation and shipping emails are ready for review, in Portuguese and English.'],
  ['logoConcepts', 'elena', 'The second concept works best at small sizes. Let us take that one further.'],
  ['parallelRun', 'priya', 'Two payslips differ by the meal allowance. I have asked the provider.'],
];

function getDueDate(dates, due) {
  if (due === null) {
    return null;
  }
  return Array.isArray(due) ? dates.getWeekday(...due) : dates.getWorkday(due);
}

async function createTask({people, dates}, project, row) {
  const [title, assigneeKey, status, due, estimateHours, otherFields] = row;
  const {key, isArchived, ...fields} = otherFields ?? {};
  const assignee = people[assigneeKey];
  let task = await project.owner.api.post('/tasks', {
    ...fields,
    projectId: project.id,
    title,
    assigneeId: assignee?.id,
    dueDate: getDueDate(dates, due),
    estimateHours,
  });
  if (status !== 'todo') {
    task = await assignee.api.post(`/tasks/${task.id}/status`, {status});
  }
  if (isArchived) {
    task = await project.owner.api.post(`/tasks/${task.id}/archive`);
  }
  return {...task, key};
}

/** Adds `tasks` (those with a key) and `taskList` (all of them) to `demo`. */
async function loadTasks(demo) {
  demo.taskList = await Promise.all(
    Object.entries(TASKS).flatMap(([projectKey, rows]) =>
      rows.map(row => createTask(demo, demo.projects[projectKey], row)),
    ),
  );
  demo.tasks = Object.fromEntries(
    demo.taskList.filter(({key}) => key).map(task => [task.key, task]),
  );
  for (const [taskKey, authorKey, body] of COMMENTS) {
    await demo.people[authorKey].api.post(
      `/tasks/${demo.tasks[taskKey].id}/comments`,
      {body},
    );
  }
}

module.exports = {load: loadTasks};
