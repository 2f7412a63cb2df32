import {AppState, Platform} from 'react-native';
import {createTestServices} from '../../../dev/fakes/createTestServices';

const ALERT = {
  id: 'n1',
  title: 'New task',
  data: {subjectId: 't1'},
  channelName: 'Updates',
};

let services;
let fakes;

beforeEach(() => {
  AppState.currentState = 'active';
  ({services, fakes} = createTestServices());
});

afterEach(() => jest.restoreAllMocks());

test('permission is undetermined before the first prompt', async () => {
  expect(await services.alerts.getPermission()).toBe('undetermined');
});

test('the first alert is shown once permission is granted', async () => {
  await services.alerts.show(ALERT);

  expect(fakes.notifee.displayed).toMatchObject([{id: 'n1', data: ALERT.data}]);
});

test('concurrent first alerts share one prompt', async () => {
  await Promise.all([
    services.alerts.show(ALERT),
    services.alerts.show({...ALERT, id: 'n2'}),
  ]);

  expect(fakes.notifee.promptCount).toBe(1);
});

test('an alert in the background leaves the prompt for later', async () => {
  AppState.currentState = 'background';

  await services.alerts.show(ALERT);

  expect(await services.alerts.getPermission()).toBe('undetermined');
});

test('nothing is shown after a refusal', async () => {
  fakes.notifee.setPermission('denied');

  await services.alerts.show(ALERT);

  expect(fakes.notifee.displayed).toEqual([]);
});

test('a refusal is not asked again after a restart', async () => {
  fakes.notifee.setPermission('denied');
  await services.alerts.show(ALERT);

  await createTestServices({fakes}).services.alerts.show(ALERT);

  expect(fakes.notifee.promptCount).toBe(1);
});

test('alerts resume once the system settings allow them', async () => {
  fakes.notifee.setPermission('denied');
  await services.alerts.show(ALERT);

  fakes.notifee.setPermission('granted');

  expect(await services.alerts.show(ALERT)).toBe(true);
});

test('a failure of the library resolves to false', async () => {
  jest
    .spyOn(fakes.notifee, 'displayNotification')
    .mockRejectedValue(new Error('failed'));

  expect(await services.alerts.show(ALERT)).toBe(false);
});

test('an alert uses a channel that was created', async () => {
  await services.alerts.show(ALERT);

  const {channelId} = fakes.notifee.displayed[0].android;

  expect(fakes.notifee.channels[channelId].name).toBe('Updates');
});

test.each([
  ['android', 'R&amp;D &lt;b&gt;'],
  ['ios', 'R&D <b>'],
])('markup in a title stays text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await services.alerts.show({...ALERT, title: 'R&D <b>'});

  expect(fakes.notifee.displayed[0].title).toBe(expected);
});

test('clearAll removes the alerts and the badge', async () => {
  await services.alerts.show(ALERT);
  await services.alerts.setBadgeCount(3);

  await services.alerts.clearAll();

  expect(fakes.notifee).toMatchObject({displayed: [], badgeCount: 0});
});

test.each([
  ['android', 'notifee'],
  ['ios', 'linking'],
])('on %s the settings open through %s', async (platform, library) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await services.alerts.openSettings();

  expect(fakes[library].openSettingsCount).toBe(1);
});
