import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {
  buildOnboardingItem,
  buildOnboardingProgress,
} from '../../../dev/testing/onboardingBuilders';
import {OnboardingScreen} from './OnboardingScreen';

test("HR sees each person's progress and overdue steps", async () => {
  await renderScreen(OnboardingScreen, {
    role: 'hr',
    handlers: {listOnboardingProgress: buildPage([buildOnboardingProgress()])},
  });

  expect(
    screen.getByRole('button', {name: /Noor Haddad.*1 of 4 done.*2 overdue/}),
  ).toBeOnTheScreen();
});

test('HR without a template is asked to build one before assigning it', async () => {
  await renderScreen(OnboardingScreen, {
    role: 'hr',
    handlers: {listOnboardingTemplates: buildPage([])},
  });

  expect(screen.getByRole('button', {name: 'New template'})).toBeOnTheScreen();
});

test('an employee who follows a link to the templates gets their own steps', async () => {
  await renderScreen(OnboardingScreen, {
    role: 'employee',
    params: {segment: 'templates'},
  });

  expect(screen.getByText('No steps for you')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test("a step of someone else's checklist names the new hire", async () => {
  await renderScreen(OnboardingScreen, {
    role: 'manager',
    handlers: {listOnboardingItems: buildPage([buildOnboardingItem()])},
  });

  expect(screen.getByText(/^Due .* · Noor Haddad$/)).toBeOnTheScreen();
});
