const {captureShot} = require('./capture');
const {openPhone} = require('./phone');

function printResult(label, {sameAs, findings = [], error}) {
  const lines = [
    sameAs ? `${label} is the same as ${sameAs}` : label,
    ...new Set(findings),
  ];
  if (error) {
    lines.push(`FAILED ${error.message}`);
    process.exitCode = 1;
  }
  console.log(lines.join('\n  '));
}

/** Returns the shots of `shots` that differ from all before them. */
async function captureGroup(shots, run) {
  const namesByContent = new Map();
  const distinctShots = [];
  for (const shot of shots) {
    const result = await captureShot({...run, shot, namesByContent});
    printResult(`${run.setup.name} ${shot.name}`, result);
    if (!result.sameAs) {
      distinctShots.push(shot);
    }
  }
  return distinctShots;
}

/** Captures `groups` on `workerCount` pages, and returns them without the repeated shots. */
async function captureSetup({groups, workerCount, ...run}) {
  await run.accounts.setLanguage(run.setup.language);
  const pendingGroups = [...groups];
  const distinctGroups = [];

  async function runWorker() {
    const phone = await openPhone(run);
    while (pendingGroups.length > 0) {
      const shots = pendingGroups.shift();
      distinctGroups.push(await captureGroup(shots, {...run, phone}));
    }
    await phone.close();
  }

  const length = Math.min(workerCount, groups.length);
  await Promise.all(Array.from({length}, runWorker));
  return distinctGroups;
}

module.exports = {captureSetup};
