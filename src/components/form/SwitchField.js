import {ListSection} from '../ListSection';
import {SwitchRow} from '../SwitchRow';
import {FieldFrame} from './FieldFrame';
import {useField} from './useField';

export function SwitchField({disabled, ...fieldProps}) {
  const {value, onChange, frameProps} = useField({
    ...fieldProps,
    required: false,
  });
  const {label, hint, ...errorProps} = frameProps;
  return (
    <FieldFrame {...errorProps}>
      <ListSection>
        <SwitchRow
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
