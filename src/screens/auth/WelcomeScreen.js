import {useTranslation} from 'react-i18next';

import {ListItem, ListSection, useSheet} from '../../components';
import {useSession, useSessionActions} from '../../store';
import {DeleteAccountSheet} from '../settings/DeleteAccountSheet';
import {EntryLayout} from './EntryLayout';

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation('auth');
  const {user} = useSession();
  const {signOut} = useSessionActions();
  const deleteSheet = useSheet();
  const [firstName] = user.displayName.split(' ');

  return (
    <EntryLayout
      title={t('welcome.title', {name: firstName})}
      subtitle={t('welcome.subtitle')}>
      <ListSection>
        <ListItem
          icon="key"
          iconColor="accent"
          title={t('join.title')}
          subtitle={t('join.summary')}
          onPress={() => navigation.navigate('JoinOrganization')}
        />
        <ListItem
          icon="briefcase"
          iconColor="accent"
          title={t('createOrganization.title')}
          subtitle={t('createOrganization.summary')}
          onPress={() => navigation.navigate('CreateOrganization')}
        />
      </ListSection>
      <ListSection title={t('welcome.signedInAs', {email: user.email})}>
        <ListItem
          icon="log-out"
          title={t('settings:signOut.title')}
          chevron={false}
          onPress={signOut}
        />
        <ListItem
          icon="user-x"
          title={t('settings:deleteAccount.title')}
          destructive
          chevron={false}
          onPress={deleteSheet.open}
        />
      </ListSection>
      <DeleteAccountSheet {...deleteSheet.props} />
    </EntryLayout>
  );
}
