import {screen} from '@testing-library/react-native';

import {
  buildProblem,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {SignUpScreen} from './SignUpScreen';

async function submitSignUp({password = 'a long password', response}) {
  const app = await renderScreen(SignUpScreen, {
    session: null,
    handlers: {signUp: response},
  });
  await fillField('Full name', 'Ana Silva');
  await fillField('Email', 'ana@example.com');
  await fillField('Password', password);
  await pressButton('Create account');
  return app;
}

describe('SignUpScreen', () => {
  it("creates the account in the app's language", async () => {
    const {server} = await submitSignUp({response: {token: 'new-token'}});

    const expected = {
      displayName: 'Ana Silva',
      email: 'ana@example.com',
      password: 'a long password',
      language: 'en',
    };
    expect(server.getRequests('signUp')[0].body).toEqual(expected);
  });

  it('refuses a password of seven characters without a request', async () => {
    const {server} = await submitSignUp({password: '1234567'});

    expect(screen.getByRole('alert', {name: /8 characters/})).toBeOnTheScreen();
    expect(server.getRequests('signUp')).toEqual([]);
  });

  it('explains that the email already has an account', async () => {
    const errors = [{field: 'email', code: 'email_taken'}];

    await submitSignUp({response: buildProblem(422, 'email_taken', {errors})});

    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });
});
