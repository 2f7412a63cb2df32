import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  CheckboxRow,
  IconButton,
  PagedList,
  Row,
  ScreenLayout,
  Stack,
  Text,
  useSheet,
} from '../../components';
import {usePagedQuery} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {getOwedTotalKey} from './expenseRules';
import {ReimbursementSheet} from './ReimbursementSheet';
import {useExpenseText} from './useExpenseText';

function CurrencyTotals({totals}) {
  const {t} = useTranslation('expenses');
  const {formatAmount} = useExpenseText();
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="secondaryStrong">{t('owed.total')}</Text>
        <Row gap="lg" wrap>
          {totals.map(total => (
            <Text key={total.currency} variant="figure">
              {formatAmount(total)}
            </Text>
          ))}
        </Row>
      </Stack>
    </Card>
  );
}

/** HR's list of approved, unpaid claims, totalled per person and currency. */
export function ReimbursementsScreen({navigation}) {
  const {t} = useTranslation('expenses');
  const {formatAmount} = useExpenseText();
  const query = usePagedQuery('listOwedTotals', {});
  const [selectedKeys, setSelectedKeys] = useState([]);
  const sheet = useSheet();
  const {items} = query;
  const isSelected = total => selectedKeys.includes(getOwedTotalKey(total));
  const selectedTotals = items.filter(isSelected);

  function renderOwedTotal(total) {
    const key = getOwedTotalKey(total);
    const {memberId, memberName, expenseIds} = total;
    return (
      <CheckboxRow
        label={memberName}
        hint={joinDetails(
          formatAmount(total),
          t('owed.claims', {count: expenseIds.length}),
        )}
        value={isSelected(total)}
        onValueChange={isChecked =>
          setSelectedKeys(keys =>
            isChecked
              ? [...keys, key]
              : keys.filter(otherKey => otherKey !== key),
          )
        }
        control={
          <IconButton
            icon="chevron-right"
            color="textTertiary"
            label={t('owed.viewClaims', {name: memberName})}
            onPress={() => navigation.navigate('OwedExpenses', {memberId})}
          />
        }
      />
    );
  }

  const selectionAction =
    selectedTotals.length === items.length
      ? {label: t('common:actions.clear'), onPress: () => setSelectedKeys([])}
      : {
          label: t('owed.selectAll'),
          onPress: () => setSelectedKeys(items.map(getOwedTotalKey)),
        };
  const footer = (
    <Button
      label={t('reimburse.action')}
      disabled={selectedTotals.length === 0}
      onPress={() => sheet.open(selectedTotals)}
      onlineOnly
    />
  );

  return (
    <ScreenLayout
      title={t('owed.title')}
      scroll={false}
      query={query}
      footer={items.length > 0 && footer}>
      <PagedList
        query={query}
        header={
          items.length > 0 && <CurrencyTotals totals={query.data.totals} />
        }
        getKey={getOwedTotalKey}
        getSection={() => ({title: t('owed.section'), action: selectionAction})}
        renderItem={renderOwedTotal}
        empty={{
          icon: 'check-circle',
          title: t('owed.emptyTitle'),
          message: t('owed.emptyMessage'),
        }}
      />
      <ReimbursementSheet
        {...sheet.props}
        owedTotals={sheet.payload}
        onSuccess={() => setSelectedKeys([])}
      />
    </ScreenLayout>
  );
}
