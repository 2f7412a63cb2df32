import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  confirmPicker,
  NO_ANSWER,
  renderScreen,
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

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function waitForSheetToClose() {
  await waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));
}

async function fillForm(amount) {
  fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
  await pressButton(/^Category/);
  fireEvent.press(await screen.findByRole('radio', {name: 'Meals'}));
  await confirmPicker();
  await waitForSheetToClose();
}

async function addReceipt() {
  await pressButton('Take a photo');
  await screen.findByText('View receipt');
}

async function waitForBody(server, operation) {
  await waitFor(() => expect(server.getRequests(operation)).toHaveLength(1));
  return server.getRequests(operation)[0].body;
}

test.each(['14,50', '14.50'])('sends %s as 14.50', async amount => {
  const {server} = await renderForm();
  await fillForm(amount);
  expect(screen.getByText('€14.50')).toBeOnTheScreen();

  await pressButton('Submit');

  expect(await waitForBody(server, 'createExpense')).toMatchObject({
    amount: '14.50',
    currency: 'EUR',
    projectId: project.id,
    draft: false,
  });
  await screen.findByText('Claim submitted');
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
  await waitForBody(server, 'uploadReceipt');
  const {id} = server.getRequests('uploadReceipt')[0].params;
  expect(await waitForBody(server, 'createExpense')).toMatchObject({
    id,
    draft: true,
  });
});

test('leads to the settings and saves without a receipt when the camera is denied', async () => {
  const {server, fakes} = await renderForm();
  fakes.imagePicker.setPermission('denied');
  await fillForm('9');
  await pressButton('Take a photo');

  fireEvent.press(await screen.findByText('Open settings'));
  await pressButton('Submit');

  await screen.findByText('Claim submitted');
  expect(fakes.linking.openSettingsCount).toBe(1);
  expect(server.getRequests('uploadReceipt')).toEqual([]);
});

test('refuses a file that is no image', async () => {
  const {fakes} = await renderForm();
  fakes.imagePicker.setNextImage({isImage: false});

  await pressButton('Choose from library');

  expect(await screen.findByText(/isn't a photo/)).toBeOnTheScreen();
});

test("shows the server's refusal at its field and keeps what was typed", async () => {
  const code = 'expense_date_in_future';
  const problem = buildProblem(422, code, {errors: [{field: 'date', code}]});
  await renderForm({handlers: {createExpense: problem}});
  await fillForm('14,50');

  await pressButton('Submit');

  await screen.findByText("The date can't be in the future.");
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('14,50');
});

test('drops the converted amount when a claim changes to the own currency', async () => {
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
  fireEvent.press(await screen.findByRole('radio', {name: 'EUR'}));
  await waitForSheetToClose();

  await pressButton('Submit');

  await screen.findByText('Claim submitted');
  expect(await waitForBody(server, 'updateExpense')).toMatchObject({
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
    handlers: {listExpenses: buildPage([draft]), getExpense: NO_ANSWER},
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
    fireEvent.changeText(await screen.findByLabelText('Amount'), '20');
    await pressButton('Submit');
    await screen.findByRole('button', {name: '€20.00'});

    await setOffline(false);

    await waitForBody(server, 'uploadReceipt');
    expect(await waitForBody(server, 'createExpense')).toMatchObject({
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
