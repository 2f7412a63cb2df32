import {interpretAmbiguousDate, sortRowsByChange} from './importRules';

test.each([
  ['03/04/2021', 'dayFirst', '2027-04-03'],
  ['03/04/2021', 'monthFirst', '2027-03-04'],
  ['3-4-21 09:00', 'dayFirst', '2027-04-03'],
  ['00/04/2021', 'dayFirst', null],
])('%s read as %s is %s', (text, dateOrder, expected) => {
  expect(interpretAmbiguousDate(text, dateOrder, '2027')).toBe(expected);
});

test('changed people precede new and unchanged ones', () => {
  const rows = ['unchanged', 'create', 'update'].map(change => ({change}));

  const actual = sortRowsByChange(rows).map(row => row.change);

  expect(actual).toEqual(['update', 'create', 'unchanged']);
});
