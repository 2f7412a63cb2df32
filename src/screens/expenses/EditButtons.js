import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, Columns, useAction} from '../../components';
import {useSubmitExpenseMutation} from '../../services/api';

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
