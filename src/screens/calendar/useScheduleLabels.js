import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components';
import {addCalendarDays, getWeekStart} from '../../utils/calendarDates';

const MIN_RANGE_LENGTH = 3;

export function useScheduleLabels() {
  const {t} = useTranslation('calendar');
  const {today, formatDate, formatDateTitle, formatHours, formatList} =
    useFormatters();

  function getWeekdayDate(isoWeekday) {
    return addCalendarDays(getWeekStart(today), isoWeekday - 1);
  }

  function formatWeekday(isoWeekday, style = 'weekday') {
    return formatDate(getWeekdayDate(isoWeekday), style);
  }

  function formatWeekdayTitle(isoWeekday) {
    return formatDateTitle(getWeekdayDate(isoWeekday), 'weekday');
  }

  /** `weekdays` is ascending. */
  function formatWeekdays(weekdays) {
    const [first, last] = [weekdays[0], weekdays[weekdays.length - 1]];
    const isRange =
      weekdays.length >= MIN_RANGE_LENGTH &&
      last - first + 1 === weekdays.length;
    return isRange
      ? t('schedule.weekdayRange', {
          first: formatWeekday(first),
          last: formatWeekday(last),
        })
      : formatList(
          weekdays.map(weekday => formatWeekday(weekday, 'weekdayAbbreviated')),
        );
  }

  function formatWorkingHours({weekdays, hoursPerDay}) {
    return t('schedule.hours', {
      daily: formatHours(hoursPerDay),
      weekly: formatHours(hoursPerDay * weekdays.length),
    });
  }

  return {formatWeekdayTitle, formatWeekdays, formatWorkingHours};
}
