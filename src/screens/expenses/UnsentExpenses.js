import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListSection,
  StatusLabel,
  Text,
  UnsentRecordMenu,
  useSheet,
} from '../../components';
import {getErrorText} from '../../utils/errors';
import {ExpenseRow} from './ExpenseRow';
import {useExpenseText} from './useExpenseText';

function UnsentExpenseRow({unsent, onPress}) {
  const {t} = useTranslation('expenses');
  const receiptOnlyProps = unsent.claimItem
    ? {}
    : {subtitle: t('unsent.receiptOnly')};
  return (
    <ExpenseRow
      expense={unsent.expense}
      statusLabel={<StatusLabel kind="queueStatus" value={unsent.status} />}
      onPress={onPress}
      {...receiptOnlyProps}>
      {unsent.status === 'refused' ? (
        <Text variant="secondary" color="danger">
          {getErrorText(unsent.error)}
        </Text>
      ) : null}
    </ExpenseRow>
  );
}

/** The queued and refused claims, each with a menu to edit, resend or discard it. */
export function UnsentExpenses({unsentExpenses}) {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  const {describeExpense} = useExpenseText();
  const menu = useSheet();
  const selectedUnsent = menu.payload;
  const claim = selectedUnsent ? describeExpense(selectedUnsent.expense) : '';

  function getDiscardMessage() {
    if (!selectedUnsent?.isEditable) {
      return t('unsent.discardAttemptedMessage', {claim});
    }
    return selectedUnsent.isNew
      ? t('unsent.discardMessage', {claim})
      : t('unsent.discardChangesMessage', {claim});
  }

  // The receipt of a claim that the server has is changed on the claim's own screen.
  function editExpense() {
    const routeName = selectedUnsent.claimItem
      ? 'ExpenseForm'
      : 'ExpenseDetail';
    navigation.navigate(routeName, {expenseId: selectedUnsent.id});
  }

  return (
    <>
      <ListSection title={t('unsent.title')}>
        {unsentExpenses.map(unsent => (
          <UnsentExpenseRow
            key={unsent.id}
            unsent={unsent}
            onPress={() => menu.open(unsent)}
          />
        ))}
      </ListSection>
      <UnsentRecordMenu
        {...menu.props}
        title={claim}
        record={selectedUnsent}
        onEdit={editExpense}
        discardTitle={
          selectedUnsent?.isNew
            ? t('unsent.discardTitle')
            : t('unsent.discardChangesTitle')
        }
        discardMessage={getDiscardMessage()}
      />
    </>
  );
}
