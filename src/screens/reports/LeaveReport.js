import {useTranslation} from 'react-i18next';

import {
  BarChart,
  ListItem,
  MemberAvatar,
  useFormatters,
} from '../../components';
import {usePagedQuery} from '../../store';
import {ReportTable} from './ReportTable';
import {SummaryCard} from './SummaryCard';
import {useChartPoints} from './useChartPoints';

export function LeaveReport({header, filters}) {
  const {t} = useTranslation('reports');
  const {formatDays, formatNumber} = useFormatters();
  const getChartPoints = useChartPoints();
  const query = usePagedQuery('getLeaveReport', filters.args);

  return (
    <ReportTable
      header={header}
      filters={filters}
      query={query}
      rows={query.items}
      getKey={row => `${row.memberId} ${row.leaveTypeId}`}
      getSection={() => t('leave.section')}
      renderItem={row => (
        <ListItem
          leading={<MemberAvatar name={row.memberName} />}
          title={row.memberName}
          subtitle={row.leaveTypeName}
          value={formatDays(row.days)}
        />
      )}
      renderSummary={({totalDays, chart}) => (
        <SummaryCard label={t('leave.total')} value={formatNumber(totalDays)}>
          <BarChart label={t('leave.total')} points={getChartPoints(chart)} />
        </SummaryCard>
      )}
      empty={{
        icon: 'sun',
        title: t('leave.empty'),
        message: t('leave.emptyMessage'),
      }}
    />
  );
}
