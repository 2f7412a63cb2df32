const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const {decideAllSteps, decidePendingStep} = require('./decisions');

// `day` is an offset from today. `stage` is how far the claim has come, and defaults to submitted.
// prettier-ignore
const EXPENSES = {
  draft: {person: 'jonas', project: 'mobileApp', day: -1, category: 'travel', amount: '12.60', description: 'Ferry tickets for field testing', stage: 'draft'},
  submitted: {person: 'jonas', project: 'webShop', day: -2, category: 'meals', amount: '64.40', description: 'Lunch with Casa Verde', receipt: 'lunch'},
  foreign: {person: 'jonas', project: 'webShop', day: -5, category: 'software', amount: '49.00', currency: 'USD', convertedAmount: '45.12', description: 'Browser testing, one month', stage: 'approved'},
  rejected: {person: 'jonas', project: 'webShop', day: -8, category: 'equipment', amount: '189.00', description: 'Card reader', stage: 'rejected'},
  approved: {person: 'jonas', project: 'webShop', day: -16, category: 'travel', amount: '71.80', description: 'Train to Porto', receipt: 'train', stage: 'approved'},
  reimbursed: {person: 'jonas', project: 'mobileApp', day: -34, category: 'equipment', amount: '229.00', description: 'Android test phone', stage: 'reimbursed'},
  cables: {person: 'jonas', project: 'mobileApp', day: -19, category: 'equipment', amount: '24.90', description: 'Charging cables', stage: 'approved'},
  withHr: {person: 'aiko', project: 'mobileApp', day: -4, category: 'travel', amount: '71.80', description: 'Train to the ferry operator', receipt: 'train', stage: 'withHr'},
  iconSet: {person: 'aiko', project: 'mobileApp', day: -22, category: 'software', amount: '8800', currency: 'JPY', convertedAmount: '54.30', description: 'Transit icon set', stage: 'approved'},
  typeface: {person: 'chloe', project: 'brand', day: -12, category: 'software', amount: '480.00', description: 'Typeface licence', stage: 'approved'},
  proofs: {person: 'mateo', project: 'brand', day: -27, category: 'other', amount: '136.50', description: 'Print proofs', stage: 'reimbursed'},
  workshop: {person: 'hannah', project: 'portal', day: -2, category: 'meals', amount: '92.30', description: 'Client workshop catering', stage: 'approved'},
  kickoff: {person: 'tomas', project: 'mobileApp', day: -3, category: 'meals', amount: '64.40', description: 'Team lunch after the beta', receipt: 'lunch'},
  hosting: {person: 'tomas', project: 'webShop', day: -41, category: 'software', amount: '320.00', description: 'Staging servers', stage: 'reimbursed'},
  training: {person: 'priya', project: 'payroll', day: -9, category: 'other', amount: '150.00', description: 'Payroll provider training', stage: 'approved'},
  survey: {person: 'maya', project: 'officeMove', day: -14, category: 'other', amount: '650.00', description: 'Building survey', stage: 'approved'},
  taxi: {person: 'maya', project: 'brand', day: -6, category: 'travel', amount: '18.40', description: 'Taxi to the print shop'},
};

function readReceipt(name) {
  return {
    name: 'receipt.jpg',
    type: 'image/jpeg',
    content: fs.readFileSync(path.join(__dirname, 'receipts', `${name}.jpg`)),
  };
}

async function advanceExpense(people, expenseId, stage) {
  const expensePath = `/expenses/${expenseId}`;
  if (stage === 'rejected') {
    const comment = 'Please attach the receipt and name the model.';
    await decidePendingStep(people, expensePath, {decision: 'reject', comment});
  }
  if (stage === 'withHr') {
    await decidePendingStep(people, expensePath, {decision: 'approve'});
  }
  if (stage === 'approved' || stage === 'reimbursed') {
    await decideAllSteps(people, expensePath, {decision: 'approve'});
  }
  if (stage === 'reimbursed') {
    await people.priya.api.post('/reimbursements', {expenseIds: [expenseId]});
  }
}

async function createExpense(
  {people, projects, dates},
  {person, project, day, stage, receipt, ...fields},
) {
  const {api} = people[person];
  const expense = await api.post('/expenses', {
    id: randomUUID(),
    projectId: projects[project].id,
    currency: 'EUR',
    date: dates.getDate(day),
    draft: stage === 'draft',
    ...fields,
  });
  if (receipt) {
    const receiptPath = `/expenses/${expense.id}/receipt`;
    await api.upload('PUT', receiptPath, readReceipt(receipt));
  }
  await advanceExpense(people, expense.id, stage);
  return expense;
}

/** Adds `expenses` by key to `demo`. */
async function loadExpenses(demo) {
  const entries = await Promise.all(
    Object.entries(EXPENSES).map(async ([key, expense]) => [
      key,
      await createExpense(demo, expense),
    ]),
  );
  demo.expenses = Object.fromEntries(entries);
}

module.exports = {load: loadExpenses};
