import {buildSession} from '../../../dev/testing/builders';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {buildClaimRequest} from '../../../dev/testing/queueRequests';
import {
  listQueueItems,
  listSentOperations,
  startQueueApp,
} from '../../../dev/testing/queueTestApp';

jest.useFakeTimers();

async function signIn(app, me, token) {
  app.server.setHandlers({getMe: me});
  await app.runtime.session.startSession(token);
  await advanceTime(60_000);
}

async function queueClaimAndSignOut() {
  const app = await startQueueApp({
    listExpenses: {items: [{description: 'Dinner of A'}], nextCursor: null},
  });
  await advanceTime();
  app.setOffline();
  await app.runtime.queue.submit(buildClaimRequest());
  await app.runtime.session.signOut();
  app.server.setHandlers({listExpenses: {items: [], nextCursor: null}});
  app.setOffline(false);
  return app;
}

describe('A queues a claim offline and signs out', () => {
  it("shows B nothing of A's", async () => {
    const app = await queueClaimAndSignOut();

    await signIn(app, buildSession(), 'token-b');

    expect(listQueueItems(app)).toEqual([]);
    expect(JSON.stringify(app.store.getState())).not.toContain('Dinner of A');
  });

  it("never sends the claim as B's, after a restart too", async () => {
    const app = await queueClaimAndSignOut();

    await signIn(app, buildSession(), 'token-b');
    await app.restart();
    await advanceTime(60_000);

    expect(listSentOperations(app)).toEqual([]);
  });

  it('never sends the claim to another server', async () => {
    const app = await queueClaimAndSignOut();

    await app.runtime.session.setServerAddress('https://other.test');
    await signIn(app, app.me, 'token-other');

    expect(listSentOperations(app)).toEqual([]);
  });

  it('sends the claim when A signs in again', async () => {
    const app = await queueClaimAndSignOut();
    await signIn(app, buildSession(), 'token-b');
    await app.runtime.session.signOut();

    await signIn(app, app.me, 'token-a');

    const actual = app.server
      .getRequests('createExpense')
      .map(({headers}) => headers.Authorization);
    expect(actual).toEqual(['Bearer token-a']);
  });
});

describe('A signs out while a request is in flight', () => {
  it("does not send A's next item as B's", async () => {
    let resolveClaim;
    const app = await startQueueApp({
      createExpense: () => new Promise(resolve => (resolveClaim = resolve)),
    });
    app.runtime.queue.submit([buildClaimRequest(), buildClaimRequest()]);
    await advanceTime();
    await app.runtime.session.signOut();
    await signIn(app, buildSession(), 'token-b');

    resolveClaim({});
    await advanceTime(60_000);

    expect(listSentOperations(app)).toEqual(['createExpense']);
  });
});
