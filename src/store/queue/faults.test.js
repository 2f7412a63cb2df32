import {
  buildProblem,
  NO_RESPONSE,
  PENDING,
  TIMEOUT,
} from '../../../dev/testing/fakeServer';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {
  buildClaimRequest,
  buildLeaveRequest,
  buildReceiptRequest,
  buildTimerStartRequest,
  buildTimerStopRequest,
} from '../../../dev/testing/queueRequests';
import {
  ACCEPTING_HANDLERS,
  listKeptReceipts,
  listQueueItems,
  startQueueApp,
} from '../../../dev/testing/queueTestApp';

const ITEM_COUNT = 200;
const MAX_STEP_COUNT = 600;
const FAULTS = ['lostResponse', 'timeout', 'serverError', 'expiry', 'crash'];
const FAULT_RATE = 0.3;

jest.useFakeTimers();

// The Park-Miller generator.
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

async function buildRequests(services, random) {
  const requests = [];
  while (requests.length < ITEM_COUNT) {
    const claim = buildClaimRequest();
    const start = buildTimerStartRequest();
    const choices = [
      [claim, await buildReceiptRequest(services, claim)],
      [start, buildTimerStopRequest(start)],
      [buildLeaveRequest()],
    ];
    requests.push(...choices[Math.floor(random() * choices.length)]);
  }
  return requests.slice(0, ITEM_COUNT);
}

/** Records every arrival and, like the real server, applies a repeated write once. */
function createFaultyBackend(random) {
  const backend = {
    arrivals: [],
    appliedWrites: new Set(),
    injectedFaults: new Set(),
    pendingAction: null,
  };

  function chooseFault(operationId) {
    if (
      operationId === 'uploadReceipt' &&
      !backend.injectedFaults.has('crashBeforeReceipt')
    ) {
      return 'crashBeforeReceipt';
    }
    return random() < FAULT_RATE
      ? FAULTS[Math.floor(random() * FAULTS.length)]
      : 'none';
  }

  function handleWrite({operationId, params, body}) {
    const write = `${operationId} ${params.id ?? body.id}`;
    const fault = chooseFault(operationId);
    backend.arrivals.push(write);
    backend.injectedFaults.add(fault);
    if (['none', 'lostResponse', 'crash'].includes(fault)) {
      backend.appliedWrites.add(write);
    }
    switch (fault) {
      case 'none':
        return {id: params.id ?? body.id};
      case 'lostResponse':
        return NO_RESPONSE;
      case 'timeout':
        return TIMEOUT;
      case 'serverError':
        return buildProblem(503, 'unavailable');
      case 'expiry':
        backend.pendingAction = 'signIn';
        return buildProblem(401, 'unauthenticated');
      default:
        backend.pendingAction = 'restart';
        return PENDING;
    }
  }

  backend.handlers = Object.fromEntries(
    Object.keys(ACCEPTING_HANDLERS).map(name => [name, handleWrite]),
  );
  return backend;
}

async function runUntilQueueIsEmpty(firstApp, backend) {
  let app = firstApp;
  for (let step = 0; step < MAX_STEP_COUNT; step += 1) {
    await advanceTime(1_000);
    const action = backend.pendingAction;
    backend.pendingAction = null;
    if (action === 'restart') {
      app = await app.restart();
    } else if (action === 'signIn') {
      await app.runtime.session.startSession(`token-${step}`);
    } else if (listQueueItems(app).length === 0) {
      return;
    }
  }
  throw new Error(`The queue is not empty after ${MAX_STEP_COUNT} steps`);
}

it.each([20270308, 7])(
  'delivers 200 items once and in order through faults (seed %i)',
  async seed => {
    const random = createRandom(seed);
    const backend = createFaultyBackend(random);
    const app = await startQueueApp(backend.handlers);
    app.setOffline();
    const requests = await buildRequests(app.services, random);
    for (const request of requests) {
      await app.runtime.queue.submit(request);
    }
    const restartedApp = await app.restart();

    restartedApp.setOffline(false);
    await runUntilQueueIsEmpty(restartedApp, backend);

    const expected = requests.map(
      ({operation, recordId}) => `${operation} ${recordId}`,
    );
    // A write may arrive again only as an immediate repeat of itself.
    const distinctArrivals = backend.arrivals.filter(
      (write, index) => write !== backend.arrivals[index - 1],
    );
    expect([...backend.appliedWrites]).toEqual(expected);
    expect(distinctArrivals).toEqual(expected);
    expect(listKeptReceipts(app)).toEqual([]);
    expect(backend.injectedFaults).toEqual(
      new Set([...FAULTS, 'crashBeforeReceipt', 'none']),
    );
  },
);
