const fs = require('node:fs');
const path = require('node:path');

const {ROOT_DIRECTORY} = require('../../dev/stack/paths');

const LOCALE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/i18n/locales');

function listLanguages() {
  return fs.readdirSync(LOCALE_DIRECTORY);
}

/** Returns the translations of `language` by namespace. */
function readLocale(language) {
  const directory = path.join(LOCALE_DIRECTORY, language);
  const files = fs
    .readdirSync(directory)
    .filter(file => file.endsWith('.json'));
  return Object.fromEntries(
    files.map(file => [
      path.parse(file).name,
      require(path.join(directory, file)),
    ]),
  );
}

module.exports = {listLanguages, readLocale};
