import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../../services/device/ServicesContext';

/** Returns the phone's permission for alerts, read again when the user returns from the system settings. */
export function useAlertPermission() {
  const {alerts} = useServices();
  const [permission, setPermission] = useState(null);
  const refreshPermission = useCallback(
    async () => setPermission(await alerts.getPermission()),
    [alerts],
  );

  useEffect(() => {
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [refreshPermission]);

  async function requestPermission() {
    await alerts.requestPermission();
    await refreshPermission();
  }

  return {permission, requestPermission, openSettings: alerts.openSettings};
}
