import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  buildProblem,
  flushUpdates,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
} from '../../../dev/testing';
import {buildOnboardingTemplate} from '../../../dev/testing/onboardingBuilders';
import {TemplateFormScreen} from './TemplateFormScreen';

const template = buildOnboardingTemplate();
const [laptopStep, handbookStep] = template.steps;

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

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

async function saveSteps(server) {
  const requestCount = server.getRequests('updateOnboardingTemplate').length;
  await pressButton('Save');
  await waitFor(() =>
    expect(server.getRequests('updateOnboardingTemplate')).toHaveLength(
      requestCount + 1,
    ),
  );
  await flushUpdates();
  return server.getRequests('updateOnboardingTemplate')[requestCount].body
    .steps;
}

test('a template needs a step', async () => {
  await renderScreen(TemplateFormScreen, {role: 'hr'});

  await pressButton('Save');

  expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
});

test('moved steps are saved in their new order', async () => {
  const {server} = await renderEditForm();

  await pressButton(/Order a laptop down|down.*Order a laptop/);

  expect(await saveSteps(server)).toEqual([handbookStep, laptopStep]);
});

test('days before the hire date are saved as a negative offset', async () => {
  const {server} = await renderEditForm();
  await userEvent.press(screen.getByText('Order a laptop'));

  fireEvent.changeText(await screen.findByLabelText('Number of days'), '9');
  await pressButton('Apply');
  await waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));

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
  fireEvent.changeText(screen.getByLabelText('Name'), 'Other');

  await pressButton('Delete template');
  await pressButton('Delete');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME),
  );
});
