import {useState} from 'react';

import {ChooserField} from './ChooserField';

/**
 * A field whose value is the id of a record. `renderChooser({visible, onClose, selectedId, onSelect})`
 * draws the sheet. The name comes from the chosen record, then from `records`, then from `initialName`.
 * `onValueChange` receives the record, or null.
 */
export function RecordField({
  records = [],
  getName,
  initialName = '',
  renderChooser,
  onValueChange,
  ...fieldProps
}) {
  const [chosenRecord, setChosenRecord] = useState(null);

  function getLabel(id) {
    const record = [chosenRecord, ...records].find(item => item?.id === id);
    return record ? getName(record) : initialName;
  }

  function renderSheet({value, onChange, ...sheetProps}) {
    function selectRecord(record) {
      setChosenRecord(record);
      onChange(record?.id ?? null);
      if (record) {
        onValueChange?.(record);
      }
    }
    return renderChooser({
      ...sheetProps,
      selectedId: value,
      onSelect: selectRecord,
    });
  }

  return (
    <ChooserField
      {...fieldProps}
      getLabel={getLabel}
      renderSheet={renderSheet}
      onValueChange={id => id === null && onValueChange?.(null)}
    />
  );
}
