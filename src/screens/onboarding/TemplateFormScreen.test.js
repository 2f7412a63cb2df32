import {act, screen, waitFor} from '@testing-library/react-native';

import {
  buildProblem,
  fillField,
  pressButton,
  pressElement,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
  TIMEOUT,
  waitForSheetsToClose,
} from '../../../dev/testing';
import {buildOnboardingTemplate} from '../../../dev/testing/onboardingBuilders';
import {TemplateFormScreen} from './TemplateFormScreen';

const template = buildOnboardingTemplate();
const [laptopStep, handbookStep] = template.steps;

function renderEditForm(handlers) {
  return renderScreen(TemplateFormScreen, {
    role: 'hr',
    params: {templateId: template.id},
    handlers: {
      getOnboardingTemplate: template,
      updateOnboardingTemplate: template,
      ...handlers,
    },
  });
}

async function addStep(title) {
  await pressButton('Add a step');
  await fillField('What to do', title);
  await pressButton('Apply');
  await waitForSheetsToClose();
}

async function saveSteps(server) {
  await pressButton('Save');
  return server.getRequests('updateOnboardingTemplate').at(-1).body.steps;
}

test('a template needs a step', async () => {
  await renderScreen(TemplateFormScreen, {role: 'hr'});

  await pressButton('Save');

  expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
});

test('a retry after a timeout repeats the id', async () => {
  const {server} = await renderScreen(TemplateFormScreen, {
    role: 'hr',
    handlers: {createOnboardingTemplate: TIMEOUT},
  });
  await fillField('Name', 'Spring');
  await addStep('Meet the team');
  await pressButton('Save');
  // The timeout disables the button until the server answers a probe.
  await screen.findByRole('button', {name: 'Save', disabled: false});

  await pressButton('Save');

  const [first, retry] = server.getRequests('createOnboardingTemplate');
  expect(first.body.id).toEqual(expect.any(String));
  expect(retry.body.id).toBe(first.body.id);
});

test('moved steps are saved in their new order', async () => {
  const {server} = await renderEditForm();

  await pressButton('Move Order a laptop down');

  expect(await saveSteps(server)).toEqual([handbookStep, laptopStep]);
});

test('a new step is saved after the others', async () => {
  const {server} = await renderEditForm();

  await addStep('Meet the team');

  const newStep = {
    title: 'Meet the team',
    ownerRole: 'employee',
    dueOffsetDays: 0,
  };
  expect(await saveSteps(server)).toEqual([...template.steps, newStep]);
});

test('days before the hire date are saved as a negative offset', async () => {
  const {server} = await renderEditForm();
  await pressElement(screen.getByText('Order a laptop'));

  await fillField('Number of days', '9');
  await pressButton('Apply');
  await waitForSheetsToClose();

  expect(await saveSteps(server)).toEqual([
    {...laptopStep, dueOffsetDays: -9},
    handbookStep,
  ]);
});

test('after a stale edit, the form keeps exactly the edited steps', async () => {
  const {server} = await renderEditForm({
    updateOnboardingTemplate: buildProblem(409, 'stale_record'),
  });
  await pressButton(/^Remove Order a laptop/);
  const newerSteps = [
    {...laptopStep, title: 'Order a desk'},
    handbookStep,
    laptopStep,
  ];
  server.setHandlers({
    getOnboardingTemplate: {
      ...template,
      steps: newerSteps,
      updatedAt: '2027-03-10T10:00:00Z',
    },
  });
  await act(() =>
    server.emitEvent({subjectType: 'onboarding', subjectId: template.id}),
  );
  await waitFor(() =>
    expect(server.getRequests('getOnboardingTemplate').length).toBeGreaterThan(
      1,
    ),
  );

  await saveSteps(server);

  expect(await saveSteps(server)).toEqual([handbookStep]);
});

test('deleting an edited template leaves the screen without a discard question', async () => {
  const {navigation} = await renderEditForm({deleteOnboardingTemplate: null});
  await fillField('Name', 'Other');

  await pressButton('Delete template');
  await pressButton('Delete');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME),
  );
});
