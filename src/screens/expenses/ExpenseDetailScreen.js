import {useTranslation} from 'react-i18next';

import {
  Button,
  hasUsableData,
  InlineAlert,
  QueryBoundary,
  ScreenLayout,
  useSheet,
} from '../../components';
import {useSession} from '../../store';
import {getErrorText} from '../../utils/errors';
import {ApprovalSteps} from '../approvals/ApprovalSteps';
import {canDecide, DecisionBar} from '../approvals/DecisionBar';
import {EditButtons} from './EditButtons';
import {ExpenseReceipt} from './ExpenseReceipt';
import {isEditableExpense} from './expenseRules';
import {ExpenseSummary} from './ExpenseSummary';
import {ReimbursementSheet} from './ReimbursementSheet';
import {RejectionAlert} from './RejectionAlert';
import {RemovalButton} from './RemovalButton';
import {useExpenseQuery} from './useExpenseQuery';
import {useUnsentExpense} from './useUnsentExpenses';

function UnsentAlert({unsent}) {
  const {t} = useTranslation('expenses');
  return unsent.status === 'refused' ? (
    <InlineAlert
      title={t('detail.refusedChanges')}
      message={getErrorText(unsent.error)}
    />
  ) : (
    <InlineAlert
      tone="neutral"
      icon="upload-cloud"
      message={t('detail.queuedChanges')}
    />
  );
}

/** A claim, for its claimant, for those who decide it, and for HR to reimburse. */
export function ExpenseDetailScreen({route}) {
  const {t} = useTranslation('expenses');
  const {expenseId} = route.params;
  const {member, isHr} = useSession();
  const query = useExpenseQuery(expenseId);
  const unsent = useUnsentExpense(expenseId);
  const reimbursementSheet = useSheet();
  const expense = hasUsableData(query) ? query.data : undefined;
  const isClaimant = expense?.memberId === member.id;

  function renderFooter() {
    if (canDecide(expense.approvals)) {
      return <DecisionBar approvals={expense.approvals} />;
    }
    if (isClaimant && isEditableExpense(expense) && !unsent?.claimItem) {
      return <EditButtons expense={expense} />;
    }
    if (isHr && expense.status === 'approved') {
      const owedTotal = {...expense, expenseIds: [expense.id]};
      return (
        <Button
          label={t('reimburse.action')}
          onPress={() => reimbursementSheet.open([owedTotal])}
          onlineOnly
        />
      );
    }
    return null;
  }

  return (
    <ScreenLayout
      title={t('detail.title')}
      query={query}
      footer={expense && renderFooter()}>
      <QueryBoundary query={query}>
        {() => (
          <>
            {unsent ? <UnsentAlert unsent={unsent} /> : null}
            <RejectionAlert expense={expense} />
            <ExpenseSummary expense={expense} />
            <ExpenseReceipt
              expense={expense}
              unsent={unsent}
              isClaimant={isClaimant}
            />
            <ApprovalSteps
              approvals={expense.approvals}
              requesterId={expense.memberId}
            />
            {isClaimant ? <RemovalButton expense={expense} /> : null}
          </>
        )}
      </QueryBoundary>
      <ReimbursementSheet
        {...reimbursementSheet.props}
        owedTotals={reimbursementSheet.payload}
      />
    </ScreenLayout>
  );
}
