import {useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';

/**
 * With the presentation `dialog`, mounting the picker opens Android's list.
 * With `inline`, the caller draws the iOS wheel in a sheet.
 */
export function createOptionPicker(NativePicker) {
  const isDialog = Platform.OS === 'android';

  function Picker({
    options,
    value,
    label,
    textColor,
    fontFamily,
    onChange,
    onDismiss,
  }) {
    const pickerRef = useRef(null);
    useEffect(() => {
      if (isDialog) {
        pickerRef.current?.focus();
      }
    }, []);

    // Android reports a selection before the blur that closes the dialog.
    const platformProps = isDialog
      ? {mode: 'dialog', prompt: label, onBlur: onDismiss, style: styles.hidden}
      : {itemStyle: {color: textColor, fontFamily}};
    const selectedIndex = options.findIndex(option => option.value === value);

    function handleValueChange(_, index) {
      // Android reports the index -1 when its list has no selection.
      if (index >= 0) {
        onChange(options[index].value);
      }
    }

    // The native side is given indexes, since iOS turns values into strings.
    return (
      <NativePicker
        ref={pickerRef}
        testID="option-picker"
        accessibilityLabel={label}
        selectedValue={String(Math.max(selectedIndex, 0))}
        onValueChange={handleValueChange}
        {...platformProps}>
        {options.map((option, index) => (
          <NativePicker.Item
            key={String(option.value)}
            label={option.label}
            value={String(index)}
          />
        ))}
      </NativePicker>
    );
  }

  return {presentation: isDialog ? 'dialog' : 'inline', Picker};
}

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
