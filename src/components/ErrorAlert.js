import {getErrorText, isConnectionError} from '../utils/errors';
import {InlineAlert} from './InlineAlert';

export function ErrorAlert({error, action}) {
  if (!error) {
    return null;
  }
  return (
    <InlineAlert
      icon={isConnectionError(error) ? 'wifi-off' : undefined}
      message={getErrorText(error)}
      action={action}
    />
  );
}
