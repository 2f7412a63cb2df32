import {screen} from '@testing-library/react-native';

import {
  buildProblem,
  fillField,
  pressButton,
  renderScreen,
  TIMEOUT,
} from '../../../dev/testing';
import {SignInScreen} from './SignInScreen';

function renderSignIn(options) {
  return renderScreen(SignInScreen, {session: null, ...options});
}

async function submitSignIn() {
  await fillField('Email', 'ana@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
}

describe('SignInScreen', () => {
  it('stores the token in the keychain', async () => {
    const {services} = await renderSignIn({
      handlers: {signIn: {token: 'new-token'}},
    });

    await submitSignIn();

    expect(await services.keychain.readToken()).toBe('new-token');
  });

  it('sends nothing while a field is empty', async () => {
    const {server} = await renderSignIn();

    await pressButton('Sign in');

    expect(server.getRequests('signIn')).toEqual([]);
  });

  it.each([
    [401, 'invalid_credentials', /email and password do not match/],
    [403, 'member_deactivated', /has been deactivated/],
    [429, 'rate_limited', /Too many attempts/],
  ])('explains a %i %s', async (status, code, expected) => {
    await renderSignIn({handlers: {signIn: buildProblem(status, code)}});

    await submitSignIn();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('waits 15 seconds for the server', async () => {
    const {server} = await renderSignIn({handlers: {signIn: TIMEOUT}});

    await submitSignIn();

    expect(server.getRequests('signIn')[0].timeout).toBe(15_000);
  });

  it('asks to try again after a timeout', async () => {
    await renderSignIn({handlers: {signIn: TIMEOUT}});

    await submitSignIn();

    expect(screen.getByText(/taking too long.*Try again/)).toBeOnTheScreen();
  });

  it('retries with the typed values after a timeout', async () => {
    const {server} = await renderSignIn({handlers: {signIn: TIMEOUT}});
    await submitSignIn();

    await pressButton('Sign in');

    const expected = {email: 'ana@example.com', password: 'a long password'};
    expect(server.getRequests('signIn')[1].body).toEqual(expected);
  });

  it('carries the typed email to the password reset', async () => {
    const {navigation} = await renderSignIn();

    await fillField('Email', 'ana@example.com');
    await pressButton('Forgot password?');

    const expected = {
      name: 'ForgotPassword',
      params: {email: 'ana@example.com'},
    };
    expect(navigation.getCurrentRoute()).toMatchObject(expected);
  });

  it('asks for a server when the build names none', async () => {
    await renderSignIn({device: {serverUrl: ''}});

    expect(screen.getByText('Enter server address')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});
