import {useTranslation} from 'react-i18next';

import {FilterChip} from './FilterChip';
import {DateRangeSheet} from './sheets/DateRangeSheet';
import {useSheet} from './sheets/useSheet';
import {useFormatters} from './useFormatters';

export function DateRangeChip({
  value,
  onChange,
  presets,
  allLabel,
  maxDayCount,
}) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  const sheet = useSheet();

  function getLabel() {
    if (!value) {
      return allLabel ?? t('common:dateRange.title');
    }
    return value.preset
      ? t(`common:dateRange.presets.${value.preset}`)
      : formatDateRange(value.from, value.to, 'short');
  }

  return (
    <>
      <FilterChip
        label={getLabel()}
        active={Boolean(value)}
        onPress={sheet.open}
      />
      <DateRangeSheet
        {...sheet.props}
        value={value}
        onChange={onChange}
        presets={presets}
        maxDayCount={maxDayCount}
        allLabel={allLabel}
      />
    </>
  );
}
