import {matchesSearch} from './useChooserQuery';

describe('matchesSearch', () => {
  it.each([
    ['Tomás Keller', 'tomas ', true],
    ['Chloe Martin', 'CHLOÉ', true],
    ['李明', '李', true],
    ['Tomás Keller', 'thomas', false],
  ])('matches %s against %s as %s', (text, search, expected) => {
    expect(matchesSearch(text, search)).toBe(expected);
  });
});
