import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  ScreenLayout,
  Text,
  useSheet,
} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useServerAddress, useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {DeleteOrganizationSheet} from './DeleteOrganizationSheet';
import {ProfileSection} from './ProfileSection';
import {SignOutSheet} from './SignOutSheet';
import {getTimeZoneCity} from './timeZoneLabels';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {appVersion} = useServices().config;
  const {serverAddress} = useServerAddress();
  const {
    member,
    organization,
    hasDirectReports,
    isHr,
    isManagerOrAbove,
    isOwner,
  } = useSession();
  const signOutSheet = useSheet();
  const deleteAccountSheet = useSheet();
  const deleteOrganizationSheet = useSheet();

  return (
    <ScreenLayout title={t('title')}>
      <ProfileSection
        onChangePassword={() => navigation.navigate('ChangePassword')}
      />
      <ListSection title={t('work')}>
        <ListItem
          icon="bell"
          title={t('notifications.title')}
          subtitle={t('notifications.summary')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {(isManagerOrAbove || hasDirectReports) && (
          <ListItem
            icon="user-check"
            title={t('delegate.title')}
            subtitle={member.delegateName ?? t('delegate.none')}
            onPress={() => navigation.navigate('Delegate')}
          />
        )}
        <ListItem
          icon="briefcase"
          title={t('organization.title')}
          subtitle={joinDetails(
            organization.name,
            getTimeZoneCity(organization.timeZone),
            organization.currency,
          )}
          onPress={
            isHr ? () => navigation.navigate('OrganizationSettings') : undefined
          }
        />
      </ListSection>
      <ListSection>
        <ListItem
          icon="log-out"
          title={t('signOut.title')}
          chevron={false}
          onPress={signOutSheet.open}
        />
      </ListSection>
      <ListSection>
        <ListItem
          icon="user-x"
          title={t('deleteAccount.title')}
          destructive
          chevron={false}
          onlineOnly
          onPress={deleteAccountSheet.open}
        />
        {isOwner && (
          <ListItem
            icon="trash-2"
            title={t('deleteOrganization.title')}
            destructive
            chevron={false}
            onlineOnly
            onPress={deleteOrganizationSheet.open}
          />
        )}
      </ListSection>
      <Text variant="caption" align="center">
        {joinDetails(t('version', {version: appVersion}), serverAddress)}
      </Text>
      <SignOutSheet {...signOutSheet.props} />
      <DeleteAccountSheet {...deleteAccountSheet.props} />
      <DeleteOrganizationSheet {...deleteOrganizationSheet.props} />
    </ScreenLayout>
  );
}
