import {showErrorToast} from './toasts';
import {useOfflineReason} from './useOfflineReason';

/** For controls with no room for a caption: offline, a press shows the reason in a toast. */
export function useOnlinePress({onPress, onlineOnly}) {
  const offlineReason = useOfflineReason(onlineOnly);
  return {
    isBlocked: offlineReason !== null,
    pressProps: {
      accessibilityHint: offlineReason ?? undefined,
      onPress: () =>
        offlineReason ? showErrorToast(offlineReason) : onPress(),
    },
  };
}
