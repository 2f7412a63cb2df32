import {useTranslation} from 'react-i18next';

import {
  FormLayout,
  InlineAlert,
  TextField,
  useAction,
  useSubmitForm,
} from '../../components';
import {
  schemaLimits,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../services/api';
import {useSessionActions} from '../../store';
import {NewPasswordField} from './NewPasswordField';

export function ResetPasswordScreen({route}) {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const {startSession} = useSessionActions();
  const [resetPassword] = useResetPasswordMutation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [resendCode, isResending] = useAction(
    () => requestPasswordReset({body: {email}}).unwrap(),
    {successMessage: t('resetPassword.resent')},
  );
  const form = useSubmitForm({
    defaultValues: {code: '', password: ''},
    limits: schemaLimits.PasswordResetInput,
    successMessage: t('resetPassword.saved'),
    onSubmit: async values => {
      const {token} = await resetPassword({body: {...values, email}}).unwrap();
      await startSession(token);
    },
  });

  return (
    <FormLayout
      form={form}
      title={t('resetPassword.title')}
      submitLabel={t('resetPassword.submit')}
      onlineOnly={false}>
      <InlineAlert
        tone="info"
        icon="mail"
        title={t('resetPassword.checkEmail')}
        message={t('resetPassword.sentTo', {email})}
        action={{
          label: t('resetPassword.resend'),
          disabled: isResending,
          onPress: resendCode,
        }}
      />
      <TextField name="code" type="code" label={t('resetPassword.code')} />
      <NewPasswordField name="password" />
    </FormLayout>
  );
}
