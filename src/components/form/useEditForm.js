import {useEffect} from 'react';

import {isStaleError} from '../../utils/errors';
import {useLatest} from '../useLatest';
import {useSubmitForm} from './useSubmitForm';

/**
 * `useSubmitForm` for a `record` that others can change meanwhile, or for a new one when it is
 * undefined. The values carry the `updatedAt` that they are based on. An untouched form follows the
 * record. An edited one does so only after the server refused it as stale, and keeps the edited fields.
 */
export function useEditForm({record, toValues, ...formOptions}) {
  const recordValues = {...toValues(record), updatedAt: record?.updatedAt};
  const form = useSubmitForm({...formOptions, defaultValues: recordValues});
  const latestValues = useLatest(recordValues);
  const {getValues, reset} = form;
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const followsRecord = !isEdited || isStaleError(form.submitError);
  const {updatedAt} = recordValues;

  useEffect(() => {
    if (followsRecord && getValues('updatedAt') !== updatedAt) {
      reset(latestValues.current, {keepDirtyValues: true, keepErrors: true});
    }
  }, [followsRecord, getValues, latestValues, reset, updatedAt]);

  return form;
}
