import {fakeNotifeeEnums} from '../../../dev/fakes/createFakeNotifee';
import {createTestServices} from '../../../dev/fakes/createTestServices';

const {PRESS, DISMISSED} = fakeNotifeeEnums.EventType;
const NOTIFICATION = {id: 'n1', data: {subjectId: 't1'}};

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

async function subscribeHandler() {
  const handler = jest.fn();
  services.alerts.onPress(handler);
  await fakes.notifee.getInitialNotification();
  return handler;
}

test.each(['foreground', 'background'])(
  'a press in the %s delivers its data',
  async appState => {
    const handler = await subscribeHandler();

    fakes.notifee.emit(appState, PRESS, NOTIFICATION);

    expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
  },
);

test('a dismissal is not a press', async () => {
  const handler = await subscribeHandler();

  fakes.notifee.emit('foreground', DISMISSED, NOTIFICATION);

  expect(handler).not.toHaveBeenCalled();
});

test('the notification that launched the app is delivered', async () => {
  fakes.notifee.initialNotification = NOTIFICATION;

  const handler = await subscribeHandler();

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a cold start reported by two sources is delivered once', async () => {
  fakes.notifee.initialNotification = NOTIFICATION;
  fakes.notifee.emit('background', PRESS, NOTIFICATION);

  const handler = await subscribeHandler();

  expect(handler).toHaveBeenCalledTimes(1);
});

test('a press before the first subscription is delivered to it', async () => {
  fakes.notifee.emit('foreground', PRESS, NOTIFICATION);

  const handler = await subscribeHandler();

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('clearAll discards a press that was not delivered', async () => {
  fakes.notifee.emit('foreground', PRESS, NOTIFICATION);
  await services.alerts.clearAll();

  const handler = await subscribeHandler();

  expect(handler).not.toHaveBeenCalled();
});
