import {useTranslation} from 'react-i18next';

import {useConnectivity} from '../store';

/** Returns the text that explains why an `onlineOnly` control is unavailable, or null when it works. */
export function useOfflineReason(onlineOnly) {
  const {t} = useTranslation();
  const {isOffline} = useConnectivity();
  return onlineOnly && isOffline ? t('common:offline.needsConnection') : null;
}
