const {expect, getVisibleText, openSegment} = require('../support');

/** Starts on Reports. `totalLabel` is the caption above the report's total. */
async function expectReportTotal(page, reportName, totalLabel, expectedTotal) {
  await openSegment(page, reportName);
  const total = getVisibleText(page, totalLabel).locator('+ *');
  await expect(total).toHaveText(expectedTotal);
}

module.exports = {expectReportTotal};
