import {endOfDay, format, parse, setHours} from 'date-fns';
import {useCallback, useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

// No time zone changes its clocks on this day, so every time exists on it.
const TIME_REFERENCE_DATE = new Date(2001, 0, 10);

const parseValue = (text, mode) =>
  parse(text, PATTERNS[mode], TIME_REFERENCE_DATE);

/**
 * The picker takes and returns 'YYYY-MM-DD' or 'HH:mm', so that the device's
 * time zone cannot shift a value. With the presentation `dialog`, mounting it
 * opens the system dialog. With `inline`, the caller draws it in a sheet.
 */
export function createDateTimePicker({NativePicker, localize}) {
  const isDialog = Platform.OS === 'android';

  function Picker({
    mode,
    value,
    minimum,
    maximum,
    label,
    language,
    colorScheme,
    accentColor,
    onChange,
    onDismiss,
  }) {
    // Android resets its open dialog whenever a handler's identity changes.
    const handleValueChange = useStableCallback((event, date) =>
      onChange(format(date, PATTERNS[mode])),
    );
    const handleDismiss = useStableCallback(() => onDismiss?.());
    const parsedValue = parseValue(value, mode);

    const platformProps = isDialog
      ? {is24Hour: localize.uses24HourClock(), onError: handleDismiss}
      : {
          display: mode === 'date' ? 'inline' : 'spinner',
          locale: mode === 'date' ? language : undefined,
          themeVariant: colorScheme,
          accentColor,
          accessibilityLabel: label,
          style: styles.inline,
        };

    return (
      <NativePicker
        testID="date-time-picker"
        mode={mode}
        // Some zones skip midnight when daylight saving time starts.
        value={mode === 'date' ? setHours(parsedValue, 12) : parsedValue}
        minimumDate={minimum ? parseValue(minimum, 'date') : undefined}
        maximumDate={
          maximum ? endOfDay(parseValue(maximum, 'date')) : undefined
        }
        onValueChange={handleValueChange}
        onDismiss={handleDismiss}
        {...platformProps}
      />
    );
  }

  return {presentation: isDialog ? 'dialog' : 'inline', Picker};
}

function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

const styles = StyleSheet.create({
  inline: {alignSelf: 'center'},
});
