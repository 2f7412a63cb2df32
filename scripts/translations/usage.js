function findMissingKeys(keys, references) {
  return references
    .filter(
      ({isCall, pattern}) => isCall && !keys.some(key => pattern.test(key)),
    )
    .map(({location, text}) => `${location}: ${text} is missing`);
}

function findUnusedKeys(keys, references) {
  return keys
    .filter(key => !references.some(({pattern}) => pattern.test(key)))
    .map(key => `${key} is unused`);
}

module.exports = {findMissingKeys, findUnusedKeys};
