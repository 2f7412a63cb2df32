import {TextField} from '../form/TextField';
import {Text} from '../Text';
import {FormSheet} from './FormSheet';

/** Asks for one text, such as the comment of a rejection. `name` is the API field that receives it. */
export function TextPromptSheet({
  label,
  message,
  name = 'text',
  initialValue = '',
  required = true,
  maxLength,
  multiline = true,
  inputProps,
  onSubmit,
  ...sheetProps
}) {
  return (
    <FormSheet
      {...sheetProps}
      defaultValues={{[name]: initialValue}}
      limits={{[name]: {maxLength}}}
      onSubmit={values => onSubmit(values[name].trim())}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <TextField
        name={name}
        label={label}
        required={required}
        optional={!required}
        multiline={multiline}
        autoFocus
        {...inputProps}
      />
    </FormSheet>
  );
}
