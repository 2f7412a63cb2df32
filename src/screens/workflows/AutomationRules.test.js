import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  buildProblem,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
} from '../../../dev/testing';
import {AutomationRuleFormScreen} from './AutomationRuleFormScreen';
import {WorkflowsScreen} from './WorkflowsScreen';

const SENTENCE = 'When a task is overdue, notify its assignee';
const ruleFields = {
  trigger: 'taskOverdue',
  action: 'notify',
  target: 'member',
  enabled: true,
};
const rule = {id: buildId(), targetName: null, ...ruleFields};

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

function renderWithRule(component, handlers) {
  return renderScreen(component, {
    role: 'hr',
    params: {ruleId: rule.id},
    handlers: {listAutomationRules: buildPage([rule]), ...handlers},
  });
}

async function chooseTrigger(name) {
  await pressButton(/^When/);
  await userEvent.press(await screen.findByRole('radio', {name}));
  await waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));
}

test("a rule's switch turns it off", async () => {
  const {server} = await renderWithRule(WorkflowsScreen, {
    listWorkflows: buildPage([]),
    updateAutomationRule: {...rule, enabled: false},
  });

  fireEvent(screen.getByLabelText(SENTENCE), 'valueChange', false);

  await screen.findByText('Rule switched off');
  expect(server.getRequests('updateAutomationRule')[0].body).toEqual({
    ...ruleFields,
    enabled: false,
  });
});

test('a trigger offers only its own outcomes', async () => {
  await renderWithRule(AutomationRuleFormScreen);
  await chooseTrigger(/a new hire joins/);

  await pressButton(/^Then/);

  expect(
    await screen.findByRole('radio', {name: 'assign a checklist'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /project owner/})).toBeNull();
});

test('changing the trigger clears an outcome that it does not support', async () => {
  await renderWithRule(AutomationRuleFormScreen);

  await chooseTrigger(/leave is approved/);

  expect(screen.getByText('Choose what happens')).toBeOnTheScreen();
});

test('an edit that duplicates a rule shows the reason', async () => {
  await renderWithRule(AutomationRuleFormScreen, {
    updateAutomationRule: buildProblem(409, 'duplicate_rule'),
  });

  await pressButton('Save');

  expect(
    await screen.findByText('Another rule already does this.'),
  ).toBeOnTheScreen();
});

test('deleting a rule names it and leaves the form', async () => {
  const {navigation, server} = await renderWithRule(AutomationRuleFormScreen, {
    deleteAutomationRule: null,
  });
  await pressButton('Delete rule');
  await screen.findByText(`This rule will no longer run: ${SENTENCE}.`);
  server.setHandlers({listAutomationRules: buildPage([])});

  await pressButton('Delete');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME),
  );
});
