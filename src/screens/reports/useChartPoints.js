import {useFormatters} from '../../components';

const MONTHS_PER_YEAR = 12;

const DATE_STYLES = {
  day: 'weekdayAbbreviated',
  week: 'dayMonth',
  month: 'monthAbbreviated',
};

/** Returns a function that gives each point of a report's chart a unique label for its period. */
export function useChartPoints() {
  const {formatDate} = useFormatters();
  return ({interval, points}) => {
    const repeatsMonths =
      interval === 'month' && points.length > MONTHS_PER_YEAR;
    const dateStyle = repeatsMonths
      ? 'monthYearAbbreviated'
      : DATE_STYLES[interval];
    return points.map(({startDate, value}) => ({
      label:
        interval === 'year'
          ? startDate.slice(0, 4)
          : formatDate(startDate, dateStyle),
      value,
    }));
  };
}
