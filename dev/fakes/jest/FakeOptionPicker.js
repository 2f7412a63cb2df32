import {Children, useImperativeHandle, useState} from 'react';
import {Platform, Pressable, Text, View} from 'react-native';

/** Stands in for @react-native-picker/picker, with one radio per option. */
export function FakeOptionPicker({
  ref,
  testID,
  selectedValue,
  onValueChange,
  onBlur,
  children,
}) {
  // Android lists its options only in the dialog that focus() opens.
  const [isOpen, setIsOpen] = useState(Platform.OS !== 'android');
  useImperativeHandle(ref, () => ({focus: () => setIsOpen(true)}));

  return (
    <View testID={testID} onBlur={onBlur}>
      {isOpen &&
        Children.map(children, ({props: item}, index) => (
          <Pressable
            role="radio"
            aria-checked={item.value === selectedValue}
            onPress={() => onValueChange(item.value, index)}>
            <Text>{item.label}</Text>
          </Pressable>
        ))}
    </View>
  );
}

FakeOptionPicker.Item = () => null;
