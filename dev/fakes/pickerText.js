import {format, isValid, parse} from 'date-fns';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export function formatPickerText(date, mode) {
  return date && format(date, PATTERNS[mode]);
}

/** Reports `text` as the native picker would: a Date, and only within range. */
export function reportPickerText(text, pickerProps) {
  const {mode, value, minimumDate, maximumDate, onValueChange} = pickerProps;
  const date = parse(text, PATTERNS[mode], value);
  const isOutOfRange = date < minimumDate || date > maximumDate;
  if (isValid(date) && !isOutOfRange) {
    onValueChange({nativeEvent: {timestamp: date.getTime()}}, date);
  }
}
