import {useTranslation} from 'react-i18next';

import {useFormatters} from './useFormatters';

/** Returns a function that names a range by its preset, or else by its dates. */
export function useDateRangeLabel() {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  return ({from, to, preset}) =>
    preset
      ? t(`common:dateRange.presets.${preset}`)
      : formatDateRange(from, to, 'short');
}
