import {ScreenFallback} from '../../components';
import {
  useListCurrenciesQuery,
  useListTimeZonesQuery,
} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {formatUtcOffset, getTimeZoneCity} from './timeZoneLabels';

function toTimeZoneOption({name, offsetMinutes}) {
  return {
    value: name,
    label: getTimeZoneCity(name),
    description: joinDetails(
      name.replace(/_/g, ' '),
      formatUtcOffset(offsetMinutes),
    ),
  };
}

/** Calls `children({timeZones, currencies})` with the server's choices, and shows their loading or failure until then. */
export function OrganizationOptionsBoundary({title, children}) {
  const timeZonesQuery = useListTimeZonesQuery();
  const currenciesQuery = useListCurrenciesQuery();
  const incompleteQueries = [timeZonesQuery, currenciesQuery].filter(
    query => !query.data,
  );

  if (incompleteQueries.length > 0) {
    const refetch = () =>
      Promise.all(incompleteQueries.map(query => query.refetch()));
    return (
      <ScreenFallback
        variant="form"
        title={title}
        query={{...incompleteQueries[0], refetch}}
      />
    );
  }
  return children({
    timeZones: timeZonesQuery.data.items
      .map(toTimeZoneOption)
      .sort((first, second) => (first.label < second.label ? -1 : 1)),
    currencies: currenciesQuery.data.items.map(({code}) => ({
      value: code,
      label: code,
    })),
  });
}
