import {getErrorText} from '../utils/errors';
import {showErrorToast, showToast} from './toasts';
import {useExclusiveTask} from './useExclusiveTask';

const showError = error => showErrorToast(getErrorText(error));

/** `successMessage` is text, or a function of the result. */
export function showSuccessMessage(successMessage, result) {
  const message =
    typeof successMessage === 'function'
      ? successMessage(result)
      : successMessage;
  if (message) {
    showToast(message);
  }
}

/** Returns `[runAction, isBusy]` for an async `action`, with a toast for its success or its error. */
export function useAction(
  action,
  {successMessage, onSuccess, onError = showError} = {},
) {
  const [runTask, isBusy] = useExclusiveTask();

  async function performAction(args) {
    let result;
    try {
      result = await action(...args);
    } catch (error) {
      onError(error);
      return;
    }
    showSuccessMessage(successMessage, result);
    onSuccess?.(result);
  }

  return [(...args) => runTask(() => performAction(args)), isBusy];
}
