import {useTranslation} from 'react-i18next';

import {
  InlineAlert,
  MetricRow,
  SectionHeader,
  Stack,
  Text,
  useFormatters,
} from '../../components';
import {useListLeaveBalancesQuery} from '../../services/api';
import {useUnsentRequests} from './useUnsentRequests';
import {calculateCharges, sumDays} from './workingDays';

function YearPreview({request, charge, queuedDays, showsYear}) {
  const {t} = useTranslation('leave');
  const {formatNumber, formatList} = useFormatters();
  const balances = useListLeaveBalancesQuery({
    year: charge.year,
    memberId: request.onBehalfOfId,
  });
  const available = balances.currentData?.items.find(
    balance => balance.leaveTypeId === request.leaveTypeId,
  )?.available;
  const remainingDays =
    typeof available === 'number' ? available - queuedDays - charge.days : null;
  const isOverdrawn = remainingDays !== null && remainingDays < 0;
  const holidayCount = charge.holidays.length;

  return (
    <Stack gap="sm">
      {showsYear ? <SectionHeader title={String(charge.year)} /> : null}
      <MetricRow
        metrics={[
          {
            label: t('preview.charged', {count: charge.days}),
            value: formatNumber(charge.days),
          },
          holidayCount > 0 && {
            label: t('preview.holidays', {count: holidayCount}),
            value: formatNumber(holidayCount),
          },
          remainingDays !== null && {
            label: t('preview.leftAfter'),
            value: formatNumber(remainingDays),
            color: isOverdrawn ? 'danger' : undefined,
          },
        ]}
      />
      {holidayCount > 0 ? (
        <Text variant="caption">
          {t('preview.notCharged', {
            names: formatList(charge.holidays.map(({name}) => name)),
          })}
        </Text>
      ) : null}
      {isOverdrawn ? <InlineAlert message={t('preview.overdrawn')} /> : null}
    </Stack>
  );
}

/** Returns whether `unsent` will be charged to the same balance as `request` once the queue sends it. */
function sharesBalance(unsent, request) {
  return (
    unsent.status === 'queued' &&
    unsent.id !== request.id &&
    unsent.body.leaveTypeId === request.leaveTypeId &&
    unsent.body.onBehalfOfId === request.onBehalfOfId
  );
}

/** The days that `request` charges and the balance that remains, per year. It works from the cache. */
export function LeavePreview({request, workCalendar}) {
  const {t} = useTranslation('leave');
  const charges = calculateCharges(request, workCalendar);
  const queuedCharges = useUnsentRequests()
    .filter(unsent => sharesBalance(unsent, request))
    .flatMap(unsent => calculateCharges(unsent.body, workCalendar));

  if (sumDays(charges) === 0) {
    return <InlineAlert tone="warning" message={t('preview.noWorkingDays')} />;
  }
  return charges.map(charge => (
    <YearPreview
      key={charge.year}
      request={request}
      charge={charge}
      queuedDays={sumDays(
        queuedCharges.filter(({year}) => year === charge.year),
      )}
      showsYear={charges.length > 1}
    />
  ));
}
