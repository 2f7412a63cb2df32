import {getMonthRange, listWeeks} from './monthGrid';

test('the month after 31 January is February', () => {
  const expected = {from: '2028-02-01', to: '2028-02-29'};

  expect(getMonthRange('2028-01-31', 1)).toEqual(expected);
});

test('a month that starts on a Sunday starts with the Monday before it', () => {
  const actual = listWeeks(getMonthRange('2027-08-01'));

  expect(actual).toHaveLength(6);
  expect(actual[0][0]).toBe('2027-07-26');
  expect(actual[5][6]).toBe('2027-09-05');
});
