import {toTimeOrderedUuid} from './timeOrderedUuid';

test('the result is the version 7 example of RFC 9562', () => {
  const randomUuid = '919108f7-52d1-4cc3-98c4-dc0c0c07398f';

  expect(toTimeOrderedUuid(randomUuid, 1645557742000)).toBe(
    '017f22e2-79b0-7cc3-98c4-dc0c0c07398f',
  );
});
