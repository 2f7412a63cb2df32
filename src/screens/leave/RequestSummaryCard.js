import {useTranslation} from 'react-i18next';

import {Card, Stack, Text, useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {RequesterHeader} from '../approvals/RequesterHeader';
import {isActiveRequest} from './leaveRules';

export function RequestSummaryCard({request}) {
  const {t} = useTranslation('leave');
  const {formatDateRange, formatDays, formatNumber} = useFormatters();
  const isActive = isActiveRequest(request);
  const spansYears = request.years.length > 1;
  const isOverdrawn =
    isActive && request.years.some(({available}) => available < 0);

  function describeRemainder({available}) {
    return isActive && available !== null
      ? t('detail.leftAfter', {days: formatNumber(available)})
      : null;
  }

  return (
    <Card>
      <Stack gap="md">
        <RequesterHeader request={request} statusKind="leaveStatus" />
        <Stack gap="xs">
          <Text variant="tabTitle">
            {formatDateRange(request.startDate, request.endDate)}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              request.leaveTypeName,
              formatDays(request.days),
              ...(spansYears ? [] : request.years.map(describeRemainder)),
            )}
          </Text>
          {spansYears
            ? request.years.map(charge => (
                <Text key={charge.year} variant="secondary">
                  {joinDetails(
                    t('detail.daysInYear', {
                      days: formatDays(charge.days),
                      year: charge.year,
                    }),
                    describeRemainder(charge),
                  )}
                </Text>
              ))
            : null}
          {isOverdrawn ? (
            <Text variant="secondary" color="danger">
              {t('balance.overdrawn')}
            </Text>
          ) : null}
        </Stack>
        {request.reason ? (
          <Text color="textSecondary">{request.reason}</Text>
        ) : null}
      </Stack>
    </Card>
  );
}
