import {useEffect, useRef} from 'react';

import {isStaleError} from '../../utils/errors';
import {useSubmitForm} from './useSubmitForm';

/**
 * `useSubmitForm` for a `record` that others can change meanwhile, or for a new one when it is
 * undefined. The values carry the `updatedAt` that they are based on. Untouched fields follow the
 * record, but an edited form takes a newer version only after the server refused it as stale.
 */
export function useEditForm({record, toValues, ...formOptions}) {
  const recordValues = {...toValues(record), updatedAt: record?.updatedAt};
  const form = useSubmitForm({...formOptions, defaultValues: recordValues});
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const appliedValuesRef = useRef(recordValues);

  useEffect(() => {
    const appliedValues = appliedValuesRef.current;
    const isSameVersion = appliedValues.updatedAt === recordValues.updatedAt;
    const mayFollow =
      isSameVersion || !isEdited || isStaleError(form.submitError);
    if (
      mayFollow &&
      JSON.stringify(appliedValues) !== JSON.stringify(recordValues)
    ) {
      appliedValuesRef.current = recordValues;
      form.reset(recordValues, {keepDirtyValues: true, keepErrors: true});
    }
  });

  return form;
}
