import {screen} from '@testing-library/react-native';

import {
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {WorkflowFormScreen} from './WorkflowFormScreen';

function renderForm(steps, subjectType = 'expense') {
  return renderScreen(WorkflowFormScreen, {
    role: 'hr',
    params: {subjectType},
    handlers: {
      listWorkflows: buildPage([{subjectType: 'expense', steps}]),
      updateWorkflow: ({body}) => body,
    },
  });
}

const getButton = name => screen.getByRole('button', {name});

async function saveSteps(server) {
  await pressButton('Save');
  await screen.findByText('Workflow saved');
  return server.getRequests('updateWorkflow')[0].body.steps;
}

test('an added step goes last', async () => {
  const {server} = await renderForm(['directManager']);

  await pressButton('Add a step');
  await pressElement(await screen.findByRole('radio', {name: /^HR/}));

  expect(await saveSteps(server)).toEqual(['directManager', 'hr']);
});

test('steps are saved in their new order', async () => {
  const {server} = await renderForm(['directManager', 'hr']);

  await pressButton('Move HR up');

  expect(await saveSteps(server)).toEqual(['hr', 'directManager']);
});

test('the only step cannot be removed', async () => {
  await renderForm(['hr']);

  expect(getButton('Remove HR')).toBeDisabled();
});

test('no step can be added beyond the limit', async () => {
  await renderForm(Array(5).fill('hr'));

  expect(getButton('Add a step')).toBeDisabled();
});

test('a link to an unknown request type offers a way back', async () => {
  await renderForm(['hr'], 'invoice');

  expect(getButton('Go back')).toBeOnTheScreen();
});
