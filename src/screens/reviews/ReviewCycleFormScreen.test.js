import {screen} from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderScreen,
  TIMEOUT,
} from '../../../dev/testing';
import {buildReviewCycle} from '../../../dev/testing/reviewBuilders';
import {ReviewCycleFormScreen} from './ReviewCycleFormScreen';

function renderForm(cycle = buildReviewCycle({status: 'draft'})) {
  return renderScreen(ReviewCycleFormScreen, {
    role: 'hr',
    params: {cycleId: cycle.id},
    handlers: {getReviewCycle: cycle, updateReviewCycle: cycle},
  });
}

test('a retry after a timeout repeats the id', async () => {
  const {server} = await renderScreen(ReviewCycleFormScreen, {
    role: 'hr',
    handlers: {createReviewCycle: TIMEOUT},
  });
  await fillField('Name', 'Spring');
  await pressButton('Save draft');
  // The timeout disables the button until the server answers a probe.
  await screen.findByRole('button', {name: 'Save draft', disabled: false});

  await pressButton('Save draft');

  const [first, retry] = server.getRequests('createReviewCycle');
  expect(first.body.id).toEqual(expect.any(String));
  expect(retry.body.id).toBe(first.body.id);
});

test('criteria are saved in their new order', async () => {
  const {server} = await renderForm();
  await pressButton('Move Teamwork up');

  await pressButton('Save draft');

  expect(server.getRequests('updateReviewCycle')[0].body.criteria).toEqual([
    'Teamwork',
    'Quality',
  ]);
});

test('a criterion cannot be added twice', async () => {
  await renderForm();
  await pressButton('Add criterion');
  await fillField('What is scored', 'quality ');

  await pressButton('Done');

  expect(
    await screen.findByText('This criterion is already on the list.'),
  ).toBeOnTheScreen();
});

test('a cycle needs a criterion', async () => {
  await renderForm(buildReviewCycle({status: 'draft', criteria: ['Quality']}));
  await pressButton('Remove Quality');

  await pressButton('Save draft');

  expect(
    await screen.findByText('Add at least one criterion.'),
  ).toBeOnTheScreen();
});
