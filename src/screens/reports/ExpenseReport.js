import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  BarChart,
  ListItem,
  SegmentedControl,
  useEnums,
  useFormatters,
} from '../../components';
import {useGetExpenseReportQuery} from '../../services/api';
import {useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {ReportTable} from './ReportTable';
import {SummaryCard} from './SummaryCard';

function findAmount(totals, currency) {
  return totals.find(total => total.currency === currency)?.amount ?? '0';
}

function useSubmittedLabel() {
  const {t} = useTranslation('reports');
  const {formatMoney} = useFormatters();
  return (amount, currency) =>
    Number(amount) > 0
      ? t('expenses.submitted', {amount: formatMoney(amount, currency)})
      : null;
}

/** Charts one currency at a time, since amounts in different currencies are not comparable. */
function ExpenseSummary({report}) {
  const {t} = useTranslation('reports');
  const {organization} = useSession();
  const {formatMoney, formatNumber} = useFormatters();
  const {getEnumLabel} = useEnums();
  const getSubmittedLabel = useSubmittedLabel();
  const [chosenCurrency, setChosenCurrency] = useState(organization.currency);
  const currencies = [...new Set(report.rows.map(row => row.currency))];
  const currency = currencies.includes(chosenCurrency)
    ? chosenCurrency
    : currencies[0];
  const label = t('expenses.total', {currency});
  const points = report.rows
    .filter(row => row.currency === currency)
    .map(row => ({
      label: getEnumLabel('expenseCategory', row.category),
      value: Number(row.amount),
    }));

  return (
    <>
      {currencies.length > 1 ? (
        <SegmentedControl
          segments={currencies.map(code => ({value: code, label: code}))}
          value={currency}
          onChange={setChosenCurrency}
        />
      ) : null}
      <SummaryCard
        label={label}
        value={formatMoney(findAmount(report.totals, currency), currency)}
        caption={getSubmittedLabel(
          findAmount(report.submittedTotals, currency),
          currency,
        )}>
        <BarChart
          label={label}
          points={points}
          formatValue={value => formatNumber(value, 0)}
        />
      </SummaryCard>
    </>
  );
}

export function ExpenseReport({header, filters}) {
  const {t} = useTranslation('reports');
  const {formatMoney} = useFormatters();
  const {getEnumLabel} = useEnums();
  const getSubmittedLabel = useSubmittedLabel();
  const query = useGetExpenseReportQuery(filters.args);

  return (
    <ReportTable
      header={header}
      filters={filters}
      query={{...query, data: query.currentData}}
      rows={query.currentData?.rows ?? []}
      getKey={row => `${row.currency} ${row.category}`}
      getSection={({currency}) => t('expenses.section', {currency})}
      renderItem={row => (
        <ListItem
          title={getEnumLabel('expenseCategory', row.category)}
          subtitle={joinDetails(
            row.claimCount > 0 && t('expenses.claims', {count: row.claimCount}),
            getSubmittedLabel(row.submittedAmount, row.currency),
          )}
          value={formatMoney(row.amount, row.currency)}
        />
      )}
      renderSummary={report => <ExpenseSummary report={report} />}
      empty={{
        icon: 'credit-card',
        title: t('expenses.empty'),
        message: t('expenses.emptyMessage'),
      }}
    />
  );
}
