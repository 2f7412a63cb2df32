import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useSession} from '../../store';

/** Returns the EmptyPlaceholder props for a member who has no project. `action` is false for an employee. */
export function useNoProjectsPlaceholder() {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const {isManagerOrAbove} = useSession();
  return {
    icon: 'folder',
    title: t('empty.title'),
    message: isManagerOrAbove
      ? t('empty.managerMessage')
      : t('empty.employeeMessage'),
    action: isManagerOrAbove && {
      label: t('create'),
      onlineOnly: true,
      onPress: () => navigation.navigate('ProjectForm'),
    },
  };
}
