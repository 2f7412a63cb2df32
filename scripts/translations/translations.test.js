const assert = require('node:assert/strict');
const {describe, it} = require('node:test');

const {compareLanguages, flattenLocale} = require('./catalog');
const {findErrorCodeProblems} = require('./contract');
const {extractReferences} = require('./references');
const {findMissingKeys, findUnusedKeys} = require('./usage');

function extractFromScreen(code) {
  return extractReferences({
    filePath: 'Screen.js',
    code: `useTranslation('leave'); ${code}`,
  });
}

function compareWithGerman(english, german) {
  return compareLanguages(
    {en: flattenLocale({leave: english}), de: flattenLocale({leave: german})},
    'en',
  );
}

describe('findMissingKeys', () => {
  it('reports a key that only another namespace has', () => {
    const actual = findMissingKeys(
      ['time:title'],
      extractFromScreen("t('title')"),
    );

    assert.deepEqual(actual, ['Screen.js:1: title is missing']);
  });

  it('checks both branches of a conditional key', () => {
    const actual = findMissingKeys(
      ['leave:add'],
      extractFromScreen("t(isNew ? 'add' : 'edit')"),
    );

    assert.deepEqual(actual, ['Screen.js:1: edit is missing']);
  });
});

describe('findUnusedKeys', () => {
  it('counts every key that a template can produce as used', () => {
    const keys = [
      'leave:status.pending',
      'leave:status.approved',
      'leave:title',
    ];

    const actual = findUnusedKeys(
      keys,
      extractFromScreen('t(`status.${status}`)'),
    );

    assert.deepEqual(actual, ['leave:title is unused']);
  });
});

describe('compareLanguages', () => {
  it('reports a key that a language lacks', () => {
    const actual = compareWithGerman({title: 'Leave'}, {});

    assert.deepEqual(actual, ['leave:title is missing in de']);
  });

  it('reports a plural key without its singular form', () => {
    const actual = compareWithGerman(
      {days_one: 'day', days_other: 'days'},
      {days_other: 'Tage'},
    );

    assert.deepEqual(actual, [
      'leave:days lacks its _one or _other form in de',
    ]);
  });

  it('reports a renamed variable', () => {
    const actual = compareWithGerman(
      {to: 'To {{name}}'},
      {to: 'An {{person}}'},
    );

    assert.deepEqual(actual, ['leave:to has other variables (person) in de']);
  });
});

describe('findErrorCodeProblems', () => {
  const serverSources = [
    {filePath: 'errors.go', code: 'const CodeOverlap = "leave_overlap"'},
  ];

  it('reports a server code without a text', () => {
    const actual = findErrorCodeProblems([], {appSources: [], serverSources});

    assert.deepEqual(actual, ['errors.go: errors.leave_overlap is missing']);
  });

  it('reports a text whose code does not exist', () => {
    const keys = ['leave:errors.leave_overlap', 'leave:errors.retired_code'];

    const actual = findErrorCodeProblems(keys, {appSources: [], serverSources});

    assert.deepEqual(actual, ['leave:errors.retired_code is unused']);
  });
});
