import {useTranslation} from 'react-i18next';

import {FilterChip} from './FilterChip';
import {DateRangeSheet} from './sheets/DateRangeSheet';
import {useSheet} from './sheets/useSheet';
import {useDateRangeLabel} from './useDateRangeLabel';

export function DateRangeChip({
  value,
  onChange,
  presets,
  allLabel,
  maxDayCount,
}) {
  const {t} = useTranslation();
  const getRangeLabel = useDateRangeLabel();
  const emptyLabel = allLabel ?? t('common:dateRange.title');
  const sheet = useSheet();

  return (
    <>
      <FilterChip
        label={value ? getRangeLabel(value) : emptyLabel}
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
