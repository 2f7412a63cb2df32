import {useTranslation} from 'react-i18next';

import {
  Card,
  ProgressBar,
  Row,
  Stack,
  StatusLabel,
  Text,
  useFormatters,
} from '../../components';

function CompletionBar({label, done, total}) {
  const {t} = useTranslation();
  return (
    <Stack gap="sm">
      <Row accessible justify="space-between" wrap>
        <Text variant="secondaryStrong">{label}</Text>
        <Text variant="secondary">{t('common:progress', {done, total})}</Text>
      </Row>
      <ProgressBar value={done / total} />
    </Stack>
  );
}

function SharingStatus({sharedAt}) {
  const {t} = useTranslation('reviews');
  const {formatDate, getLocalDate} = useFormatters();
  return sharedAt ? (
    <StatusLabel
      tone="success"
      label={t('cycle.sharedOn', {
        date: formatDate(getLocalDate(sharedAt), 'long'),
      })}
    />
  ) : (
    <StatusLabel label={t('cycle.notShared')} />
  );
}

export function CycleSummary({cycle}) {
  const {t} = useTranslation('reviews');
  const {formatDateRange, formatList} = useFormatters();
  return (
    <Card>
      <Stack gap="md">
        <Stack gap="xs">
          <Text variant="tabTitle">{cycle.name}</Text>
          <Row justify="space-between" wrap>
            <Text variant="secondary">
              {formatDateRange(cycle.periodStart, cycle.periodEnd, 'short')}
            </Text>
            <StatusLabel kind="cycleStatus" value={cycle.status} />
          </Row>
        </Stack>
        {cycle.status === 'draft' ? null : (
          <>
            <CompletionBar
              label={t('cycle.selfReviews')}
              done={cycle.selfSubmittedCount}
              total={cycle.participantCount}
            />
            <CompletionBar
              label={t('cycle.managerReviews')}
              done={cycle.managerSubmittedCount}
              total={cycle.managerReviewCount}
            />
            <Text variant="caption">
              {t('cycle.criteria', {criteria: formatList(cycle.criteria)})}
            </Text>
            <SharingStatus sharedAt={cycle.sharedAt} />
          </>
        )}
      </Stack>
    </Card>
  );
}
