import {Button} from '../Button';
import {useSubmitFormContext} from './Form';

export function SubmitButton({busy, ...buttonProps}) {
  const {form, onlineOnly} = useSubmitFormContext();
  return (
    <Button
      busy={form.isSaving || busy}
      onlineOnly={onlineOnly}
      onPress={form.submit}
      {...buttonProps}
    />
  );
}
