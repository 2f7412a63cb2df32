import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BarChart, ListItem, useFormatters} from '../../components';
import {usePagedQuery} from '../../store';
import {ReportTable} from './ReportTable';
import {SummaryCard} from './SummaryCard';
import {useChartPoints} from './useChartPoints';

const MINUTES_PER_HOUR = 60;

export function HoursReport({header, filters}) {
  const {t} = useTranslation('reports');
  const {formatNumber} = useFormatters();
  const getChartPoints = useChartPoints();
  const [grouping, setGrouping] = useState('project');
  const otherGrouping = grouping === 'project' ? 'member' : 'project';
  const query = usePagedQuery('getHoursReport', {
    ...filters.args,
    groupBy: grouping,
  });

  // A project's row opens its people, and a person's row their projects.
  function drillDown(record) {
    filters.update({[grouping]: record});
    setGrouping(otherGrouping);
  }

  function renderRow(row) {
    const isProject = grouping === 'project';
    const id = isProject ? row.projectId : row.memberId;
    const name = isProject ? row.projectName : row.memberName;
    const count = row.pairCount;
    return (
      <ListItem
        title={name}
        subtitle={
          isProject
            ? t('common:counts.people', {count})
            : t('hours.projects', {count})
        }
        value={formatNumber(row.hours, 2, 2)}
        onPress={
          filters[otherGrouping] ? undefined : () => drillDown({id, name})
        }
      />
    );
  }

  const section = {
    title: t(`hours.by.${grouping}`),
    action: {
      label: t(`hours.by.${otherGrouping}`),
      onPress: () => setGrouping(otherGrouping),
    },
  };

  return (
    <ReportTable
      header={header}
      filters={filters}
      query={query}
      rows={query.items}
      getKey={row => row.projectId ?? row.memberId}
      getSection={() => section}
      renderItem={renderRow}
      renderSummary={({totalMinutes, chart}) => (
        <SummaryCard
          label={t('hours.total')}
          value={formatNumber(totalMinutes / MINUTES_PER_HOUR)}>
          <BarChart label={t('hours.total')} points={getChartPoints(chart)} />
        </SummaryCard>
      )}
      empty={{
        icon: 'clock',
        title: t('hours.empty'),
        message: t('hours.emptyMessage'),
      }}
    />
  );
}
