import {useTranslation} from 'react-i18next';

import {FormLayout, PasswordField, Text, useSubmitForm} from '../../components';
import {schemaLimits, useChangePasswordMutation} from '../../services/api';

export function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation('settings');
  const [changePassword] = useChangePasswordMutation();
  const limits = schemaLimits.PasswordChangeInput;
  const form = useSubmitForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    limits,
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
      <PasswordField name="currentPassword" label={t('password.current')} />
      <PasswordField
        name="newPassword"
        isNew
        label={t('auth:fields.newPassword')}
        hint={t('auth:fields.passwordHint', {
          minimum: limits.newPassword.minLength,
        })}
      />
      <Text variant="secondary">{t('password.consequence')}</Text>
    </FormLayout>
  );
}
