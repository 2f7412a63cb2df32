import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ExpenseFeed} from './ExpenseFeed';

/** The Expenses segment of the Requests tab. */
export function ExpenseList() {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  return (
    <ExpenseFeed
      empty={{
        icon: 'credit-card',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: {
          label: t('list.create'),
          onPress: () => navigation.navigate('ExpenseForm'),
        },
      }}
    />
  );
}
