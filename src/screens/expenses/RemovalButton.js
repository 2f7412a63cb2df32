import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Columns,
  ConfirmationSheet,
  useAction,
  useSheet,
} from '../../components';
import {
  useDeleteExpenseMutation,
  useSubmitExpenseMutation,
  useWithdrawExpenseMutation,
} from '../../services/api';
import {useQueueActions} from '../../store';
import {useExpenseText} from './useExpenseText';

/** The footer of a draft or rejected claim. */
export function EditButtons({expense}) {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  const [submitExpense] = useSubmitExpenseMutation();
  const [submitDraft, isSubmitting] = useAction(
    () => submitExpense({id: expense.id}).unwrap(),
    {successMessage: t('form.submitted')},
  );
  const openForm = () =>
    navigation.navigate('ExpenseForm', {expenseId: expense.id});

  if (expense.status === 'rejected') {
    return <Button label={t('detail.editAndResubmit')} onPress={openForm} />;
  }
  return (
    <Columns>
      <Button
        variant="secondary"
        label={t('common:actions.edit')}
        onPress={openForm}
      />
      <Button
        label={t('common:actions.submit')}
        onPress={submitDraft}
        busy={isSubmitting}
        onlineOnly
      />
    </Columns>
  );
}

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

  // Leaving cannot wait for the sheet to close: the refetch that finds the draft gone unmounts it.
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
