import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, ConfirmationSheet, useSheet} from '../../components';
import {
  useDeleteExpenseMutation,
  useWithdrawExpenseMutation,
} from '../../services/api';
import {useQueueActions} from '../../store';
import {useExpenseText} from './useExpenseText';

/** Withdraws a submitted claim or deletes a draft. The sheets stay mounted when the status changes. */
export function RemovalButton({expense}) {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  const {describeExpense} = useExpenseText();
  const {discardRecord} = useQueueActions();
  const [withdrawExpense] = useWithdrawExpenseMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const withdrawalSheet = useSheet();
  const deletionSheet = useSheet();
  const {id, status} = expense;
  const claim = describeExpense(expense);

  // `goBack` cannot wait for the sheet to close, because the 404 of the refetch unmounts the sheet.
  async function deleteDraft() {
    await deleteExpense({id}).unwrap();
    navigation.goBack();
    await discardRecord(id);
  }

  const buttonProps = {
    submitted: {label: t('withdraw.action'), onPress: withdrawalSheet.open},
    draft: {label: t('delete.action'), onPress: deletionSheet.open},
  }[status];

  return (
    <>
      {buttonProps ? (
        <Button variant="destructive" onlineOnly {...buttonProps} />
      ) : null}
      <ConfirmationSheet
        {...withdrawalSheet.props}
        title={t('withdraw.title')}
        message={t('withdraw.message', {claim})}
        confirmLabel={t('withdraw.confirm')}
        successMessage={t('withdraw.done')}
        onConfirm={() => withdrawExpense({id}).unwrap()}
      />
      <ConfirmationSheet
        {...deletionSheet.props}
        title={t('delete.title')}
        message={t('delete.message', {claim})}
        confirmLabel={t('common:actions.delete')}
        successMessage={t('delete.done')}
        onConfirm={deleteDraft}
      />
    </>
  );
}
