import {useTranslation} from 'react-i18next';

import {Button, InlineAlert, Row, Text, TextButton} from '../../components';
import {useServerAddress, useSession} from '../../store';
import {EntryLayout} from './EntryLayout';
import {SignInForm} from './SignInForm';

export function SignInScreen({navigation}) {
  const {t} = useTranslation('auth');
  const {hasExpired} = useSession();
  const {serverAddress} = useServerAddress();
  const openServerAddress = () => navigation.navigate('ServerAddress');

  // A release that is built without a default server has to be told one first.
  if (!serverAddress) {
    return (
      <EntryLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
        <InlineAlert tone="info" icon="server" message={t('server.missing')} />
        <Button label={t('server.enter')} onPress={openServerAddress} />
      </EntryLayout>
    );
  }

  return (
    <EntryLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {hasExpired && <InlineAlert tone="info" message={t('signIn.expired')} />}
      <SignInForm
        onForgotPassword={email =>
          navigation.navigate('ForgotPassword', {email})
        }
      />
      <Button
        variant="secondary"
        label={t('signUp.title')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Row justify="center" wrap>
        <Text variant="caption" align="center">
          {t('server.current', {
            address: serverAddress.replace(/^https:\/\//, ''),
          })}
        </Text>
        <TextButton
          label={t('common:actions.change')}
          accessibilityLabel={t('server.change')}
          onPress={openServerAddress}
        />
      </Row>
    </EntryLayout>
  );
}
