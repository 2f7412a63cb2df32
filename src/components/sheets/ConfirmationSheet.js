import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {ErrorAlert} from '../ErrorAlert';
import {Text} from '../Text';
import {useAction} from '../useAction';
import {BottomSheet} from './BottomSheet';
import {useCloseThenRun} from './useCloseThenRun';
import {useOpenCount} from './useOpenCount';

function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  successMessage,
  onSuccess,
  destructive = true,
  onlineOnly = true,
  disabled,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const [error, setError] = useState(null);
  const {closeThenRun, handleClosed} = useCloseThenRun(sheetProps.onClose);
  const [confirm, isBusy] = useAction(
    () => {
      setError(null);
      return onConfirm?.();
    },
    {
      successMessage,
      onError: setError,
      onSuccess: result => closeThenRun(() => onSuccess?.(result)),
    },
  );

  return (
    <BottomSheet
      {...sheetProps}
      // Closing during the request would hide its error.
      onClose={() => !isBusy && sheetProps.onClose()}
      onClosed={handleClosed}
      footer={
        <>
          <ErrorAlert error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={isBusy}
            disabled={disabled}
            onlineOnly={onlineOnly}

            // A tap on the closing sheet must not repeat the action.
            onPress={() => sheetProps.visible && confirm()}
          />
          <Button
            label={cancelLabel ?? t('common:actions.cancel')}
            variant="secondary"
            disabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </BottomSheet>
  );
}

/** Runs the async `onConfirm` and shows its error. On success it closes, then calls `onSuccess`. */
export function ConfirmationSheet(props) {
  const openCount = useOpenCount(props.visible);
  return openCount > 0 ? <Confirmation key={openCount} {...props} /> : null;
}
