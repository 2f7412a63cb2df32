import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  Grid,
  ListSkeleton,
  QueryBoundary,
  useFormatters,
  WidgetCard,
} from '../../components';

function BalanceCard({balance, onPress}) {
  const {t} = useTranslation('leave');
  const {formatNumber} = useFormatters();
  const {leaveTypeName, entitled, used, pending, available} = balance;
  const pendingCaption =
    pending > 0
      ? t('balance.pendingDays', {days: formatNumber(pending)})
      : undefined;

  if (entitled === null) {
    return (
      <WidgetCard
        label={leaveTypeName}
        value={formatNumber(used)}
        unit={t('balance.taken', {count: used})}
        caption={pendingCaption ?? t('balance.noLimit')}
        onPress={onPress}
      />
    );
  }
  return (
    <WidgetCard
      label={leaveTypeName}
      value={formatNumber(available)}
      unit={t('balance.leftOf', {entitled: formatNumber(entitled)})}
      progress={entitled > 0 ? Math.max(available, 0) / entitled : 0}
      caption={available < 0 ? t('balance.overdrawn') : pendingCaption}
      captionColor={available < 0 ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}

/** One card for each balance of `query`. `memberId` is absent for the user's own balances. */
export function BalanceGrid({query, memberId}) {
  const navigation = useNavigation();
  return (
    <QueryBoundary
      query={query}
      skeleton={<ListSkeleton variant="grid" count={2} />}>
      {({items}) =>
        items.length > 0 && (
          <Grid>
            {items.map(balance => (
              <BalanceCard
                key={balance.leaveTypeId}
                balance={balance}
                onPress={() =>
                  navigation.navigate('LeaveHistory', {
                    leaveTypeId: balance.leaveTypeId,
                    memberId,
                  })
                }
              />
            ))}
          </Grid>
        )
      }
    </QueryBoundary>
  );
}
