import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useSession} from '../../store';

/** Returns the EmptyPlaceholder props for an organization that has no leave type to request. */
export function useEmptyLeaveTypes() {
  const {t} = useTranslation('leave');
  const navigation = useNavigation();
  const {isHr} = useSession();
  return {
    icon: 'sun',
    title: t('types.emptyTitle'),
    message: isHr ? t('types.emptyForHr') : t('types.emptyForMember'),
    action: isHr
      ? {
          label: t('types.add'),
          onlineOnly: true,
          onPress: () => navigation.navigate('LeaveTypeForm'),
        }
      : undefined,
  };
}
