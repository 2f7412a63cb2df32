import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {
  buildReview,
  buildSelfReview,
} from '../../../dev/testing/reviewBuilders';
import {PerformanceScreen} from './PerformanceScreen';

test('an employee without reports has no team and no cycles', async () => {
  await renderScreen(PerformanceScreen, {role: 'employee'});

  expect(screen.getByRole('tab', {name: 'My results'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: /Team|Cycles/})).toBeNull();
});

test('HR without a cycle is asked to create one', async () => {
  await renderScreen(PerformanceScreen, {role: 'hr'});

  expect(await screen.findByText('No review cycles yet')).toBeOnTheScreen();
});

test('a team member without a manager review is not shown as submitted', async () => {
  await renderScreen(PerformanceScreen, {
    params: {segment: 'team'},
    handlers: {listReviews: buildPage([buildSelfReview(buildReview())])},
  });

  expect(screen.getByText('Self-review only')).toBeOnTheScreen();
});

test('both reviews of a cycle share one row of the results', async () => {
  const review = buildReview({
    scores: {Quality: 4, Teamwork: 5},
    status: 'shared',
  });

  await renderScreen(PerformanceScreen, {
    params: {segment: 'own'},
    handlers: {listReviews: buildPage([buildSelfReview(review), review])},
  });

  expect(screen.getByText('Self 3.5 · Manager 4.5')).toBeOnTheScreen();
});
