// Usage: npm run lint:translations -- [namespace…]
// Fails on a key that is missing, unused or different between languages.
const fs = require('node:fs');
const path = require('node:path');
const YAML = require('yaml');

const {ROOT_DIRECTORY} = require('../dev/stack/paths');
const {compareLanguages, flattenLocale} = require('./translations/catalog');
const {
  findEnumProblems,
  findErrorCodeProblems,
} = require('./translations/contract');
const {listLanguages, readLocale} = require('./translations/locales');
const {extractReferences} = require('./translations/references');
const {findMissingKeys, findUnusedKeys} = require('./translations/usage');

const BASE_LANGUAGE = 'en';

function readSources(directory, isIncluded) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
    .map(file => path.join(directory, file))
    .filter(isIncluded)
    .map(filePath => ({
      filePath,
      code: fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'),
    }));
}

function findProblems() {
  const catalogs = Object.fromEntries(
    listLanguages().map(language => [
      language,
      flattenLocale(readLocale(language)),
    ]),
  );
  const keys = [...catalogs[BASE_LANGUAGE].keys()];
  const appSources = readSources(
    'src',
    file => /\.js$/.test(file) && !/\.test\.js$|testing|generated/.test(file),
  );
  const serverSources = readSources(
    'server/internal',
    file => /\.go$/.test(file) && !/_test\.go$|gen\.go$/.test(file),
  );
  const references = appSources.flatMap(extractReferences);
  const contract = YAML.parse(
    fs.readFileSync(
      path.join(ROOT_DIRECTORY, 'server/api/openapi.yaml'),
      'utf8',
    ),
  );

  return [
    ...compareLanguages(catalogs, BASE_LANGUAGE),
    ...findMissingKeys(keys, references),
    ...findUnusedKeys(keys, references),
    ...findEnumProblems(keys, contract.components.schemas),
    ...findErrorCodeProblems(keys, {appSources, serverSources}),
  ];
}

const namespaces = process.argv.slice(2);
const problems = findProblems().filter(
  problem =>
    namespaces.length === 0 ||
    namespaces.some(namespace => problem.includes(namespace)),
);
console.log(problems.join('\n') || 'Translations are complete.');
process.exitCode = problems.length > 0 ? 1 : 0;
