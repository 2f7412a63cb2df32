import {useSheet} from '../sheets/useSheet';
import {FieldButton} from './FieldButton';
import {isBlank} from './fieldRules';
import {useField} from './useField';

/** A field whose value is chosen in the sheet that `renderSheet({visible, onClose, value, onChange})` draws. */
export function ChooserField({
  getLabel,
  renderSheet,
  placeholder,
  icon,
  disabled,
  ...fieldProps
}) {
  const {value, onChange, frameProps} = useField(fieldProps);
  const sheet = useSheet();
  return (
    <FieldButton
      {...frameProps}
      text={isBlank(value) ? '' : getLabel(value)}
      placeholder={placeholder}
      icon={icon}
      disabled={disabled}
      onPress={sheet.open}
      onClear={fieldProps.optional ? () => onChange(null) : undefined}>
      {renderSheet({...sheet.props, value, onChange})}
    </FieldButton>
  );
}
