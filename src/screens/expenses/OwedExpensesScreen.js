import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout} from '../../components';
import {usePagedQuery} from '../../store';
import {ExpenseRow} from './ExpenseRow';

/** One member's approved, unpaid claims. Each can be reimbursed alone from its own screen. */
export function OwedExpensesScreen({route}) {
  const {t} = useTranslation('expenses');
  const {memberId} = route.params;
  const query = usePagedQuery('listExpenses', {memberId, status: 'approved'});
  return (
    <ScreenLayout title={t('owed.memberTitle')} scroll={false} query={query}>
      <PagedList
        query={query}
        getSection={expense => expense.memberName}
        renderItem={expense => <ExpenseRow expense={expense} />}
        empty={{
          icon: 'check-circle',
          title: t('owed.emptyTitle'),
          message: t('owed.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
