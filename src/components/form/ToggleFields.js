import {CheckboxRow} from '../CheckboxRow';
import {ListSection} from '../ListSection';
import {SwitchRow} from '../SwitchRow';
import {FieldFrame} from './FieldFrame';
import {useField} from './useField';

function ToggleField({row: ToggleRow, disabled, ...fieldProps}) {
  const {value, onChange, frameProps} = useField({
    ...fieldProps,
    required: false,
  });
  const {label, hint, ...errorProps} = frameProps;
  return (
    <FieldFrame {...errorProps}>
      <ListSection>
        <ToggleRow
          label={label}
          hint={hint}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
        />
      </ListSection>
    </FieldFrame>
  );
}

export function SwitchField(fieldProps) {
  return <ToggleField {...fieldProps} row={SwitchRow} />;
}

export function CheckboxField(fieldProps) {
  return <ToggleField {...fieldProps} row={CheckboxRow} />;
}
