import {useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

/** Returns the `getSection` of a list of entries. With `days`, a title also has its day's total. */
export function useDayTitle(days) {
  const {formatDateTitle, formatDuration, formatRelativeDay, today} =
    useFormatters();
  return ({date}) => {
    const day = days?.find(candidate => candidate.date === date);
    return joinDetails(
      date === today
        ? formatRelativeDay(date, {capitalize: true})
        : formatDateTitle(date, 'weekdayLong'),
      day && formatDuration(day.minutes),
    );
  };
}
