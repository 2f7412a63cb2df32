const path = require('node:path');

const {
  chooseOption,
  goOffline,
  goOnline,
  pressButton,
} = require('../support/app');
const {pressButtons, selectSegment} = require('../support/shotSteps');

const LIST_PATH = 'requests?segment=expenses';
const FORM_PATH = 'expenses/new';
const RECEIPT_PATH = path.join(__dirname, '../../dev/demo/receipts/lunch.jpg');

const getDetailPath = key => demo => `expenses/${demo.expenses[key].id}`;

async function fillForm({page, t, demo}) {
  await page.getByLabel(t('expenses:fields.amount')).fill('64,4');
  await chooseOption(
    page,
    t('expenses:fields.project'),
    demo.projects.webShop.name,
  );
  await pressButton(page, t('expenses:fields.category'));
  await page.getByTestId('option-picker').selectOption({index: 1});
  await pressButton(page, t('common:actions.done'));
  await page.getByTestId('sheet').waitFor({state: 'hidden'});
  await page.getByLabel(t('expenses:fields.description')).fill('Team lunch');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('expenses:receipt.sources.library'));
  await (await fileChooser).setFiles(RECEIPT_PATH);
  await page.getByText(t('expenses:receipt.view')).waitFor();
}

async function queueClaim({page, t, demo}) {
  await goOffline(page);
  await pressButton(page, t('requests:create.expenses'));
  await fillForm({page, t, demo});
  await pressButton(page, t('common:actions.submit'));
  await page.getByText(t('expenses:unsent.title')).waitFor();
}

function refuseCreation(route) {
  return route.request().method() === 'POST'
    ? route.fulfill({
        status: 422,
        json: {status: 422, code: 'project_archived'},
      })
    : route.fallback();
}

module.exports = [
  {name: 'list-queued', role: 'employee', path: LIST_PATH, steps: queueClaim},
  {
    name: 'list-refused',
    role: 'employee',
    path: LIST_PATH,
    async steps({page, t, demo}) {
      await queueClaim({page, t, demo});
      await page.route('**/api/v1/expenses', refuseCreation);
      await goOnline(page);
      await page.getByText(t('common:enums.queueStatus.refused')).waitFor();
    },
  },
  {
    name: 'form-foreign',
    role: 'employee',
    path: FORM_PATH,
    async steps({page, t, demo}) {
      await fillForm({page, t, demo});
      await chooseOption(page, t('expenses:fields.currency'), 'AUD');
    },
  },
  {
    name: 'form-invalid',
    role: 'employee',
    path: FORM_PATH,
    steps: pressButtons('common:actions.submit'),
  },
  {
    name: 'form-denied',
    role: 'employee',
    path: FORM_PATH,
    async steps({page, t}) {
      await page.evaluate(() =>
        window.crewlineFakes.imagePicker.setPermission('denied'),
      );
      await pressButton(page, t('expenses:receipt.sources.camera'));
    },
  },
  {name: 'detail-draft', role: 'employee', path: getDetailPath('draft')},
  {name: 'detail-rejected', role: 'employee', path: getDetailPath('rejected')},
  {name: 'detail-approved', role: 'hr', path: getDetailPath('foreign')},
  {
    name: 'project',
    role: 'manager',
    path: demo => `projects/${demo.projects.webShop.id}`,
    steps: selectSegment('projects:tabs.expenses'),
  },
  {
    name: 'reimbursements-confirm',
    role: 'hr',
    path: 'reimbursements',
    async steps({page, t}) {
      await pressButton(page, t('expenses:owed.selectAll'));
      await pressButton(page, t('expenses:reimburse.action'));
    },
  },
  {
    name: 'list-filtered',
    role: 'owner',
    path: LIST_PATH,
    async steps({page, t}) {
      await pressButton(page, t('expenses:list.allStatuses'));
      await page
        .getByRole('radio', {name: t('common:enums.expenseStatus.draft')})
        .click();
      await page.getByTestId('sheet').waitFor({state: 'hidden'});
    },
  },
  {
    name: 'form-resubmit',
    role: 'employee',
    path: getDetailPath('rejected'),
    steps: pressButtons('expenses:detail.editAndResubmit'),
  },
  {
    name: 'draft-saving',
    role: 'employee',
    path: getDetailPath('draft'),
    state: 'saving',
    steps: pressButtons('common:actions.submit'),
  },
  {
    name: 'draft-delete',
    role: 'employee',
    path: getDetailPath('draft'),
    steps: pressButtons('expenses:delete.action'),
  },
  {
    name: 'withdraw',
    role: 'employee',
    path: getDetailPath('submitted'),
    steps: pressButtons('expenses:withdraw.action'),
  },
  {
    name: 'receipt-remove',
    role: 'employee',
    path: getDetailPath('submitted'),
    steps: pressButtons('expenses:receipt.change', 'expenses:receipt.remove'),
  },
];
