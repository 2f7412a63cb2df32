import {inputStyle} from './inputStyle';

/** Stands in for @react-native-picker/picker. */
export function SelectInput(props) {
  return (
    <select
      data-testid={props.testID}
      aria-label={props.accessibilityLabel}
      value={props.selectedValue}
      onChange={({target}) =>
        props.onValueChange(target.value, target.selectedIndex)
      }
      style={inputStyle}>
      {props.children}
    </select>
  );
}

SelectInput.Item = function Item({label, value}) {
  return <option value={value}>{label}</option>;
};
