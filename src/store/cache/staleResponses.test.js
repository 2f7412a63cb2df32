import {api} from '../../services/api';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {buildTimerStartRequest} from '../../../dev/testing/queueRequests';
import {listQueueItems, startQueueApp} from '../../../dev/testing/queueTestApp';

const RESPONSE_DELAY_MS = 2_000;

jest.useFakeTimers();

/** Starts a `getTimer` request, whose slow response holds `backend.running` as it was on arrival. */
async function startSlowRequest() {
  const backend = {running: null};
  function startTimer({body}) {
    backend.running = {id: body.id};
    return backend.running;
  }
  const app = await startQueueApp({
    createTimeEntry: startTimer,
    getTimer() {
      const response = {...backend};
      return new Promise(resolve =>
        setTimeout(resolve, RESPONSE_DELAY_MS, response),
      );
    },
  });
  await advanceTime(3 * RESPONSE_DELAY_MS);
  app.server.clearRequests();
  app.store.dispatch(api.endpoints.getTimer.initiate());
  await advanceTime();
  const getCachedTimer = () =>
    api.endpoints.getTimer.select()(app.store.getState()).data.running;
  return {app, backend, getCachedTimer};
}

describe('a query whose response is in transit', () => {
  it('shows a write of the queue once the item has left the queue', async () => {
    const {app, getCachedTimer} = await startSlowRequest();
    const request = buildTimerStartRequest();

    await app.runtime.queue.submit(request);
    await advanceTime(3 * RESPONSE_DELAY_MS);

    expect(listQueueItems(app)).toEqual([]);
    expect(getCachedTimer()).toEqual({id: request.recordId});
  });

  it('leaves a sent item in the queue while its stale response is shown', async () => {
    const {app} = await startSlowRequest();

    await app.runtime.queue.submit(buildTimerStartRequest());
    await advanceTime(1.5 * RESPONSE_DELAY_MS);

    expect(listQueueItems(app)).toMatchObject([{status: 'sent'}]);
  });

  it('shows a mutation', async () => {
    const {app, getCachedTimer} = await startSlowRequest();
    const expected = {id: 'entry-1'};

    app.store.dispatch(
      api.endpoints.createTimeEntry.initiate({body: expected}),
    );
    await advanceTime(3 * RESPONSE_DELAY_MS);

    expect(getCachedTimer()).toEqual(expected);
  });

  it('shows the change of a live event', async () => {
    const {app, backend, getCachedTimer} = await startSlowRequest();
    backend.running = {id: 'entry-1'};

    app.server.emitEvent({subjectType: 'timeEntry', subjectId: 'entry-1'});
    await advanceTime(3 * RESPONSE_DELAY_MS);

    expect(getCachedTimer()).toEqual(backend.running);
  });

  it('is not repeated for a change to other data', async () => {
    const {app} = await startSlowRequest();

    app.server.emitEvent({subjectType: 'review', subjectId: 'review-1'});
    await advanceTime(3 * RESPONSE_DELAY_MS);

    expect(app.server.getRequests('getTimer')).toHaveLength(1);
  });
});
