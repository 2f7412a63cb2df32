import {toTimeOrderedUuid} from './timeOrderedUuid';

afterEach(() => jest.restoreAllMocks());

test('matches the version 7 example of RFC 9562', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2022-02-22T19:22:22Z'));

  const actual = toTimeOrderedUuid('ffffffff-ffff-4cc3-98c4-dc0c0c07398f');

  expect(actual).toBe('017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
});
