import {useState} from 'react';

import {getErrorText} from '../utils/errors';
import {showErrorToast} from './toasts';
import {useAction} from './useAction';

/**
 * Returns `[value, changeValue]` for `record[field]`, which the async `saveValue(value)` stores.
 * The new value shows from the call until `record` is refetched or the save fails.
 */
export function useOptimisticValue(record, field, saveValue, {successMessage}) {
  const [lastChange, setLastChange] = useState(null);
  const [changeValue] = useAction(
    value => {
      setLastChange({record, value});
      return saveValue(value);
    },
    {
      successMessage,
      onError: error => {
        setLastChange(null);
        showErrorToast(getErrorText(error));
      },
    },
  );
  return [
    lastChange?.record === record ? lastChange.value : record[field],
    changeValue,
  ];
}
