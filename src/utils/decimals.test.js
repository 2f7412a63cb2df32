import {parseDecimal} from './decimals';

test.each([
  ['14,50', '14.50'],
  ['14.50', '14.50'],
  [' 007 ', '7'],
  [',5', '0.5'],
  ['14,', '14'],
  ['-2,5', '-2.5'],
  ['1,234', '1.234'],
  ['1,234.56', '1234.56'],
  ['1.234,56', '1234.56'],
  ['1 234,56', '1234.56'],
  ['1.234.567', '1234567'],
])('parseDecimal reads %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-', '.', 'abc', '1e5', '1,2,3', '14,50.2', '12 €'])(
  'parseDecimal returns null for %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
