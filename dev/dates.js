const {TZDate} = require('@date-fns/tz');
const {addBusinessDays, addDays, format, startOfISOWeek} = require('date-fns');

/** Returns functions that give dates relative to today in `timeZone`, as `YYYY-MM-DD`. */
function createDates(timeZone) {
  const now = TZDate.tz(timeZone);
  const formatDate = date => format(date, 'yyyy-MM-dd');

  return {
    today: formatDate(now),
    getDate: dayOffset => formatDate(addDays(now, dayOffset)),
    getWorkday: workdayOffset =>
      formatDate(addBusinessDays(now, workdayOffset)),
    /** `dayIndex` 0 is Monday, and `weekOffset` 0 is the current week. */
    getWeekday: (weekOffset, dayIndex = 0) =>
      formatDate(addDays(startOfISOWeek(now), weekOffset * 7 + dayIndex)),
    /** Returns the RFC 3339 instant of `time` (`HH:mm`) on `date`. */
    getInstant(date, time) {
      const [year, month, day] = date.split('-').map(Number);
      const [hour, minute] = time.split(':').map(Number);
      const local = new TZDate(year, month - 1, day, hour, minute, timeZone);
      return new Date(local.getTime()).toISOString();
    },
  };
}

module.exports = {createDates};
