import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  buildProblem,
  confirmPicker,
  fillField,
  flushUpdates,
  NO_RESPONSE,
  PENDING,
  pressButton,
  pressElement,
  renderScreen,
  waitForRequest,
  waitForSheetsToClose,
} from '../../../dev/testing';
import {buildExpense} from '../../../dev/testing/expenseBuilders';
import {buildProject} from '../../../dev/testing/projectBuilders';
import {ExpenseFormScreen} from './ExpenseFormScreen';
import {ExpenseList} from './ExpenseList';

const project = buildProject({name: 'Web shop'});
const handlers = {
  listProjects: buildPage([project]),
  createExpense: ({body}) => buildExpense(body),
  updateExpense: ({params, body}) => buildExpense({...body, id: params.id}),
  uploadReceipt: ({params}) => buildExpense({id: params.id}),
  deleteReceipt: ({params}) => buildExpense({id: params.id}),
};

function renderForm(options) {
  return renderScreen(ExpenseFormScreen, {
    ...options,
    handlers: {...handlers, ...options?.handlers},
  });
}

async function fillForm(amount) {
  await fillField('Amount', amount);
  await pressButton(/^Category/);
  await pressElement(await screen.findByRole('radio', {name: 'Meals'}));
  await confirmPicker();
  await waitForSheetsToClose();
}

async function addReceipt() {
  await pressButton('Take a photo');
  await screen.findByText('View receipt');
}

test.each(['14,50', '14.50'])('sends %s as 14.50', async amount => {
  const {server} = await renderForm();
  await fillForm(amount);

  await pressButton('Submit');

  const {body} = await waitForRequest(server, 'createExpense');
  expect(body).toMatchObject({
    amount: '14.50',
    currency: 'EUR',
    projectId: project.id,
    draft: false,
  });
});

test('shows the typed amount formatted', async () => {
  await renderForm();

  await fillField('Amount', '14,5');

  expect(screen.getByText('€14.50')).toBeOnTheScreen();
});

test.each(['0', '100000.01'])('does not send an amount of %s', async amount => {
  const {server} = await renderForm();
  await fillForm(amount);

  await pressButton('Submit');

  await screen.findByRole('alert');
  expect(server.getRequests('createExpense')).toEqual([]);
});

test('uploads the receipt of a draft under the id of the claim', async () => {
  const {server} = await renderForm();
  await fillForm('9');
  await addReceipt();

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  const {params} = await waitForRequest(server, 'uploadReceipt');
  const {body} = await waitForRequest(server, 'createExpense');
  expect(body).toMatchObject({
    id: params.id,
    draft: true,
  });
});

test('sends nothing on the return key of the description', async () => {
  const {server} = await renderForm();
  await fillForm('9');

  await act(async () =>
    fireEvent(screen.getByLabelText('Description (optional)'), 'submitEditing'),
  );

  expect(server.getRequests('createExpense')).toEqual([]);
});

test('marks only the pressed button as busy', async () => {
  await renderForm({handlers: {createExpense: PENDING}});
  await fillForm('9');

  // pressButton would wait for the save to end.
  fireEvent.press(screen.getByRole('button', {name: 'Save draft'}));
  await flushUpdates();

  expect(screen.getByRole('button', {busy: true})).toHaveTextContent(
    'Save draft',
  );
});

test('preselects a project that is beyond the first page of the list', async () => {
  const projectId = buildId();
  const {server} = await renderForm({
    params: {projectId},
    handlers: {
      listProjects: buildPage([project, buildProject()], 'next-page'),
      getProject: PENDING,
    },
  });
  await fillForm('9');

  await pressButton('Submit');

  const {body} = await waitForRequest(server, 'createExpense');
  expect(body.projectId).toBe(projectId);
});

