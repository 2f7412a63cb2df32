import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Form,
  FormError,
  PasswordField,
  SubmitButton,
  TextButton,
  useSubmitForm,
} from '../../components';
import {schemaLimits, useSignInMutation} from '../../services/api';
import {useSessionActions} from '../../store';
import {spacing} from '../../theme';
import {LoginEmailField} from './LoginEmailField';

export function SignInForm({onForgotPassword}) {
  const {t} = useTranslation('auth');
  const {startSession} = useSessionActions();
  const [signIn] = useSignInMutation();
  const form = useSubmitForm({
    defaultValues: {email: '', password: ''},
    limits: schemaLimits.SignInInput,
    onSubmit: async body => {
      const {token} = await signIn({body}).unwrap();
      await startSession(token);
    },
  });

  return (
    <Form form={form}>
      <LoginEmailField />
      <PasswordField name="password" label={t('fields.password')} />
      <View style={styles.forgotPassword}>
        <TextButton
          label={t('signIn.forgotPassword')}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      </View>
      <FormError />
      <SubmitButton label={t('signIn.submit')} />
    </Form>
  );
}

const styles = StyleSheet.create({
  // The link's touch area already provides the space around it.
  forgotPassword: {alignItems: 'flex-end', marginVertical: -spacing.md},
});
