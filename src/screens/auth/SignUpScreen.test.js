import {fireEvent, screen} from '@testing-library/react-native';

import {buildProblem, flushUpdates, renderScreen} from '../../../dev/testing';
import {SignUpScreen} from './SignUpScreen';

async function submitSignUp({password = 'a long password', result}) {
  const app = await renderScreen(SignUpScreen, {
    session: null,
    handlers: {signUp: result},
  });
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Silva');
  fireEvent.changeText(screen.getByLabelText('Email'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', {name: 'Create account'}));
  await flushUpdates();
  return app;
}

describe('SignUpScreen', () => {
  it("creates the account in the app's language", async () => {
    const {server} = await submitSignUp({result: {token: 'new-token'}});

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

    await submitSignUp({result: buildProblem(422, 'email_taken', {errors})});

    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });
});
