import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../../services/device/ServicesContext';

/** Returns the phone's permission for alerts, read again when the user returns from the system settings. */
export function useAlertPermission() {
  const {alerts} = useServices();
  const [permission, setPermission] = useState(null);
  const readPermission = useCallback(
    async () => setPermission(await alerts.getPermission()),
    [alerts],
  );

  useEffect(() => {
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [readPermission]);

  async function requestPermission() {
    await alerts.requestPermission();
    await readPermission();
  }

  return {permission, requestPermission, openSettings: alerts.openSettings};
}
