import {api} from '../../services/api';
import {buildPage} from '../../../dev/testing/builders';
import {buildProblem, PENDING} from '../../../dev/testing/fakeServer';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {MAX_CACHE_LENGTH, MAX_CACHED_PAGES} from './offlineCache';

const TASK = {id: 'task-1', title: 'Write copy'};
const TASK_ARGS = {id: TASK.id};
const CACHE_STORAGE_KEY = 'crewline:cache';
const HOUR_MS = 3_600_000;

jest.useFakeTimers();

/** Subscribes and unsubscribes, as a screen does that opens and closes. */
async function visitQuery({store}, endpointName, args, options) {
  const query = store.dispatch(
    api.endpoints[endpointName].initiate(args, options),
  );
  await advanceTime(1);
  query.unsubscribe();
}

function getCachedData({store}, endpointName, args) {
  return api.endpoints[endpointName].select(args)(store.getState()).data;
}

function restartOffline(app) {
  app.setOffline();
  return app.restart();
}

describe('an opened record', () => {
  async function startWithOpenedTask() {
    const app = await startTestRuntime({handlers: {getTask: TASK}});
    await visitQuery(app, 'getTask', TASK_ARGS);
    return app;
  }

  it('stays cached after an invalidation and an hour of disuse', async () => {
    const app = await startWithOpenedTask();

    app.store.dispatch(api.util.invalidateTags(['Tasks']));
    await advanceTime(HOUR_MS);

    expect(getCachedData(app, 'getTask', TASK_ARGS)).toEqual(TASK);
  });

  it('is refetched when it is shown again', async () => {
    const app = await startWithOpenedTask();
    const expected = {...TASK, title: 'Edit copy'};
    app.server.setHandlers({getTask: expected});

    await visitQuery(app, 'getTask', TASK_ARGS);

    expect(getCachedData(app, 'getTask', TASK_ARGS)).toEqual(expected);
  });

  it('survives two offline restarts', async () => {
    const app = await restartOffline(await startWithOpenedTask());
    await visitQuery(app, 'getTask', TASK_ARGS);
    await advanceTime(HOUR_MS);

    const actual = getCachedData(await app.restart(), 'getTask', TASK_ARGS);

    expect(actual).toEqual(TASK);
  });

  it('survives a restart during its refetch', async () => {
    const app = await startWithOpenedTask();
    app.server.setHandlers({getTask: PENDING});
    await visitQuery(app, 'getTask', TASK_ARGS);

    const actual = getCachedData(await app.restart(), 'getTask', TASK_ARGS);

    expect(actual).toEqual(TASK);
  });

  it('leaves storage once the server denies it', async () => {
    const app = await startWithOpenedTask();
    app.server.setHandlers({getTask: buildProblem(404, 'not_found')});
    await visitQuery(app, 'getTask', TASK_ARGS);

    const actual = getCachedData(await app.restart(), 'getTask', TASK_ARGS);

    expect(actual).toBeUndefined();
  });

  it('is dropped with a cache of another version, which keeps the session', async () => {
    const app = await startWithOpenedTask();
    await app.runtime.stop();
    await advanceTime(2_000);
    const {getItem, setItem} = app.fakes.storage;
    const stored = JSON.parse(await getItem(CACHE_STORAGE_KEY));
    await setItem(
      CACHE_STORAGE_KEY,
      JSON.stringify({...stored, _persist: '{"version":0}'}),
    );

    const restartedApp = await restartOffline(app);

    expect(getCachedData(restartedApp, 'getTask', TASK_ARGS)).toBeUndefined();
    expect(restartedApp.store.getState().session.me).toEqual(app.me);
  });
});

describe('a full cache', () => {
  const TASK_COUNT = 12;
  const TIMER = {running: null, lastEntry: null};

  async function restartWithFullCache() {
    const description = 'x'.repeat(MAX_CACHE_LENGTH / 10);
    const app = await startTestRuntime({
      handlers: {getTimer: TIMER, getTask: {description}},
    });
    for (let index = 1; index <= TASK_COUNT; index += 1) {
      await visitQuery(app, 'getTask', {id: `task-${index}`});
    }
    return restartOffline(app);
  }

  it('evicts the oldest record first', async () => {
    const app = await restartWithFullCache();

    expect(getCachedData(app, 'getTask', {id: 'task-1'})).toBeUndefined();
    expect(getCachedData(app, 'getTask', {id: 'task-12'})).toBeDefined();
  });

  it('keeps what the offline forms need', async () => {
    const app = await restartWithFullCache();

    expect(getCachedData(app, 'getTimer')).toEqual(TIMER);
  });
});

it('shortens a long list that no screen shows', async () => {
  const app = await startTestRuntime({
    handlers: {listMembers: ({query}) => buildPage([], `${query.cursor}+`)},
  });
  for (let page = 0; page < MAX_CACHED_PAGES + 2; page += 1) {
    await visitQuery(app, 'listMembersPages', {}, {direction: 'forward'});
  }

  await advanceTime(HOUR_MS);

  const {pages} = getCachedData(app, 'listMembersPages', {});
  expect(pages).toHaveLength(MAX_CACHED_PAGES);
});

it('reports a failing cache write once', async () => {
  const app = await startTestRuntime({handlers: {getTask: TASK}});
  app.fakes.storage.failWrites();

  for (const id of ['task-1', 'task-2']) {
    await visitQuery(app, 'getTask', {id});
    await advanceTime(2_000);
  }

  expect(app.store.getState().storage.failureCount).toBe(1);
});
