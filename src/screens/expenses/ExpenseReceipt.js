import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  showToast,
  useEnums,
  useSheet,
} from '../../components';
import {useQueueActions, useQueuedMutation} from '../../store';
import {buildReceiptRequests} from './expenseRequests';
import {canChangeReceipt} from './expenseRules';
import {getReceipt} from './getReceipt';
import {ReceiptSection} from './ReceiptSection';
import {useExpenseText} from './useExpenseText';
import {useReceiptPicker} from './useReceiptPicker';

/** The receipt of a stored claim. Its claimant adds, replaces and removes it through the offline queue. */
export function ExpenseReceipt({expense, unsent, isClaimant}) {
  const {t} = useTranslation('expenses');
  const {getEnumLabel} = useEnums();
  const {describeExpense} = useExpenseText();
  const submitRequests = useQueuedMutation();
  const {discardItem} = useQueueActions();
  const removalSheet = useSheet();
  const receiptItem = unsent?.receiptItem;

  async function saveReceipt(receipt) {
    // A refused item would block its replacement.
    if (receiptItem) {
      await discardItem(receiptItem.id);
    }
    const requests = buildReceiptRequests(expense, receipt);
    if (requests.length === 0) {
      return;
    }
    const {outcome} = await submitRequests(requests);
    const sentMessage = receipt ? t('receipt.saved') : t('receipt.removed');
    showToast(outcome === 'queued' ? t('form.queued') : sentMessage);
  }

  const picker = useReceiptPicker(file => saveReceipt({file}));
  const canChange = isClaimant && canChangeReceipt(expense);

  return (
    <>
      <ReceiptSection
        title={t('receipt.title')}
        expenseId={expense.id}
        receipt={getReceipt(expense, unsent)}
        subtitle={
          receiptItem && getEnumLabel('queueStatus', receiptItem.status)
        }
        picker={canChange ? picker : undefined}
        onRemove={removalSheet.open}
      />
      <ConfirmationSheet
        {...removalSheet.props}
        title={t('receipt.removeTitle')}
        message={t('receipt.removeMessage', {claim: describeExpense(expense)})}
        confirmLabel={t('common:actions.remove')}
        onlineOnly={false}
        onConfirm={() => saveReceipt(null)}
      />
    </>
  );
}
