import {addCalendarDays} from '../../utils/calendarDates';

const MAX_RANGE_DAYS = 366;

export function getLatestEndDate(startDate) {
  return addCalendarDays(startDate, MAX_RANGE_DAYS - 1);
}

/** Returns whether both dates are set and form a range that one request may cover. */
export function isValidRange({startDate, endDate}) {
  return (
    Boolean(startDate && endDate) &&
    endDate >= startDate &&
    endDate <= getLatestEndDate(startDate)
  );
}

/** A pending or approved request occupies its dates and counts against the balance. */
export function isActiveRequest({status}) {
  return status === 'pending' || status === 'approved';
}

/** A request is upcoming up to and including its `endDate`. */
export function isUpcomingRequest({endDate}, today) {
  return endDate >= today;
}
