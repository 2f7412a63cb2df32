const {getVisibleText} = require('./app');

/** Locates the figure that follows `label` in a report's summary. */
function getReportTotal(page, label) {
  return getVisibleText(page, label).locator('+ *');
}

module.exports = {getReportTotal};
