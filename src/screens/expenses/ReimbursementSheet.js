import {useTranslation} from 'react-i18next';

import {ConfirmationSheet, DetailRow, ListSection} from '../../components';
import {schemaLimits, useReimburseExpensesMutation} from '../../services/api';
import {getOwedTotalKey} from './expenseRules';
import {useExpenseText} from './useExpenseText';

const BATCH_SIZE = schemaLimits.ReimbursementInput.expenseIds.maxItems;

/** Confirms `owedTotals` and marks exactly their claims reimbursed, so that one approved meanwhile stays owed. */
export function ReimbursementSheet({owedTotals = [], ...sheetProps}) {
  const {t} = useTranslation('expenses');
  const {formatAmount} = useExpenseText();
  const [reimburseExpenses] = useReimburseExpensesMutation();
  const expenseIds = owedTotals.flatMap(total => total.expenseIds);

  async function reimburseInBatches() {
    let reimbursedCount = 0;
    for (let start = 0; start < expenseIds.length; start += BATCH_SIZE) {
      const body = {expenseIds: expenseIds.slice(start, start + BATCH_SIZE)};
      const result = await reimburseExpenses({body}).unwrap();
      reimbursedCount += result.reimbursedCount;
    }
    return reimbursedCount;
  }

  // A colleague who marked the same claims may have paid them too, which HR has to know.
  const describeResult = reimbursedCount =>
    reimbursedCount < expenseIds.length
      ? t('reimburse.alreadyDone', {count: expenseIds.length - reimbursedCount})
      : t('reimburse.done', {count: reimbursedCount});

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('reimburse.title', {count: expenseIds.length})}
      message={t('reimburse.message')}
      confirmLabel={t('reimburse.action')}
      destructive={false}
      successMessage={describeResult}
      onConfirm={reimburseInBatches}>
      <ListSection>
        {owedTotals.map(total => (
          <DetailRow
            key={getOwedTotalKey(total)}
            label={total.memberName}
            value={formatAmount(total)}
          />
        ))}
      </ListSection>
    </ConfirmationSheet>
  );
}
