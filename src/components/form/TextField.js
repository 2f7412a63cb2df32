import {useTranslation} from 'react-i18next';

import {FieldInput} from './FieldInput';
import {findTextError, isBlank} from './fieldRules';
import {useField} from './useField';

const VERBATIM_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

const INPUT_PROPS_BY_TYPE = {
  text: {autoCapitalize: 'sentences'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email'},
  url: {...VERBATIM_PROPS, inputMode: 'url'},
  code: {
    ...VERBATIM_PROPS,
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
  },
  password: VERBATIM_PROPS,
};

/** Text over `maxLength` gets an error and is never cut, so a paste loses nothing. */
export function TextField({
  name,
  label,
  hint,
  required,
  optional,
  rules,
  limits,
  onValueChange,
  type = 'text',
  ...inputProps
}) {
  const {t} = useTranslation();
  const field = useField(
    {name, label, hint, required, optional, rules, limits, onValueChange},
    (text, fieldLimits) =>
      isBlank(text)
        ? undefined
        : findTextError(text, {...fieldLimits, format: type}, t),
  );
  return (
    <FieldInput
      field={field}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      {...INPUT_PROPS_BY_TYPE[type]}
      {...inputProps}
    />
  );
}
