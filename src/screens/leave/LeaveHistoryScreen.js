import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  MetricRow,
  PagedList,
  ScreenLayout,
  useFormatters,
  useSheet,
} from '../../components';
import {
  useGetMemberQuery,
  useListLeaveBalancesQuery,
  useListLeaveLedgerQuery,
  useListLeaveTypesQuery,
} from '../../services/api';
import {useSession} from '../../store';
import {getCalendarYear} from '../../utils/calendarDates';
import {isGoneError} from '../../utils/errors';
import {YearSelector} from '../calendar/YearSelector';
import {AdjustBalanceSheet} from './AdjustBalanceSheet';
import {LedgerRow} from './LedgerRow';

function BalanceMetrics({balance}) {
  const {t} = useTranslation('leave');
  const {formatNumber} = useFormatters();
  const isCapped = balance.entitled !== null;
  return (
    <MetricRow
      metrics={[
        isCapped && {
          label: t('balance.entitled'),
          value: formatNumber(balance.entitled),
        },
        {label: t('balance.used'), value: formatNumber(balance.used)},
        {label: t('balance.pending'), value: formatNumber(balance.pending)},
        isCapped && {
          label: t('balance.left'),
          value: formatNumber(balance.available),
          color: balance.available < 0 ? 'danger' : undefined,
        },
      ]}
    />
  );
}

/** One balance, year by year, with every change to it. `memberId` is absent for the user's own. */
export function LeaveHistoryScreen({route}) {
  const {leaveTypeId, memberId} = route.params;
  const {t} = useTranslation('leave');
  const {isHr} = useSession();
  const {today} = useFormatters();
  const [year, setYear] = useState(getCalendarYear(today));
  const adjustSheet = useSheet();

  const member = useGetMemberQuery({id: memberId}, {skip: !memberId}).data;
  const leaveType = useListLeaveTypesQuery().data?.items.find(
    ({id}) => id === leaveTypeId,
  );
  const balances = useListLeaveBalancesQuery({year, memberId});
  const ledger = useListLeaveLedgerQuery({leaveTypeId, year, memberId});
  const balance = balances.currentData?.items.find(
    item => item.leaveTypeId === leaveTypeId,
  );
  const isUncapped = balance?.entitled === null;
  const query = {
    ...ledger,
    data: ledger.currentData,
    refetch: () => Promise.all([ledger.refetch(), balances.refetch()]),
  };
  const canAdjust = isHr && balance !== undefined && !isUncapped;

  return (
    <ScreenLayout
      title={leaveType?.name ?? t('list.title')}
      scroll={false}
      query={query}
      footer={
        canAdjust && (
          <Button
            label={t('adjust.action')}
            variant="secondary"
            onlineOnly
            onPress={adjustSheet.open}
          />
        )
      }>
      <PagedList
        query={query}
        header={
          isGoneError(query.error) ? null : (
            <>
              <YearSelector
                year={year}
                subtitle={member?.displayName}
                onChange={setYear}
              />
              {balance ? <BalanceMetrics balance={balance} /> : null}
            </>
          )
        }
        getSection={() => t('history.title')}
        renderItem={entry => (
          <LedgerRow entry={entry} isUncapped={isUncapped} />
        )}
        empty={{
          icon: 'list',
          title: t('history.emptyTitle', {year}),
          message: t('history.emptyMessage'),
        }}
      />
      {canAdjust ? (
        <AdjustBalanceSheet {...adjustSheet.props} balance={balance} />
      ) : null}
    </ScreenLayout>
  );
}
