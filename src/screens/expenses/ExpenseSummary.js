import {useTranslation} from 'react-i18next';

import {
  Card,
  DetailRow,
  ListSection,
  Stack,
  Text,
  useEnums,
  useFormatters,
} from '../../components';
import {RequesterHeader} from '../approvals/RequesterHeader';

export function ExpenseSummary({expense}) {
  const {t} = useTranslation('expenses');
  const {getEnumLabel} = useEnums();
  const {formatDate, formatMoney, getLocalDate} = useFormatters();
  const {convertedAmount, convertedCurrency, reimbursedAt} = expense;

  return (
    <>
      <Card>
        <Stack gap="md">
          <RequesterHeader request={expense} statusKind="expenseStatus" />
          <Stack gap="xs">
            <Text variant="figureLarge">
              {formatMoney(expense.amount, expense.currency)}
            </Text>
            {expense.description ? (
              <Text color="textSecondary">{expense.description}</Text>
            ) : null}
          </Stack>
        </Stack>
      </Card>
      <ListSection>
        {convertedAmount ? (
          <DetailRow
            label={t('fields.convertedAmount', {currency: convertedCurrency})}
            value={formatMoney(convertedAmount, convertedCurrency)}
          />
        ) : null}
        <DetailRow label={t('fields.project')} value={expense.projectName} />
        <DetailRow
          label={t('fields.date')}
          value={formatDate(expense.date, 'full')}
        />
        <DetailRow
          label={t('fields.category')}
          value={getEnumLabel('expenseCategory', expense.category)}
        />
        {reimbursedAt ? (
          <DetailRow
            label={t('detail.reimbursedOn')}
            value={formatDate(getLocalDate(reimbursedAt), 'full')}
          />
        ) : null}
      </ListSection>
    </>
  );
}
