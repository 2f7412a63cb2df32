const assert = require('node:assert/strict');
const {test} = require('node:test');

const {parseSetups} = require('./variants');

test('variants that differ only in color scheme share a setup', () => {
  const setups = parseSetups(['light-390-en', 'dark-320-de', 'dark-390-en']);

  const actual = setups.map(({name, colorSchemes}) => [name, colorSchemes]);

  assert.deepEqual(actual, [
    ['390-en', ['light', 'dark']],
    ['320-de', ['dark']],
  ]);
});

test('an unknown variant is refused by name', () => {
  assert.throws(() => parseSetups(['light-400-en']), /"light-400-en"/);
});
