import {FieldFrame} from './FieldFrame';
import {ScorePicker} from './ScorePicker';
import {useField} from './useField';

/** The value is a score from 1 to 5. */
export function ScoreField({disabled, ...fieldProps}) {
  const {value, onChange, frameProps} = useField(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <ScorePicker
        label={frameProps.label}
        value={value}
        onChange={disabled ? undefined : onChange}
        isInvalid={Boolean(frameProps.error)}
      />
    </FieldFrame>
  );
}
