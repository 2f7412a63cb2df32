import {useFormState} from 'react-hook-form';

import {isConnectionError} from '../../utils/errors';
import {InlineAlert} from '../InlineAlert';
import {useSubmitFormContext} from './Form';

/** The server error that belongs to no field. */
export function FormError() {
  const {form} = useSubmitFormContext();
  const message = useFormState().errors.root?.server?.message;
  if (!message) {
    return null;
  }
  return (
    <InlineAlert
      icon={isConnectionError(form.submitError) ? 'wifi-off' : undefined}
      message={message}
    />
  );
}
