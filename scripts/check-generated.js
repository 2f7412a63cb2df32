// Fails when `npm run generate` changes a file, which means that generated code was stale.
const {execFileSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const fs = require('node:fs');

function hashFiles() {
  const listing = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard'],
    {encoding: 'utf8'},
  );
  const filePaths = listing.split('\0').filter(fs.existsSync);
  return new Map(
    filePaths.map(filePath => [
      filePath,
      createHash('sha256').update(fs.readFileSync(filePath)).digest('hex'),
    ]),
  );
}

const hashesBefore = hashFiles();
execFileSync('npm', ['run', '--silent', 'generate'], {stdio: 'inherit'});
const stalePaths = [...hashFiles()]
  .filter(([filePath, hash]) => hashesBefore.get(filePath) !== hash)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  console.error(
    `Generated code was stale and has been rewritten. Commit:\n${stalePaths.join('\n')}`,
  );
  process.exitCode = 1;
} else {
  console.log('Generated code is current.');
}
