import {useWindowDimensions} from 'react-native';

import {useFormatters} from '../useFormatters';
import {ChooserField} from './ChooserField';
import {DateTimePickerSheet} from './DateTimePickerSheet';

// Below this width, in unscaled points, a weekday does not fit one of two fields in a row.
const MIN_WEEKDAY_WIDTH = 360;

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** The value is a calendar date, 'YYYY-MM-DD'. */
export function DateField({minimumDate, maximumDate, ...fieldProps}) {
  const {today, formatDate} = useFormatters();
  const {width, fontScale} = useWindowDimensions();

  function getLabel(date) {
    const hasRoomForWeekday =
      width / fontScale >= MIN_WEEKDAY_WIDTH &&
      date.startsWith(today.slice(0, 4));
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
