import {useTranslation} from 'react-i18next';

import {Card, Stack, Text, useFormatters} from '../../components';
import {useExpenseText} from './useExpenseText';

/** The sum owed in each currency of `totals`, led by the organization's currency when it has one. */
export function OwedSummaryCard({totals}) {
  const {t} = useTranslation('expenses');
  const {currency, formatList} = useFormatters();
  const {formatAmount} = useExpenseText();
  const mainTotal =
    totals.find(total => total.currency === currency) ?? totals[0];
  const otherTotals = totals.filter(total => total !== mainTotal);

  return (
    <Card accessible>
      <Stack gap="xs">
        <Text variant="secondaryStrong">{t('owed.total')}</Text>
        <Text variant="figureLarge">{formatAmount(mainTotal)}</Text>
        {otherTotals.length > 0 ? (
          <Text color="textSecondary">
            {t('owed.otherCurrencies', {
              amounts: formatList(otherTotals.map(formatAmount)),
            })}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}
