import {useTranslation} from 'react-i18next';

import {FormLayout, PasswordField, Text, useSubmitForm} from '../../components';
import {schemaLimits, useChangePasswordMutation} from '../../services/api';
import {NewPasswordField} from '../auth/NewPasswordField';

export function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation('settings');
  const [changePassword] = useChangePasswordMutation();
  const form = useSubmitForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    limits: schemaLimits.PasswordChangeInput,
    errorFields: {wrong_password: 'currentPassword'},
    onSubmit: body => changePassword({body}).unwrap(),
    successMessage: t('password.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormLayout
      form={form}
      title={t('password.title')}
      submitLabel={t('password.submit')}>
      <Text color="textSecondary">{t('password.consequence')}</Text>
      <PasswordField name="currentPassword" label={t('password.current')} />
      <NewPasswordField name="newPassword" />
    </FormLayout>
  );
}
