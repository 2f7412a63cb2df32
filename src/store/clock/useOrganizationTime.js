import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectToday, selectUtcOffsets} from './clockSlice';
import {convertToInstant, convertToLocal} from './utcOffsets';

/** Returns the organization's date as `YYYY-MM-DD`. */
export function useToday() {
  return useSelector(selectToday);
}

export function useOrganizationTime() {
  const today = useToday();
  const periods = useSelector(selectUtcOffsets);
  return useMemo(
    () => ({
      today,
      toLocal: instant => convertToLocal(periods, instant),
      toInstant: (date, time) => convertToInstant(periods, date, time),
    }),
    [today, periods],
  );
}
