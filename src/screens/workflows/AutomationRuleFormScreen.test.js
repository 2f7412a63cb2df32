import {screen, waitFor} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  pressButton,
  pressElement,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
  waitForSheetsToClose,
} from '../../../dev/testing';
import {buildRule} from '../../../dev/testing/automationBuilders';
import {AutomationRuleFormScreen} from './AutomationRuleFormScreen';

const rule = buildRule();

function renderForm(handlers) {
  return renderScreen(AutomationRuleFormScreen, {
    role: 'hr',
    params: {ruleId: rule.id},
    handlers: {listAutomationRules: buildPage([rule]), ...handlers},
  });
}

async function chooseTrigger(name) {
  await pressButton(/^When/);
  await pressElement(await screen.findByRole('radio', {name}));
  await waitForSheetsToClose();
}

test('a trigger offers only its own outcomes', async () => {
  await renderForm();
  await chooseTrigger(/a new hire joins/);

  await pressButton(/^Then/);

  expect(
    await screen.findByRole('radio', {name: 'assign a checklist'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /project owner/})).toBeNull();
});

test('changing the trigger clears an outcome that it does not support', async () => {
  await renderForm();

  await chooseTrigger(/leave is approved/);

  expect(screen.getByText('Choose what happens')).toBeOnTheScreen();
});

test('an edit that duplicates a rule shows the reason', async () => {
  await renderForm({
    updateAutomationRule: buildProblem(409, 'duplicate_rule'),
  });

  await pressButton('Save');

  expect(
    await screen.findByText('Another rule already does this.'),
  ).toBeOnTheScreen();
});

test('a link to a deleted rule says that it is gone', async () => {
  await renderForm({listAutomationRules: buildPage([])});

  expect(
    await screen.findByText('This is no longer available'),
  ).toBeOnTheScreen();
});

test('the deletion question names the rule', async () => {
  await renderForm();

  await pressButton('Delete rule');

  expect(
    screen.getByText(
      /no longer run: When a task is overdue, notify its assignee/,
    ),
  ).toBeOnTheScreen();
});

test('deleting a rule leaves the form', async () => {
  const {navigation, server} = await renderForm({deleteAutomationRule: null});
  await pressButton('Delete rule');
  server.setHandlers({listAutomationRules: buildPage([])});

  await pressButton('Delete');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME),
  );
});