test('requires a project when the link names an unknown one', async () => {
  await renderForm({
    params: {projectId: buildId()},
    handlers: {
      listProjects: buildPage([project, buildProject()]),
      getProject: buildProblem(404, 'not_found'),
    },
  });
  await fillForm('9');

  await pressButton('Submit');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

describe.each(['Take a photo', 'Choose from library'])(
  'when "%s" is denied',
  buttonName => {
    async function renderWithDeniedAccess() {
      const app = await renderForm();
      app.fakes.imagePicker.setPermission('denied');
      await pressButton(buttonName);
      return app;
    }

    test("leads to the phone's settings", async () => {
      const {fakes} = await renderWithDeniedAccess();

      await pressButton('Open settings');

      expect(fakes.linking.openSettingsCount).toBe(1);
    });

    test('saves the claim without a receipt', async () => {
      const {server} = await renderWithDeniedAccess();
      await fillForm('9');

      await pressButton('Submit');

      await screen.findByText('Claim submitted');
      expect(server.getRequests('uploadReceipt')).toEqual([]);
    });
  },
);

test('refuses a file that is not an image', async () => {
  const {fakes} = await renderForm();
  fakes.imagePicker.setNextImage({isImage: false});

  await pressButton('Choose from library');

  expect(await screen.findByText(/is not a photo/)).toBeOnTheScreen();
});

test("shows the server's refusal at its field and keeps what was typed", async () => {
  const code = 'expense_date_in_future';
  const problem = buildProblem(422, code, {errors: [{field: 'date', code}]});
  await renderForm({handlers: {createExpense: problem}});
  await fillForm('14,50');

  await pressButton('Submit');

  await screen.findByText('The date cannot be in the future.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('14,50');
});

test('drops the converted amount when a claim changes to the default currency', async () => {
  const expense = buildExpense({
    status: 'draft',
    currency: 'USD',
    convertedAmount: '13.10',
  });
  const {server} = await renderForm({
    params: {expenseId: expense.id},
    handlers: {getExpense: expense},
  });
  await pressButton(/^Currency/);
  await pressElement(await screen.findByRole('radio', {name: 'EUR'}));
  await waitForSheetsToClose();

  await pressButton('Submit');

  await screen.findByText('Claim submitted');
  const {body} = await waitForRequest(server, 'updateExpense');
  expect(body).toMatchObject({
    currency: 'EUR',
    convertedAmount: null,
    editId: expect.any(String),
  });
});

test('edits a draft offline whose detail was never opened', async () => {
  const draft = buildExpense({status: 'draft', description: 'Taxi'});
  await renderForm({
    params: {expenseId: draft.id},
    isOffline: true,
    handlers: {listExpenses: buildPage([draft]), getExpense: NO_RESPONSE},
  });

  const actual = await screen.findByLabelText('Description (optional)');

  expect(actual).toHaveDisplayValue('Taxi');
});

describe('a claim made offline', () => {
  async function queueClaim(overrides) {
    const app = await renderScreen(ExpenseList, {
      isOffline: true,
      screens: {ExpenseForm: ExpenseFormScreen},
      handlers: {...handlers, ...overrides},
    });
    await pressButton('Claim an expense');
    await fillForm('14.50');
    await addReceipt();
    await pressButton('Submit');
    await screen.findByText('Queued');
    return app;
  }

  test('is sent once, with its receipt, after an edit', async () => {
    const {server, setOffline} = await queueClaim();
    await pressButton(/Queued/);
    await pressButton('Edit');
    await fillField('Amount', '20');
    await pressButton('Submit');
    await screen.findByRole('button', {name: '€20.00'});

    await setOffline(false);

    await waitForRequest(server, 'uploadReceipt');
    const {body} = await waitForRequest(server, 'createExpense');
    expect(body).toMatchObject({
      amount: '20',
    });
  });

  test('shows why it was refused until it is discarded', async () => {
    const {setOffline} = await queueClaim({
      createExpense: buildProblem(422, 'project_archived'),
    });
    await setOffline(false);

    await pressButton(/The project is archived/);
    await pressButton('Discard');
    await screen.findByText('Discard this claim?');
    await pressButton('Discard');

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  });
});
