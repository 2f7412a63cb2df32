import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {buildRule} from '../../../dev/testing/automationBuilders';
import {WorkflowsScreen} from './WorkflowsScreen';

const RULE_SENTENCE = 'When a task is overdue, notify its assignee';

function renderWorkflows(options) {
  return renderScreen(WorkflowsScreen, {
    role: 'hr',
    handlers: {
      listWorkflows: buildPage([
        {subjectType: 'expense', steps: ['directManager', 'hr']},
      ]),
      listAutomationRules: buildPage([buildRule()]),
      updateAutomationRule: ({body}) => buildRule(body),
    },
    ...options,
  });
}

test("a workflow's row lists its steps in order", async () => {
  await renderWorkflows();

  expect(screen.getByText('Direct manager, then HR')).toBeOnTheScreen();
});

test("a rule's switch turns it off", async () => {
  const {server} = await renderWorkflows();

  await act(async () =>
    fireEvent(screen.getByLabelText(RULE_SENTENCE), 'valueChange', false),
  );

  await screen.findByText('Rule switched off');
  expect(server.getRequests('updateAutomationRule')[0].body).toEqual({
    trigger: 'taskOverdue',
    action: 'notify',
    target: 'member',
    enabled: false,
  });
});

test('the rules say that a change needs a connection when offline', async () => {
  await renderWorkflows({isOffline: true});

  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
});
