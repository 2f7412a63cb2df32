// Builds the release bundle of each phone platform, compiles it with hermesc and inspects it.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {PASSWORD} = require('../dev/accounts');
const {LOGIN_KEYS, getEmail} = require('../dev/demo/people');
const {CACHE_DIRECTORY, ROOT_DIRECTORY} = require('../dev/stack/paths');

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|scripts)\/|node_modules\/(react-native-web|react-dom)\//;
const FORBIDDEN_TEXTS = [PASSWORD, ...Object.values(LOGIN_KEYS).map(getEmail)];
const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function compileBundle(bundlePath) {
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of a native release build, where the source map replaces embedded debug data.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function findForbiddenContent(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const code = fs.readFileSync(bundlePath, 'utf8');
  return [
    ...sources
      .map(source => path.relative(ROOT_DIRECTORY, source))
      .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...FORBIDDEN_TEXTS.filter(text => code.includes(text)),
  ];
}

function checkPlatform(platform) {
  const bundlePath = buildBundle(platform);
  const {size} = fs.statSync(compileBundle(bundlePath));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);

  const problems = findForbiddenContent(bundlePath).map(
    content => `${platform}: the bundle contains ${content}`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(`${platform}: ${size} bytes exceed ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const problem of PLATFORMS.flatMap(checkPlatform)) {
  console.error(problem);
  process.exitCode = 1;
}
