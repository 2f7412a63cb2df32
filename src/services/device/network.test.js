import {createTestServices} from '../../../dev/fakes/createTestServices';
import {changeAppState} from '../../../dev/testing/fakeTime';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  services.network.subscribe(listener);

  fakes.network.setConnected(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('the reachability probe is turned off', () => {
  expect(fakes.network.configuration.reachabilityShouldRun()).toBe(false);
});

test('the state is read again on return from the background', () => {
  const listener = jest.fn();
  services.network.subscribe(listener);
  listener.mockClear();

  changeAppState('active');

  expect(listener).toHaveBeenCalledWith(true);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = services.network.subscribe(listener);

  unsubscribe();
  fakes.network.setConnected(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});
