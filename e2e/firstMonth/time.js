const {
  chooseDate,
  chooseOption,
  chooseTime,
  expect,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
} = require('../support');

async function logTime(page, {projectName, date, start, end}) {
  await pressButton(page, 'Log time');
  await chooseOption(page, 'Project', projectName);
  await chooseDate(page, 'Date', date);
  await chooseTime(page, 'Start', start);
  await chooseTime(page, 'End', end);
  await pressButton(page, 'Save');
  await expect(getButton(page, `${start} – ${end}`)).toBeVisible();
}

async function submitLastWeek(page, entries) {
  await openTab(page, 'Time');
  await pressButton(page, 'Previous week');
  for (const entry of entries) {
    await logTime(page, entry);
  }
  await pressButton(page, 'Submit week');
  await pressSheetButton(page, /^Submit$/);
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
}

module.exports = {submitLastWeek};
