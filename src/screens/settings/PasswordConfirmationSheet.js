import {useTranslation} from 'react-i18next';

import {FormSheet, PasswordField, Text} from '../../components';
import {schemaLimits} from '../../services/api';

/** Asks for the password before a deletion that cannot be undone. `onSubmit` receives `{password}`. */
export function PasswordConfirmationSheet({message, ...sheetProps}) {
  const {t} = useTranslation('settings');
  return (
    <FormSheet
      {...sheetProps}
      destructive
      defaultValues={{password: ''}}
      limits={schemaLimits.PasswordConfirmationInput}
      errorFields={{wrong_password: 'password'}}>
      <Text color="textSecondary">{message}</Text>
      <PasswordField name="password" label={t('password.confirm')} />
    </FormSheet>
  );
}
