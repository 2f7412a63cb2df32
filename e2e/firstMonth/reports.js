const {expect, getReportTotal, openSegment} = require('../support');

/** Starts on Reports. `totalLabel` is the caption above the report's total. */
async function expectReportTotal(page, reportName, totalLabel, expectedTotal) {
  await openSegment(page, reportName);
  await expect(getReportTotal(page, totalLabel)).toHaveText(expectedTotal);
}

module.exports = {expectReportTotal};
