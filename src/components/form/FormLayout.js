import {Button} from '../Button';
import {Columns} from '../Columns';
import {ScreenLayout} from '../ScreenLayout';
import {DiscardGuard} from './DiscardGuard';
import {Form} from './Form';
import {FormError} from './FormError';
import {SubmitButton} from './SubmitButton';

/** A form screen: the fields, the pinned submit button with the server's error, and the discard question. */
export function FormLayout({
  form,
  submitLabel,
  submitProps,
  secondaryAction,
  onlineOnly = true,
  confirmDiscard = true,
  children,
  ...layoutProps
}) {
  const footer = (
    <>
      <FormError />
      <Columns>
        {secondaryAction ? (
          <Button
            variant="secondary"
            disabled={form.isSaving}
            onlineOnly={onlineOnly && 'silent'}
            {...secondaryAction}
          />
        ) : null}
        <SubmitButton label={submitLabel} {...submitProps} />
      </Columns>
    </>
  );
  return (
    <Form form={form} onlineOnly={onlineOnly}>
      <ScreenLayout {...layoutProps} footer={footer}>
        {children}
      </ScreenLayout>
      <DiscardGuard
        enabled={confirmDiscard && form.hasUnsavedChanges}
        canLeave={form.isSaved}
      />
    </Form>
  );
}
