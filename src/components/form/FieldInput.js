import {Keyboard} from 'react-native';

import {useOfflineReason} from '../useOfflineReason';
import {FieldFrame} from './FieldFrame';
import {useSubmitFormContext} from './Form';
import {TextBox} from './TextBox';

/** The text input of `field`, a result of useField. Return moves on, and in the last field submits. */
export function FieldInput({
  field,
  hint = field.frameProps.hint,
  multiline,
  ...inputProps
}) {
  const {form, onlineOnly} = useSubmitFormContext();
  const isSubmitBlocked = useOfflineReason(onlineOnly) !== null;
  const {frameProps, nextInputRef} = field;

  function handleReturn() {
    if (nextInputRef?.current) {
      nextInputRef.current.focus();
      return;
    }
    Keyboard.dismiss();
    if (!nextInputRef && form.submitsOnReturn && !isSubmitBlocked) {
      form.submit();
    }
  }

  const returnKeyProps = !multiline && {
    returnKeyType: nextInputRef ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: handleReturn,
  };

  return (
    <FieldFrame {...frameProps} hint={hint}>
      <TextBox
        ref={field.inputRef}
        aria-label={frameProps.label}
        accessibilityHint={frameProps.error ?? hint}
        isInvalid={Boolean(frameProps.error)}
        multiline={multiline}
        onBlur={field.onBlur}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
