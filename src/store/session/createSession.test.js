import {api} from '../../services/api';
import {
  buildProblem,
  NO_RESPONSE,
  PENDING,
} from '../../../dev/testing/fakeServer';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {buildClaimRequest} from '../../../dev/testing/queueRequests';
import {
  startTestRuntime,
  TEST_TOKEN,
} from '../../../dev/testing/startTestRuntime';
import {selectSession} from './sessionSlice';

const UNAUTHENTICATED = buildProblem(401, 'unauthenticated');

jest.useFakeTimers();

function getSession({store}) {
  return selectSession(store.getState());
}

async function readStorageText({fakes: {storage}}) {
  await advanceTime(2_000);
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map(storage.getItem))).join();
}

describe('starting', () => {
  it('keeps the token in the keychain alone', async () => {
    const app = await startTestRuntime({
      session: null,
      handlers: {signIn: {token: TEST_TOKEN}},
    });

    await app.store.dispatch(api.endpoints.signIn.initiate({body: {}}));
    await app.runtime.session.startSession(TEST_TOKEN);

    expect(await app.services.keychain.readToken()).toBe(TEST_TOKEN);
    expect(await readStorageText(app)).not.toContain(TEST_TOKEN);
  });

  it('rejects when the keychain fails', async () => {
    const app = await startTestRuntime({session: null});
    app.fakes.keychain.setFailing();

    const start = app.runtime.session.startSession(TEST_TOKEN);

    await expect(start).rejects.toMatchObject({code: 'storage_failed'});
    expect(getSession(app).status).toBe('signedOut');
  });

  it('becomes active on a refresh after joining', async () => {
    const app = await startTestRuntime({session: {member: null}});
    expect(getSession(app).status).toBe('withoutOrganization');
    app.server.setHandlers({getMe: {...app.me, member: {id: 'member-1'}}});

    await app.runtime.session.refreshSession();

    expect(getSession(app).status).toBe('active');
  });
});

describe('restoring', () => {
  it('needs no response', async () => {
    const app = await startTestRuntime({role: 'owner'});
    app.server.setHandlers({getMe: PENDING});

    const actual = getSession(await app.restart());

    expect(actual).toMatchObject({status: 'active', isHr: true});
  });

  it('signs out when the keychain has no token', async () => {
    const app = await startTestRuntime();
    await app.services.keychain.clearToken();

    expect(getSession(await app.restart()).status).toBe('signedOut');
  });

  it('keeps the chosen server address', async () => {
    const app = await startTestRuntime({session: null});
    await app.runtime.session.setServerAddress('https://other.test');

    const {runtime, server} = await app.restart();
    await runtime.client.callOperation('signIn');

    const [{baseURL}] = server.getRequests('signIn');
    expect(baseURL).toBe('https://other.test/api/v1');
  });
});

describe('a 401', () => {
  it('ends the session and clears the token and the cache', async () => {
    const app = await startTestRuntime({
      handlers: {getTimer: {note: 'Private note'}, getTask: UNAUTHENTICATED},
    });
    expect(await readStorageText(app)).toContain('Private note');

    await app.runtime.client.callOperation('getTask', {id: 'task-1'});

    expect(await readStorageText(app)).not.toContain('Private note');
    expect(await app.services.keychain.readToken()).toBeNull();
    expect(getSession(app)).toMatchObject({
      status: 'signedOut',
      hasExpired: true,
    });
  });

  it('from a failed sign-in is not a session end', async () => {
    const app = await startTestRuntime({
      session: null,
      handlers: {signIn: UNAUTHENTICATED},
    });

    await app.runtime.client.callOperation('signIn');

    expect(getSession(app).hasExpired).toBe(false);
  });

  it('for an earlier token leaves the new session alone', async () => {
    let resolveRequest;
    const app = await startTestRuntime({
      handlers: {
        getTask: () => new Promise(resolve => (resolveRequest = resolve)),
      },
    });
    app.runtime.client.callOperation('getTask', {id: 'task-1'});
    await advanceTime();
    await app.runtime.session.signOut();
    await app.runtime.session.startSession('new-token');

    resolveRequest(UNAUTHENTICATED);
    await advanceTime();

    expect(getSession(app).status).toBe('active');
  });
});

describe('a deleted organization', () => {
  async function startAndLoseOrganization() {
    const app = await startTestRuntime({
      handlers: {getTimer: {note: 'Private note'}},
    });
    await advanceTime();
    app.server.setHandlers({
      getMe: {...app.me, member: null, organization: null},
    });
    await app.runtime.session.refreshSession();
    return app;
  }

  it('leaves nothing in the cache', async () => {
    const app = await startAndLoseOrganization();

    expect(await readStorageText(app)).not.toContain('Private note');
  });

  it('leaves the session subscribed to getMe', async () => {
    const app = await startAndLoseOrganization();
    await advanceTime();
    app.server.setHandlers({getMe: app.me});

    app.store.dispatch(api.util.invalidateTags(['Me']));
    await advanceTime();

    expect(getSession(app).status).toBe('active');
  });
});

describe('deleting the account', () => {
  async function startWithUnsentClaim() {
    const app = await startTestRuntime({
      handlers: {createExpense: NO_RESPONSE},
    });
    await app.runtime.queue.submit(buildClaimRequest({description: 'Dinner'}));
    return app;
  }

  it('erases the unsent items', async () => {
    const app = await startWithUnsentClaim();
    app.server.setHandlers({deleteAccount: {}});

    await app.runtime.session.deleteAccount({password: 'a long password'});

    expect(await readStorageText(app)).not.toContain('Dinner');
  });

  it('erases them when a 401 ends the session before the response', async () => {
    const app = await startWithUnsentClaim();
    app.server.setHandlers({
      async deleteAccount() {
        await app.runtime.session.endSession({hasExpired: true});
        return {};
      },
    });

    await app.runtime.session.deleteAccount({password: 'a long password'});

    expect(await readStorageText(app)).not.toContain('Dinner');
  });

  it('keeps them when the server refuses', async () => {
    const app = await startWithUnsentClaim();
    app.server.setHandlers({deleteAccount: buildProblem(422, 'last_owner')});

    await expect(
      app.runtime.session.deleteAccount({password: 'a long password'}),
    ).rejects.toMatchObject({code: 'last_owner'});

    expect(await readStorageText(app)).toContain('Dinner');
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const app = await startTestRuntime();

    await app.runtime.session.signOut();
    await advanceTime();

    const [{headers}] = app.server.getRequests('signOut');
    expect(headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  it('works without a connection', async () => {
    const app = await startTestRuntime({handlers: {signOut: NO_RESPONSE}});

    await app.runtime.session.signOut();

    expect(getSession(await app.restart()).status).toBe('signedOut');
  });
});
