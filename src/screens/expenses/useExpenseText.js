import {useEnums, useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

export function useExpenseText() {
  const {getEnumLabel} = useEnums();
  const {formatMoney, formatDate, formatDateTitle} = useFormatters();
  const getTitle = ({description, category}) =>
    description || getEnumLabel('expenseCategory', category);
  const formatAmount = ({amount, currency}) => formatMoney(amount, currency);

  return {
    getTitle,
    formatAmount,
    formatMonth: ({date}) => formatDateTitle(date, 'monthYear'),
    describeExpense: expense =>
      joinDetails(formatAmount(expense), formatDate(expense.date)),
  };
}
