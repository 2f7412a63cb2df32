import {act, render, screen} from '@testing-library/react-native';

import {App} from './App';
import {i18n} from './i18n';
import {
  buildProblem,
  fillField,
  flushUpdates,
  pressButton,
  pressSheetButton,
  startTestRuntime,
} from '../dev/testing';

// The real provider renders nothing until a native view reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => act(() => i18n.changeLanguage('en')));
afterEach(() => jest.restoreAllMocks());

/** Starts the app on a phone that an earlier run left in the state that `options` describes. */
async function launchApp({initialUrl = null, ...options} = {}) {
  const {runtime, services, fakes, server} = await startTestRuntime(options);
  await runtime.stop();
  fakes.linking.setInitialUrl(initialUrl);
  render(<App services={services} />);
  await flushUpdates();
  return {fakes, server, services};
}

function findHeading(name) {
  return screen.findByRole('heading', {name});
}

describe('App', () => {
  it('starts at sign-in without a session', async () => {
    await launchApp({session: null});

    expect(await findHeading('Sign in to Crewline')).toBeOnTheScreen();
  });

  it('offers to join or create an organization to an account without one', async () => {
    await launchApp({session: {member: null}});

    expect(await screen.findByText('Join by invite code')).toBeOnTheScreen();
  });

  it("uses the phone's first supported language while signed out", async () => {
    await launchApp({session: null, device: {languages: ['fr-FR', 'de-AT']}});

    expect(await findHeading('Bei Crewline anmelden')).toBeOnTheScreen();
  });

  it("prefers the account's language to the phone's", async () => {
    await launchApp({
      session: {user: {language: 'es'}},
      device: {languages: ['de-DE']},
    });

    expect(await screen.findByTestId('tab-More')).toHaveTextContent(/Más/);
  });

  it('opens the link that started it', async () => {
    await launchApp({initialUrl: 'crewline://settings'});

    expect(await findHeading('Settings')).toBeOnTheScreen();
  });

  it('opens a link that arrives while it runs', async () => {
    const {fakes} = await launchApp();

    await act(async () => fakes.linking.open('crewline://settings/password'));

    expect(await findHeading('Change password')).toBeOnTheScreen();
  });

  it.each([
    ['employee', 'tasks/form'],
    ['manager', 'leave-settings'],
    ['manager', 'people/invite'],
    ['manager', 'settings/organization'],
    ['hr', 'export'],
  ])('tells the role %s that %s is not allowed', async (role, path) => {
    await launchApp({role, initialUrl: `crewline://${path}`});

    const expected = i18n.t('common:states.forbidden.title');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('starts again at Home when the link that started it led to a crash', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp({
      initialUrl: 'crewline://notifications',
      // The list cannot draw this item.
      handlers: {listNotifications: {items: [null], nextCursor: null}},
    });

    await pressButton('Start again');

    expect(screen.getByTestId('tab-Home')).toBeOnTheScreen();
  });

  it('keeps a link until the user has signed in', async () => {
    await launchApp({
      session: null,
      initialUrl: 'crewline://settings',
      handlers: {signIn: {token: 'new-token'}},
    });

    await fillField('Email', 'ana@example.com');
    await fillField('Password', 'a long password');
    await pressButton('Sign in');

    expect(await findHeading('Settings')).toBeOnTheScreen();
  });

  it('returns to sign-in when a request gets a 401', async () => {
    await launchApp({
      initialUrl: 'crewline://settings/notifications',
      handlers: {getNotificationSettings: buildProblem(401, 'unauthenticated')},
    });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  it('signs out from Settings without a connection', async () => {
    const {server} = await launchApp({initialUrl: 'crewline://settings'});
    server.setReachable(false);

    await pressButton('Sign out');
    await pressSheetButton('Sign out');

    expect(await findHeading('Sign in to Crewline')).toBeOnTheScreen();
  });

  it('marks a tapped alert as read', async () => {
    const {fakes, server, services} = await launchApp();
    const data = {
      notificationId: 'n1',
      subjectType: 'organization',
      subjectId: 'o1',
    };
    await services.alerts.show({
      id: 'n1',
      title: 'Welcome',
      data,
      channelName: 'Updates',
    });

    await act(async () => fakes.notifee.press('n1'));

    expect(server.getRequests('markNotificationRead')[0].params).toEqual({
      id: 'n1',
    });
  });
});
