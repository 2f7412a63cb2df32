import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

import {applyFieldErrors} from '../../utils/errors';
import {showSuccessMessage} from '../useAction';
import {useExclusiveTask} from '../useExclusiveTask';

/**
 * react-hook-form's `useForm` with the behavior that every form shares: one request at a time,
 * server errors at their fields, and a toast. `limits` are a schema's generated constraints.
 * `submit(extra)` validates, then calls `onSubmit(values, extra)`, which rejects with an API error.
 * With `submitsOnReturn: false`, the return key of the last field only closes the keyboard.
 */
export function useSubmitForm({
  limits = {},
  onSubmit,
  onSuccess,
  successMessage,
  errorFields,
  submitsOnReturn = true,
  ...formOptions
}) {
  const form = useForm(formOptions);
  const [runTask, isSaving] = useExclusiveTask();
  const [submitError, setSubmitError] = useState(null);

  // `onSuccess` navigates before `isDirty` renders as false, so the discard guard reads this ref.
  const isSavedRef = useRef(false);
  useEffect(() => {
    isSavedRef.current = false;
  });

  async function readValidValues() {
    let validValues = null;
    await form.handleSubmit(values => {
      validValues = values;
    })();
    return validValues;
  }

  async function saveForm(extra) {
    setSubmitError(null);
    const values = await readValidValues();
    if (!values) {
      return;
    }
    let result;
    try {
      result = await onSubmit(values, extra);
    } catch (error) {
      setSubmitError(error);
      applyFieldErrors(error, form, errorFields);
      return;
    }
    form.reset(form.getValues());
    isSavedRef.current = true;
    showSuccessMessage(successMessage, result);
    onSuccess?.(result, values);
  }

  return {
    ...form,
    limits,
    submitsOnReturn,
    isSaving,
    submitError,
    hasUnsavedChanges: form.formState.isDirty,
    isSaved: () => isSavedRef.current,
    submit: extra => runTask(() => saveForm(extra)),
  };
}
