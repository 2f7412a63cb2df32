import {useTranslation} from 'react-i18next';

import {FormLayout, Text, useSubmitForm} from '../../components';
import {
  schemaLimits,
  useRequestPasswordResetMutation,
} from '../../services/api';
import {LoginEmailField} from './LoginEmailField';

export function ForgotPasswordScreen({navigation, route}) {
  const {t} = useTranslation('auth');
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useSubmitForm({
    defaultValues: {email: route.params.email},
    limits: schemaLimits.PasswordResetRequestInput,
    onSubmit: body => requestPasswordReset({body}).unwrap(),
    onSuccess: (_result, {email}) =>
      navigation.navigate('ResetPassword', {email}),
  });

  return (
    <FormLayout
      form={form}
      title={t('forgotPassword.title')}
      submitLabel={t('forgotPassword.submit')}
      onlineOnly={false}
      confirmDiscard={false}>
      <Text color="textSecondary">{t('forgotPassword.introduction')}</Text>
      <LoginEmailField />
    </FormLayout>
  );
}
