import {formatPickerText, reportPickerText} from '../pickerText';
import {inputStyle} from './inputStyle';

/** Stands in for @react-native-community/datetimepicker. */
export function DateTimeInput(props) {
  const {mode} = props;
  return (
    <input
      type={mode}
      data-testid={props.testID}
      aria-label={props.accessibilityLabel}
      // Uncontrolled, since a half-typed year is out of range and not reported.
      defaultValue={formatPickerText(props.value, mode)}
      min={formatPickerText(props.minimumDate, mode)}
      max={formatPickerText(props.maximumDate, mode)}
      onChange={({target}) => reportPickerText(target.value, props)}
      style={inputStyle}
    />
  );
}
