import {FormError} from '../form/FormError';
import {Form} from '../form/Form';
import {SubmitButton} from '../form/SubmitButton';
import {useSubmitForm} from '../form/useSubmitForm';
import {BottomSheet} from './BottomSheet';
import {DiscardSheet} from './DiscardSheet';
import {useCloseThenRun} from './useCloseThenRun';
import {useOpenCount} from './useOpenCount';
import {useSheet} from './useSheet';

function SheetForm({
  visible,
  onClose,
  title,
  action,
  submitLabel,
  destructive,
  onlineOnly = true,
  confirmDiscard = true,
  onSuccess,
  children,
  ...formOptions
}) {
  const discardSheet = useSheet();
  const {closeThenRun, handleClosed} = useCloseThenRun(onClose);
  const form = useSubmitForm({
    ...formOptions,
    onSuccess: (...args) => closeThenRun(() => onSuccess?.(...args)),
  });

  function requestClose() {
    if (form.isSaving) {
      return;
    }
    if (confirmDiscard && form.hasUnsavedChanges) {
      discardSheet.open();
    } else {
      onClose();
    }
  }

  return (
    <Form form={form} onlineOnly={onlineOnly}>
      <BottomSheet
        visible={visible}
        onClose={requestClose}
        onClosed={handleClosed}
        title={title}
        action={action}
        footer={
          <>
            <FormError />
            {/* A tap on the closing sheet must not send the form again. */}
            <SubmitButton
              onPress={() => visible && form.submit()}
              label={submitLabel}
              variant={destructive ? 'danger' : 'primary'}
            />
            <DiscardSheet {...discardSheet.props} onDiscard={onClose} />
          </>
        }>
        {typeof children === 'function' ? children(form) : children}
      </BottomSheet>
    </Form>
  );
}

/** A short form in a sheet. It takes the options of useSubmitForm and starts afresh at each opening. */
export function FormSheet(props) {
  const openCount = useOpenCount(props.visible);
  return openCount > 0 ? <SheetForm key={openCount} {...props} /> : null;
}
