import {getISODay} from 'date-fns';

import {
  addCalendarDays,
  getCalendarYear,
  parseCalendarDate,
} from '../../utils/calendarDates';
import {findScheduleOn} from '../calendar/schedules';

/**
 * Returns `[{year, days, holidays}]` for each year of the range. `holidays` are those on a working
 * weekday. It repeats the server's rule so that the form works offline, and both are tested against
 * server/internal/leave/testdata/working_days.json.
 */
export function calculateCharges(
  {startDate, endDate, halfDay},
  {schedules, holidays},
) {
  const chargesByYear = new Map();
  for (let date = startDate; date <= endDate; date = addCalendarDays(date, 1)) {
    const year = getCalendarYear(date);
    const charge = chargesByYear.get(year) ?? {year, days: 0, holidays: []};
    chargesByYear.set(year, charge);

    const {weekdays} = findScheduleOn(schedules, date);
    if (!weekdays.includes(getISODay(parseCalendarDate(date)))) {
      continue;
    }
    const holiday = holidays.find(candidate => candidate.date === date);
    if (holiday) {
      charge.holidays.push(holiday);
    } else {
      charge.days += halfDay ? 0.5 : 1;
    }
  }
  return [...chargesByYear.values()];
}

export function sumDays(charges) {
  return charges.reduce((total, charge) => total + charge.days, 0);
}
