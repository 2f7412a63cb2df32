import {Button} from '../Button';
import {useSubmitFormContext} from './Form';

export function SubmitButton(buttonProps) {
  const {form, onlineOnly} = useSubmitFormContext();
  return (
    <Button
      busy={form.isSaving}
      onlineOnly={onlineOnly}
      onPress={form.submit}
      {...buttonProps}
    />
  );
}
