import {useContext, useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {RevealFieldContext} from '../FieldScrollView';
import {useLatest} from '../useLatest';
import {isBlank, requiresValue} from './fieldRules';
import {useSubmitFormContext} from './Form';

/**
 * Registers the field `name` with the enclosing Form. `findError(value, limits)` adds the checks
 * of the field's type, and returns a message or undefined.
 */
export function useField(
  {
    name,
    label,
    hint,
    required,
    optional,
    rules,
    limits: ownLimits,
    onValueChange,
  },
  findError,
) {
  const {t} = useTranslation();
  const {form, fields, setFields} = useSubmitFormContext();
  const revealField = useContext(RevealFieldContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const limits = {...form.limits[name], ...ownLimits};
  const isRequired = required ?? (!optional && requiresValue(limits));

  const latestValidate = useLatest((value, values) => {
    const missingError =
      isRequired && isBlank(value)
        ? t('common:validation.required')
        : undefined;
    return (
      findError?.(value, limits) ??
      missingError ??
      rules?.validate?.(value, values) ??
      true
    );
  });
  const {field, fieldState} = useController({
    name,
    rules: {
      ...rules,
      validate: (value, values) => latestValidate.current(value, values),
    },
  });

  // All fields register again when one appears. Effects run in tree order, which keeps the list in it.
  const fieldCount = fields.length;
  useEffect(() => {
    setFields(mountedFields => [...mountedFields, inputRef]);
    return () =>
      setFields(mountedFields =>
        mountedFields.filter(fieldRef => fieldRef !== inputRef),
      );
  }, [setFields, fieldCount]);

  // react-hook-form focuses the first invalid field. One without a text input is scrolled to instead.
  const registerElement = field.ref;
  useEffect(() => {
    registerElement({
      focus() {
        if (inputRef.current) {
          inputRef.current.focus();
        } else {
          revealField(frameRef.current);
          revealField(null);
        }
      },
    });
  }, [registerElement, revealField]);

  function changeValue(value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return {
    value: field.value,
    onChange: changeValue,
    onBlur: field.onBlur,
    inputRef,
    nextInputRef: fields[fields.indexOf(inputRef) + 1],
    frameProps: {
      ref: frameRef,
      label: optional ? t('common:labels.optionalField', {label}) : label,
      hint,
      error: fieldState.error?.message,
    },
  };
}
