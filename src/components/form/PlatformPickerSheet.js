import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {BottomSheet} from '../sheets/BottomSheet';
import {useOpenCount} from '../sheets/useOpenCount';
import {WheelArea} from '../sheets/WheelArea';

function InlinePickerSheet({
  Picker,
  pickerProps,
  initialValue,
  onConfirm,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(initialValue);
  return (
    <BottomSheet
      {...sheetProps}
      title={pickerProps.label}
      scroll={false}
      footer={
        <Button
          label={t('common:actions.done')}
          onPress={() => onConfirm(draft)}
        />
      }>
      <WheelArea>
        <Picker {...pickerProps} value={draft} onChange={setDraft} />
      </WheelArea>
    </BottomSheet>
  );
}

/** Shows a device picker `adapter` as its platform expects: a system dialog, or inline in a sheet. */
export function PlatformPickerSheet({
  adapter,
  pickerProps,
  initialValue,
  onChange,
  visible,
  onClose,
}) {
  const openCount = useOpenCount(visible);
  const {presentation, Picker} = adapter;

  function confirmValue(value) {
    onClose();
    onChange(value);
  }

  if (presentation === 'dialog') {
    return visible ? (
      <Picker
        {...pickerProps}
        value={initialValue}
        onChange={confirmValue}
        onDismiss={onClose}
      />
    ) : null;
  }
  return openCount > 0 ? (
    <InlinePickerSheet
      key={openCount}
      Picker={Picker}
      pickerProps={pickerProps}
      initialValue={initialValue}
      onConfirm={confirmValue}
      visible={visible}
      onClose={onClose}
    />
  ) : null;
}
