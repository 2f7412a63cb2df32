import {useFormatters} from '../useFormatters';
import {useIsNarrow} from '../useIsNarrow';
import {ChooserField} from './ChooserField';
import {DateTimePickerSheet} from './DateTimePickerSheet';

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** The value is a calendar date, 'YYYY-MM-DD'. */
export function DateField({minimumDate, maximumDate, ...fieldProps}) {
  const {today, formatDate} = useFormatters();
  const isNarrow = useIsNarrow();

  function getLabel(date) {
    const hasRoomForWeekday = !isNarrow && date.startsWith(today.slice(0, 4));
    return formatDate(date, hasRoomForWeekday ? 'weekdayShort' : 'short');
  }

  return (
    <ChooserField
      {...fieldProps}
      icon="calendar"
      getLabel={getLabel}
      renderSheet={({value, ...sheetProps}) => (
        <DateTimePickerSheet
          {...sheetProps}
          label={fieldProps.label}
          value={clampDate(value || today, minimumDate, maximumDate)}
          minimum={minimumDate}
          maximum={maximumDate}
        />
      )}
    />
  );
}
