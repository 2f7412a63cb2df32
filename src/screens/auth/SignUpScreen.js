import {useTranslation} from 'react-i18next';

import {FormLayout, Text, TextField, useSubmitForm} from '../../components';
import {schemaLimits, useSignUpMutation} from '../../services/api';
import {useSessionActions} from '../../store';
import {LoginEmailField} from './LoginEmailField';
import {NewPasswordField} from './NewPasswordField';

export function SignUpScreen() {
  const {t, i18n} = useTranslation('auth');
  const {startSession} = useSessionActions();
  const [signUp] = useSignUpMutation();
  const form = useSubmitForm({
    defaultValues: {displayName: '', email: '', password: ''},
    limits: schemaLimits.SignUpInput,
    onSubmit: async values => {
      const body = {...values, language: i18n.language};
      const {token} = await signUp({body}).unwrap();
      await startSession(token);
    },
  });

  return (
    <FormLayout
      form={form}
      title={t('signUp.title')}
      submitLabel={t('signUp.submit')}
      onlineOnly={false}>
      <Text color="textSecondary">{t('signUp.introduction')}</Text>
      <TextField
        name="displayName"
        type="name"
        autoComplete="name"
        label={t('fields.name')}
      />
      <LoginEmailField />
      <NewPasswordField name="password" label={t('fields.password')} />
    </FormLayout>
  );
}
