import {NativeModules} from 'react-native';
import {fakeNotifeeEnums} from '../../../dev/fakes/createFakeNotifee';
import {createAlerts} from './alerts';

// These tests run Notifee's own JavaScript, which validates every argument, on
// a mock of its native module.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
  getNotificationSettings: jest
    .fn()
    .mockResolvedValue({authorizationStatus: 1}),
};
NativeModules.NotifeeApiModule = nativeModule;
const library = require('@notifee/react-native');

test.each([
  ['with a body', 'Due tomorrow'],
  ['without a body', undefined],
])('Notifee accepts an alert %s', async (_, body) => {
  const alerts = createAlerts({notifee: library.default, enums: library});

  const actual = await alerts.show({
    id: 'n1',
    title: 'New task',
    body,
    data: {subjectId: 't1'},
    channelName: 'Updates',
  });

  expect(actual).toBe(true);
});

test("the fake's enums equal the library's", () => {
  const {AndroidImportance, AuthorizationStatus, EventType} = library;

  expect({AndroidImportance, AuthorizationStatus, EventType}).toMatchObject(
    fakeNotifeeEnums,
  );
});
