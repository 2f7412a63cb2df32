import {ChooserField} from './ChooserField';
import {DateTimePickerSheet} from './DateTimePickerSheet';

const DEFAULT_TIME = '09:00';

/** The value is a time of day, 'HH:mm'. */
export function TimeField(fieldProps) {
  return (
    <ChooserField
      {...fieldProps}
      icon="clock"
      getLabel={time => time}
      renderSheet={({value, ...sheetProps}) => (
        <DateTimePickerSheet
          {...sheetProps}
          mode="time"
          label={fieldProps.label}
          value={value || DEFAULT_TIME}
        />
      )}
    />
  );
}
