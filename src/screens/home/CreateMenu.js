import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionMenuSheet} from '../../components';
import {useSession} from '../../store';

export function CreateMenu(sheetProps) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {isManagerOrAbove} = useSession();
  const actions = [
    {
      icon: 'sun',
      label: t('create.leave'),
      onPress: () => navigation.navigate('LeaveRequestForm'),
    },
    {
      icon: 'credit-card',
      label: t('create.expense'),
      onPress: () => navigation.navigate('ExpenseForm'),
    },
    {
      icon: 'clock',
      label: t('create.time'),
      onPress: () => navigation.navigate('TimeEntryForm'),
    },
    isManagerOrAbove && {
      icon: 'check-square',
      label: t('create.task'),
      onlineOnly: true,
      onPress: () => navigation.navigate('TaskForm'),
    },
  ];
  return (
    <ActionMenuSheet
      {...sheetProps}
      title={t('create.title')}
      actions={actions}
    />
  );
}
