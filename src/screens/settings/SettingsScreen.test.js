import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildId,
  buildProblem,
  flushUpdates,
  renderScreen,
  startTestRuntime,
  TEST_TOKEN,
} from '../../../dev/testing';
import {SettingsScreen} from './SettingsScreen';

async function pressText(text) {
  fireEvent.press((await screen.findAllByText(text)).at(-1));
  await flushUpdates();
}

async function submitAccountDeletion(result) {
  const app = await renderScreen(SettingsScreen, {
    handlers: {deleteAccount: result},
  });
  await pressText('Delete account');
  fireEvent.changeText(
    await screen.findByLabelText('Enter your password to confirm'),
    'a long password',
  );
  await pressText('Delete my account');
  return app;
}

describe('SettingsScreen', () => {
  it.each([
    ['owner', 1],
    ['hr', 0],
  ])(
    'offers %s the deletion of the organization %i times',
    async (role, expected) => {
      await renderScreen(SettingsScreen, {role});

      expect(screen.queryAllByText('Delete organization')).toHaveLength(
        expected,
      );
    },
  );

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'offers an employee with hasDirectReports %s a delegate %i times',
    async (hasDirectReports, expected) => {
      await renderScreen(SettingsScreen, {session: {hasDirectReports}});

      expect(screen.queryAllByText('Approval delegate')).toHaveLength(expected);
    },
  );

  it('keeps the name when it saves another language', async () => {
    const {server} = await renderScreen(SettingsScreen, {
      handlers: {updateProfile: {}},
    });

    await pressText('Language');
    await pressText('Español');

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

    await pressText('Sign out');

    expect(
      await screen.findByText(/1 item has not been sent yet/),
    ).toBeOnTheScreen();
  });

  it('stays signed in when the password for a deletion is wrong', async () => {
    const {services} = await submitAccountDeletion(
      buildProblem(422, 'wrong_password'),
    );

    expect(screen.getByText(/isn't your password/)).toBeOnTheScreen();
    expect(await services.keychain.readToken()).toBe(TEST_TOKEN);
  });

  it('tells the last owner why the account cannot be deleted', async () => {
    await submitAccountDeletion(buildProblem(422, 'last_owner'));

    expect(screen.getByText(/someone else an owner/)).toBeOnTheScreen();
  });
});
