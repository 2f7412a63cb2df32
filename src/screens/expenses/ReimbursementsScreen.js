import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  CheckboxRow,
  IconButton,
  PagedList,
  ScreenLayout,
  Text,
  useIsNarrow,
  useOfflineReason,
  useSheet,
} from '../../components';
import {usePagedQuery} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {getOwedTotalKey} from './expenseRules';
import {OwedSummaryCard} from './OwedSummaryCard';
import {ReimbursementSheet} from './ReimbursementSheet';
import {useExpenseText} from './useExpenseText';

/** HR's list of approved, unpaid claims, totalled per person and currency. */
export function ReimbursementsScreen({navigation}) {
  const {t} = useTranslation('expenses');
  const {formatAmount} = useExpenseText();
  const query = usePagedQuery('listOwedTotals', {});
  const [selectedKeys, setSelectedKeys] = useState([]);
  const sheet = useSheet();
  const isNarrow = useIsNarrow();
  const offlineReason = useOfflineReason(true);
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
          isNarrow && formatAmount(total),
          t('owed.claims', {count: expenseIds.length}),
        )}
        trailing={
          isNarrow ? null : <Text variant="number">{formatAmount(total)}</Text>
        }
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
            size={18}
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
      disabledReason={offlineReason ?? t('owed.selectionHint')}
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
          items.length > 0 && <OwedSummaryCard totals={query.data.totals} />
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
