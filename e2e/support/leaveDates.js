const {addDays, format, nextMonday} = require('date-fns');

/**
 * Returns a date in June of the year of `dates.today`, so that a leave request is charged to
 * the current balance on any day of the year. Indexes 0 and 0 are June's first Monday.
 */
function getJuneDate(dates, weekIndex, dayIndex) {
  const lastOfMay = new Date(Number(dates.today.slice(0, 4)), 4, 31);
  const date = addDays(nextMonday(lastOfMay), weekIndex * 7 + dayIndex);
  return format(date, 'yyyy-MM-dd');
}

module.exports = {getJuneDate};
