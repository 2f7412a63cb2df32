import {buildPage} from '../../../dev/testing/builders';
import {
  buildProblem,
  buildResponse,
  NO_RESPONSE,
  PENDING,
  TIMEOUT,
} from '../../../dev/testing/fakeServer';
import {advanceTime, changeAppState} from '../../../dev/testing/fakeTime';
import {
  buildClaimRequest,
  buildEntryDeletionRequest,
  buildLeaveRequest,
  buildReceiptRequest,
  buildTimerStartRequest,
  buildTimerStopRequest,
} from '../../../dev/testing/queueRequests';
import {
  ACCEPTING_HANDLERS,
  listKeptReceipts,
  listQueueItems,
  listSentOperations,
  listStatuses,
  startQueueApp,
} from '../../../dev/testing/queueTestApp';

const REFUSAL = buildProblem(422, 'timesheet_locked');
const SERVER_ERROR = buildProblem(500, 'internal_error');

jest.useFakeTimers();

async function submitOfflineAndReconnect(app, requests) {
  app.setOffline();
  await app.runtime.queue.submit(requests);
  app.setOffline(false);
  await advanceTime();
}

async function buildClaimWithReceipt(app) {
  const claim = buildClaimRequest();
  return [claim, await buildReceiptRequest(app.services, claim)];
}

describe('sending', () => {
  it('keeps one request in flight', async () => {
    const app = await startQueueApp({createExpense: PENDING});

    await submitOfflineAndReconnect(app, [
      buildClaimRequest(),
      buildLeaveRequest(),
    ]);

    expect(listSentOperations(app)).toEqual(['createExpense']);
  });

  it.each([
    ['a timeout', TIMEOUT],
    ['no response', NO_RESPONSE],
    ['a 500', SERVER_ERROR],
    ['a 429', buildProblem(429, 'rate_limited')],
    ["a captive portal's page", buildResponse(200, '<html>Sign in</html>')],
  ])('sends an item again after %s', async (_, failure) => {
    const app = await startQueueApp({createExpense: failure});
    await submitOfflineAndReconnect(app, buildClaimRequest());
    expect(listStatuses(app)).toEqual(['queued']);

    app.server.setHandlers(ACCEPTING_HANDLERS);
    await advanceTime(5_000);

    expect(app.server.getRequests('createExpense')).toHaveLength(2);
    expect(listStatuses(app)).toEqual([]);
  });

  it('sends when the app comes to the foreground', async () => {
    const app = await startQueueApp({createExpense: SERVER_ERROR});
    await submitOfflineAndReconnect(app, buildClaimRequest());
    app.server.setHandlers(ACCEPTING_HANDLERS);

    changeAppState('active');
    await advanceTime();

    expect(listStatuses(app)).toEqual([]);
  });

  it('goes on with later items after a refusal', async () => {
    const app = await startQueueApp({createTimeEntry: REFUSAL});

    await submitOfflineAndReconnect(app, [
      buildTimerStartRequest(),
      buildLeaveRequest(),
    ]);

    expect(listQueueItems(app)).toMatchObject([
      {status: 'refused', error: {code: 'timesheet_locked'}},
    ]);
  });

  it('holds a stop behind its refused start', async () => {
    const app = await startQueueApp({createTimeEntry: REFUSAL});
    const start = buildTimerStartRequest();

    await submitOfflineAndReconnect(app, [start, buildTimerStopRequest(start)]);

    expect(listStatuses(app)).toEqual(['refused', 'queued']);
  });

  it('counts a delete of an absent entry as sent', async () => {
    const app = await startQueueApp({
      deleteTimeEntry: buildProblem(404, 'not_found'),
    });

    await submitOfflineAndReconnect(
      app,
      buildEntryDeletionRequest(buildTimerStartRequest()),
    );

    expect(listStatuses(app)).toEqual([]);
  });

  it('sends the time zone in which the item was made', async () => {
    const app = await startQueueApp();
    app.setOffline();
    app.services.locale.getTimeZone = () => 'Asia/Tokyo';
    await app.runtime.queue.submit(buildClaimRequest());

    app.services.locale.getTimeZone = () => 'America/Los_Angeles';
    app.setOffline(false);
    await advanceTime();

    const [{headers}] = app.server.getRequests('createExpense');
    expect(headers['X-Time-Zone']).toBe('Asia/Tokyo');
  });

  it('lists a sent item until its list has refetched', async () => {
    const app = await startQueueApp();
    await advanceTime();
    let resolveList;
    app.server.setHandlers({
      listExpenses: () => new Promise(resolve => (resolveList = resolve)),
    });
    await app.runtime.queue.submit(buildClaimRequest());
    await advanceTime();
    expect(listStatuses(app)).toEqual(['sent']);

    resolveList(buildPage());
    await advanceTime();

    expect(listStatuses(app)).toEqual([]);
  });

  it('lists a sent item while its list cannot be fetched', async () => {
    const app = await startQueueApp();
    await advanceTime();
    app.server.setHandlers({
      getTimer() {
        app.setOffline();
        return NO_RESPONSE;
      },
    });

    await app.runtime.queue.submit(buildTimerStartRequest());
    await advanceTime();

    expect(listStatuses(app)).toEqual(['sent']);
  });
});

describe('receipts', () => {
  it('deletes the kept file once it is sent', async () => {
    const app = await startQueueApp();

    await submitOfflineAndReconnect(app, await buildClaimWithReceipt(app));

    expect(listSentOperations(app)).toEqual(['createExpense', 'uploadReceipt']);
    expect(listKeptReceipts(app)).toEqual([]);
  });

  it('sends a receipt once its refused claim is retried', async () => {
    const app = await startQueueApp({createExpense: REFUSAL});
    const requests = await buildClaimWithReceipt(app);
    await submitOfflineAndReconnect(app, requests);
    app.server.setHandlers(ACCEPTING_HANDLERS);

    await app.runtime.queue.retryRecord(requests[0].recordId);
    await advanceTime();

    const expected = ['createExpense', 'createExpense', 'uploadReceipt'];
    expect(listSentOperations(app)).toEqual(expected);
  });

  it('refuses a receipt whose file is gone', async () => {
    const app = await startQueueApp();
    app.setOffline();
    await app.runtime.queue.submit(await buildClaimWithReceipt(app));
    await app.services.files.deleteReceipt(listQueueItems(app)[1].fileName);

    app.setOffline(false);
    await advanceTime();

    expect(listQueueItems(app)).toMatchObject([
      {status: 'refused', error: {code: 'file_unreadable'}},
    ]);
  });
});
