import {useFormatters} from '../../components';

const DATE_STYLES = {
  day: 'weekdayAbbreviated',
  week: 'short',
  month: 'monthAbbreviated',
};

/** Returns a function that labels each point of a report's chart by its period. */
export function useChartPoints() {
  const {formatDate} = useFormatters();
  return ({interval, points}) =>
    points.map(({startDate, value}) => ({
      label:
        interval === 'year'
          ? startDate.slice(0, 4)
          : formatDate(startDate, DATE_STYLES[interval]),
      value,
    }));
}
