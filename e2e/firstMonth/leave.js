const {
  expect,
  fillField,
  fillLeaveRequest,
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
  pressButtons,
  submitCalendar,
  submitHoliday,
} = require('../support');

async function setUpLeave(page, {annualDays, holidayDate}) {
  await openMoreItem(page, 'Leave and holidays');
  await pressButton(page, /^Add leave type$/);
  await fillField(page, 'Name', 'Annual leave');
  await fillField(page, 'Days per year', String(annualDays));
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, `${annualDays} days a year`)).toBeVisible();
  await submitCalendar(page, 'Lisbon');
  await submitHoliday(page, {name: 'Founding day', date: holidayDate});
  await pressButtons(page, 'Back', 'Back');
}

async function requestLeave(page, dateRange) {
  await openTab(page, 'Home');
  await pressButton(page, /^New$/);
  await fillLeaveRequest(page, dateRange);
  await pressButton(page, 'Send request');
  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
}

module.exports = {requestLeave, setUpLeave};
