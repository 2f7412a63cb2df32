import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildProblem,
  fillField,
  pressButton,
  pressElement,
  renderScreen,
  startTestRuntime,
  TEST_TOKEN,
} from '../../../dev/testing';
import {SettingsScreen} from './SettingsScreen';

async function submitAccountDeletion(response) {
  const app = await renderScreen(SettingsScreen, {
    handlers: {deleteAccount: response},
  });
  await pressButton('Delete account');
  await fillField('Enter your password to confirm', 'a long password');
  await pressButton('Delete my account');
  return app;
}

describe('SettingsScreen', () => {
  it('lets an owner delete the organization', async () => {
    await renderScreen(SettingsScreen, {role: 'owner'});

    expect(screen.getByText('Delete organization')).toBeOnTheScreen();
  });

  it('does not let HR delete the organization', async () => {
    await renderScreen(SettingsScreen, {role: 'hr'});

    expect(screen.queryByText('Delete organization')).toBeNull();
  });

  it('offers a delegate to an employee with direct reports', async () => {
    await renderScreen(SettingsScreen, {session: {hasDirectReports: true}});

    expect(screen.getByText('Approval delegate')).toBeOnTheScreen();
  });

  it('offers no delegate to an employee without direct reports', async () => {
    await renderScreen(SettingsScreen);

    expect(screen.queryByText('Approval delegate')).toBeNull();
  });

  it('keeps the name when it saves another language', async () => {
    const {server} = await renderScreen(SettingsScreen, {
      handlers: {updateProfile: {}},
    });

    await pressButton(/Language/);
    await pressElement(await screen.findByRole('radio', {name: 'Español'}));

    const expected = {displayName: 'Ana Silva', language: 'es'};
    expect(server.getRequests('updateProfile')[0].body).toEqual(expected);
  });

  it('warns about unsent items before signing out', async () => {
    const app = await startTestRuntime();
    app.setOffline(true);
    const recordId = buildId();
    await app.runtime.queue.submit({
      kind: 'expense',
      recordId,
      operation: 'createExpense',
      args: {body: {id: recordId}},
    });
    await renderScreen(SettingsScreen, {app});

    await pressButton('Sign out');

    expect(
      await screen.findByText(/1 item has not been sent yet/),
    ).toBeOnTheScreen();
  });

  it('stays signed in when the password for a deletion is wrong', async () => {
    const {services} = await submitAccountDeletion(
      buildProblem(422, 'wrong_password'),
    );

    expect(screen.getByText(/is not your password/)).toBeOnTheScreen();
    expect(await services.keychain.readToken()).toBe(TEST_TOKEN);
  });

  it('tells the last owner why the account cannot be deleted', async () => {
    await submitAccountDeletion(buildProblem(422, 'last_owner'));

    expect(screen.getByText(/someone else an owner/)).toBeOnTheScreen();
  });
});
