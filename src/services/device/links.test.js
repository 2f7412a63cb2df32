import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

test('the URL of a cold start is returned', async () => {
  const expected = 'crewline://tasks/1';
  fakes.linking.setInitialUrl(expected);

  expect(await services.links.getInitialUrl()).toBe(expected);
});

test('a handler receives URLs until it unsubscribes', () => {
  const handler = jest.fn();
  const unsubscribe = services.links.subscribe(handler);

  fakes.linking.open('crewline://tasks/1');
  unsubscribe();
  fakes.linking.open('crewline://tasks/2');

  expect(handler.mock.calls).toEqual([['crewline://tasks/1']]);
});
