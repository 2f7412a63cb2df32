import {api} from '../../services/api';
import {buildProblem} from '../../../dev/testing/fakeServer';
import {advanceTime, changeAppState} from '../../../dev/testing/fakeTime';
import {
  startTestRuntime,
  TEST_TOKEN,
} from '../../../dev/testing/startTestRuntime';

const NOTIFICATION = {
  id: 'notification-1',
  title: 'Maya assigned you a task',
  body: 'Write copy',
  subjectType: 'task',
  subjectId: 'task-1',
  read: false,
  alert: true,
};
const TASK_EVENT = {subjectType: 'task', subjectId: 'task-1'};

jest.useFakeTimers();

/** Starts with a task on screen and every initial request finished. */
async function startWithOpenTask(handlers) {
  const app = await startTestRuntime({handlers: {getTask: {}, ...handlers}});
  app.store.dispatch(api.endpoints.getTask.initiate({id: 'task-1'}));
  await advanceTime(2_000);
  app.server.clearRequests();
  return app;
}

describe('a live event', () => {
  it('refetches only affected queries', async () => {
    const {server} = await startWithOpenTask();

    server.emitEvent(TASK_EVENT);
    await advanceTime(2_000);

    const actual = server.getRequests().map(request => request.operationId);
    expect(actual.sort()).toEqual(['getTask', 'listProjects', 'listTasks']);
  });

  it('refetches once for a burst', async () => {
    const {server} = await startWithOpenTask();

    for (let index = 0; index < 20; index += 1) {
      server.emitEvent(TASK_EVENT);
      await advanceTime(10);
    }
    await advanceTime(2_000);

    expect(server.getRequests('getTask')).toHaveLength(1);
  });
});

describe('the socket', () => {
  it('carries the token as a subprotocol', async () => {
    const {server} = await startWithOpenTask();

    expect(server.sockets).toMatchObject([
      {
        url: 'wss://crewline.test/api/v1/events',
        protocols: ['crewline', TEST_TOKEN],
      },
    ]);
  });

  it('reconnects and refetches after it closes', async () => {
    const {server} = await startWithOpenTask();

    server.sockets[0].onclose();
    await advanceTime(2_000);

    expect(server.sockets).toHaveLength(2);
    expect(server.getRequests('getTask')).toHaveLength(1);
  });

  it('reveals a revoked session by closing', async () => {
    const {server, store} = await startWithOpenTask();
    server.setHandlers({getMe: buildProblem(401, 'unauthenticated')});

    server.sockets[0].onclose();
    await advanceTime(2_000);

    expect(store.getState().session.hasExpired).toBe(true);
  });

  it('closes at sign-out', async () => {
    const {server, runtime} = await startWithOpenTask();

    await runtime.session.signOut();
    await advanceTime(60_000);

    expect(server.sockets).toMatchObject([{isClosed: true}]);
  });
});

it('refetches once when the app comes to the foreground', async () => {
  const {server} = await startWithOpenTask();

  changeAppState('active');
  await advanceTime(2_000);

  expect(server.getRequests('getTask')).toHaveLength(1);
});

describe('a new notification', () => {
  async function receiveNotification(notification) {
    const app = await startWithOpenTask({getNotification: notification});
    app.server.emitEvent({
      type: 'created',
      subjectType: 'notification',
      subjectId: notification.id,
    });
    await advanceTime();
    return app.fakes.notifee.displayed;
  }

  it('shows an alert that names its record', async () => {
    const actual = await receiveNotification(NOTIFICATION);

    expect(actual).toMatchObject([
      {title: NOTIFICATION.title, data: TASK_EVENT},
    ]);
  });

  it('shows no alert in a muted category', async () => {
    const actual = await receiveNotification({...NOTIFICATION, alert: false});

    expect(actual).toEqual([]);
  });
});

it("shows the unread count of a live event on the app's icon", async () => {
  const {fakes, server} = await startWithOpenTask({getUnreadCount: {count: 2}});
  server.setHandlers({getUnreadCount: {count: 3}});

  server.emitEvent({subjectType: 'notification', subjectId: 'notification-1'});
  await advanceTime(2_000);

  expect(fakes.notifee.badgeCount).toBe(3);
});

describe('a PushService', () => {
  it('is registered with the token that the server gets', async () => {
    const {fakes, server} = await startTestRuntime({
      handlers: {registerDeviceToken: null},
    });
    await advanceTime();

    const [{body}] = server.getRequests('registerDeviceToken');
    expect(body.token).toBe(fakes.push.registeredToken);
  });

  it('shows a message as an alert', async () => {
    const {fakes} = await startWithOpenTask();

    fakes.push.emit({id: 'push-1', title: 'Approved', data: TASK_EVENT});
    await advanceTime();

    expect(fakes.notifee.displayed).toMatchObject([{title: 'Approved'}]);
  });

  it('is unregistered at sign-out', async () => {
    const {fakes, runtime} = await startWithOpenTask();
    expect(fakes.push.registeredToken).not.toBeNull();

    await runtime.session.signOut();

    expect(fakes.push.registeredToken).toBeNull();
  });
});
