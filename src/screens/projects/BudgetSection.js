import {useTranslation} from 'react-i18next';

import {
  Card,
  DetailRow,
  ListSection,
  ProgressBar,
  Row,
  SectionHeader,
  Stack,
  StatusLabel,
  Text,
  useFormatters,
} from '../../components';
import {getBudgetTone} from './projectRules';

function BudgetCard({budget}) {
  const {t} = useTranslation('projects');
  const {formatMoney, formatPercent} = useFormatters();
  const tone = getBudgetTone(budget.usedPercent);
  return (
    <Card>
      <Stack gap="sm">
        <Row align="baseline" justify="space-between" wrap>
          <Text variant="metric" color={tone}>
            {formatPercent(budget.usedPercent)}
          </Text>
          <Text variant="secondary">
            {t('common:progress', {
              done: formatMoney(budget.totalCost, budget.currency),
              total: formatMoney(budget.budget, budget.currency),
            })}
          </Text>
        </Row>
        <ProgressBar
          value={budget.usedPercent / 100}
          tone={tone}
          label={t('metrics.budgetUsed')}
        />
        {tone ? (
          <StatusLabel tone={tone} label={t(`budget.levels.${tone}`)} />
        ) : null}
      </Stack>
    </Card>
  );
}

/** A project's cost against its budget, with the claims that the cost leaves out. */
export function BudgetSection({budget}) {
  const {t} = useTranslation('projects');
  const {formatMoney} = useFormatters();
  const formatAmount = amount => formatMoney(amount, budget.currency);
  const formatTotals = totals =>
    totals
      .map(({amount, currency}) => formatMoney(amount, currency))
      .join('\n');
  const {pendingExpenses, unconvertedExpenses} = budget;

  return (
    <>
      <Stack gap="sm">
        <SectionHeader title={t('fields.budget')} />
        {budget.budget === null ? null : <BudgetCard budget={budget} />}
        <ListSection
          footer={
            budget.budget === null ? t('budget.noBudget') : t('budget.alerts')
          }>
          {budget.hourlyRate === null ? (
            <DetailRow
              label={t('fields.hourlyRate')}
              value={t('budget.noRate')}
            />
          ) : (
            <DetailRow
              label={t('budget.labor', {rate: formatAmount(budget.hourlyRate)})}
              value={formatAmount(budget.laborCost)}
            />
          )}
          <DetailRow
            label={t('budget.expenses')}
            value={formatAmount(budget.expenseCost)}
          />
          <DetailRow
            label={t('budget.total')}
            value={formatAmount(budget.totalCost)}
          />
        </ListSection>
      </Stack>
      {pendingExpenses.length + unconvertedExpenses.length > 0 ? (
        <ListSection title={t('budget.excluded')}>
          {pendingExpenses.length > 0 ? (
            <DetailRow
              label={t('budget.pending')}
              value={formatTotals(pendingExpenses)}
            />
          ) : null}
          {unconvertedExpenses.length > 0 ? (
            <DetailRow
              label={t('budget.unconverted', {currency: budget.currency})}
              value={formatTotals(unconvertedExpenses)}
            />
          ) : null}
        </ListSection>
      ) : null}
    </>
  );
}
