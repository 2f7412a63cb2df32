import {TextInput} from 'react-native';
import {formatPickerText, reportPickerText} from '../pickerText';

/** Stands in for the native picker: changeText picks a value, blur dismisses. */
export function FakeDateTimePicker(props) {
  return (
    <TextInput
      testID={props.testID}
      accessibilityLabel={props.accessibilityLabel}
      value={formatPickerText(props.value, props.mode)}
      onChangeText={text => reportPickerText(text, props)}
      onBlur={props.onDismiss}
    />
  );
}
