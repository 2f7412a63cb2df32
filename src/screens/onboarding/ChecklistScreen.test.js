import {screen} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  PENDING,
  pressButton,
  pressElement,
  renderScreen,
  waitForRequest,
} from '../../../dev/testing';
import {
  buildOnboardingItem,
  buildOnboardingProgress,
} from '../../../dev/testing/onboardingBuilders';
import {ChecklistScreen} from './ChecklistScreen';

const progress = buildOnboardingProgress();

function renderChecklist({item = buildOnboardingItem(), handlers, ...options}) {
  return renderScreen(ChecklistScreen, {
    params: {memberId: progress.member.id},
    handlers: {
      getOnboardingProgress: progress,
      listOnboardingItems: buildPage([item]),
      ...handlers,
    },
    ...options,
  });
}

test('a step shows as done before the server answers', async () => {
  await renderChecklist({handlers: {setOnboardingItemDone: PENDING}});

  await pressElement(screen.getByRole('checkbox'));

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a step is open again after a failed save', async () => {
  await renderChecklist({
    handlers: {setOnboardingItemDone: buildProblem(500, 'internal_error')},
  });

  await pressElement(screen.getByRole('checkbox'));

  await screen.findByTestId('toast');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a tap while offline gives the reason and sends nothing', async () => {
  const {server} = await renderChecklist({isOffline: true});

  await pressElement(screen.getByRole('checkbox'));

  expect(await screen.findByTestId('toast')).toHaveTextContent(/connection/);
  expect(server.getRequests('setOnboardingItemDone')).toEqual([]);
});

test("another owner's step is not a checkbox", async () => {
  await renderChecklist({
    item: buildOnboardingItem({ownerRole: 'hr', canComplete: false}),
  });

  expect(screen.getByText(/^Due .* · HR$/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('HR removes a checklist after a confirmation', async () => {
  const {server} = await renderChecklist({
    role: 'hr',
    handlers: {deleteOnboardingChecklist: null},
  });
  await pressButton(/^More/);
  await pressButton('Remove checklist');
  await screen.findByText('Remove the checklist for Noor Haddad?');

  await pressButton('Remove checklist');

  const {params} = await waitForRequest(server, 'deleteOnboardingChecklist');
  expect(params).toEqual({id: progress.member.id});
});
