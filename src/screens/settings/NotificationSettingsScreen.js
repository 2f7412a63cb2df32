import {useTranslation} from 'react-i18next';

import {
  InlineAlert,
  ListSection,
  ListSkeleton,
  QueryBoundary,
  ScreenLayout,
  SwitchRow,
  useOfflineReason,
} from '../../components';
import {enumValues, useGetNotificationSettingsQuery} from '../../services/api';
import {useAlertPermission} from './useAlertPermission';
import {useMutedCategories} from './useMutedCategories';

export function NotificationSettingsScreen() {
  const {t} = useTranslation('settings');
  const query = useGetNotificationSettingsQuery();

  return (
    <ScreenLayout title={t('notifications.title')} query={query}>
      <PermissionAlert />
      <QueryBoundary
        query={query}
        skeleton={
          <ListSkeleton count={enumValues.NotificationCategory.length} />
        }>
        {settings => (
          <CategorySwitches savedMutedCategories={settings.mutedCategories} />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function PermissionAlert() {
  const {t} = useTranslation('settings');
  const {permission, requestPermission, openSettings} = useAlertPermission();
  const actions = {
    denied: {label: t('notifications.openSettings'), onPress: openSettings},
    undetermined: {label: t('notifications.allow'), onPress: requestPermission},
  };

  return actions[permission] ? (
    <InlineAlert
      tone="warning"
      icon="bell-off"
      message={t('notifications.alertsOff')}
      action={actions[permission]}
    />
  ) : null;
}

function CategorySwitches({savedMutedCategories}) {
  const {t} = useTranslation('settings');
  const {mutedCategories, setCategoryEnabled} =
    useMutedCategories(savedMutedCategories);
  const offlineReason = useOfflineReason(true);

  return (
    <>
      {offlineReason ? (
        <InlineAlert tone="neutral" message={offlineReason} />
      ) : null}
      <ListSection
        title={t('notifications.section')}
        footer={t('notifications.footer')}>
        {enumValues.NotificationCategory.map(category => (
          <SwitchRow
            key={category}
            label={t(`notifications.categories.${category}.label`)}
            hint={t(`notifications.categories.${category}.hint`)}
            value={!mutedCategories.includes(category)}
            onValueChange={isEnabled => setCategoryEnabled(category, isEnabled)}
            disabled={offlineReason !== null}
          />
        ))}
      </ListSection>
    </>
  );
}
