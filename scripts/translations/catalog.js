const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const REQUIRED_PLURAL_FORMS = ['one', 'other'];

function listEntries(value, key) {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value).flatMap(([name, child]) =>
    listEntries(child, key.endsWith(':') ? key + name : `${key}.${name}`),
  );
}

/** Returns a Map from `namespace:key` to its texts by plural form, where '' is a key with no forms. */
function flattenLocale(locale) {
  const catalog = new Map();
  const entries = Object.entries(locale).flatMap(([namespace, tree]) =>
    listEntries(tree, `${namespace}:`),
  );
  for (const [suffixedKey, text] of entries) {
    const key = suffixedKey.replace(PLURAL_SUFFIX_PATTERN, '');
    const form = suffixedKey.slice(key.length + 1);
    catalog.set(key, {...catalog.get(key), [form]: text});
  }
  return catalog;
}

/** A language may spell out the count, so `count` is not compared. */
function listVariables(texts) {
  const matches = Object.values(texts)
    .join()
    .matchAll(/\{\{-?\s*(\w+)/g);
  const names = [...matches]
    .map(match => match[1])
    .filter(name => name !== 'count');
  return [...new Set(names)].sort().join(', ');
}

function describeDifference(texts, baseTexts) {
  if (!texts) {
    return 'is missing';
  }
  if (!baseTexts) {
    return 'exists only';
  }
  if (Object.values(texts).includes('')) {
    return 'is empty';
  }
  if (!texts[''] && !REQUIRED_PLURAL_FORMS.every(form => texts[form])) {
    return 'lacks its _one or _other form';
  }
  if (listVariables(texts) !== listVariables(baseTexts)) {
    return `has other variables (${listVariables(texts)})`;
  }
  return null;
}

function compareLanguages(catalogs, baseLanguage) {
  const baseCatalog = catalogs[baseLanguage];
  return Object.entries(catalogs).flatMap(([language, catalog]) =>
    [...new Set([...baseCatalog.keys(), ...catalog.keys()])].flatMap(key => {
      const difference = describeDifference(
        catalog.get(key),
        baseCatalog.get(key),
      );
      return difference ? [`${key} ${difference} in ${language}`] : [];
    }),
  );
}

module.exports = {compareLanguages, flattenLocale};
