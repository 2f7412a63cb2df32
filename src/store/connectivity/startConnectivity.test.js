import {
  buildProblem,
  buildResponse,
  TIMEOUT,
} from '../../../dev/testing/fakeServer';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {selectIsOffline} from './connectivitySlice';

jest.useFakeTimers();

async function startAndRequest(result) {
  const app = await startTestRuntime({
    handlers: {getTask: result, healthz: TIMEOUT},
  });
  await advanceTime();
  await app.runtime.client.callOperation('getTask', {id: 'task-1'});
  return {...app, isOffline: () => selectIsOffline(app.store.getState())};
}

it('is offline without a link', async () => {
  const app = await startAndRequest({});

  app.fakes.network.setConnected(false);

  expect(app.isOffline()).toBe(true);
});

it('is offline while a link gets no response', async () => {
  const app = await startAndRequest(TIMEOUT);

  await advanceTime(60_000);

  expect(app.isOffline()).toBe(true);
});

it('is online when the server responds with an error', async () => {
  const app = await startAndRequest(buildProblem(500, 'internal_error'));

  expect(app.isOffline()).toBe(false);
});

it('recovers once a probe gets a response', async () => {
  const app = await startAndRequest(TIMEOUT);
  await advanceTime(60_000);

  app.server.setHandlers({healthz: null});
  await advanceTime(10_000);

  expect(app.isOffline()).toBe(false);
});

it('stays offline while a captive portal answers the probe', async () => {
  const app = await startAndRequest(TIMEOUT);

  app.server.setHandlers({healthz: buildResponse(200, '<html>')});
  await advanceTime(60_000);

  expect(app.isOffline()).toBe(true);
});
