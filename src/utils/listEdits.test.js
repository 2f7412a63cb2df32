import {moveItem, removeItem, setItem} from './listEdits';

const ITEMS = Object.freeze(['a', 'b', 'c']);

test('removeItem drops the item at the index', () => {
  expect(removeItem(ITEMS, 1)).toEqual(['a', 'c']);
});

test.each([
  [1, ['a', 'x', 'c']],
  [3, ['a', 'b', 'c', 'x']],
])('setItem at index %i gives %j', (index, expected) => {
  expect(setItem(ITEMS, index, 'x')).toEqual(expected);
});

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 1, ['a', 'c', 'b']],
])('moveItem from %i to %i gives %j', (fromIndex, toIndex, expected) => {
  expect(moveItem(ITEMS, fromIndex, toIndex)).toEqual(expected);
});
