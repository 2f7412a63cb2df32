import {minutesInHour} from 'date-fns/constants';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BarChart, ListItem, useFormatters} from '../../components';
import {usePagedQuery} from '../../store';
import {ReportTable} from './ReportTable';
import {SummaryCard} from './SummaryCard';
import {useChartPoints} from './useChartPoints';

const ID_FIELDS = {project: 'projectId', member: 'memberId'};

export function HoursReport({header, filters}) {
  const {t} = useTranslation('reports');
  const {formatNumber} = useFormatters();
  const getChartPoints = useChartPoints();
  const [grouping, setGrouping] = useState('project');
  const otherGrouping = grouping === 'project' ? 'member' : 'project';
  const idField = ID_FIELDS[grouping];
  const canOpenRows = !filters.args[ID_FIELDS[otherGrouping]];
  const query = usePagedQuery('getHoursReport', {
    ...filters.args,
    groupBy: grouping,
  });

  // A project's row opens its people, and a person's row their projects.
  function openRow(row) {
    filters.update({[idField]: row[idField]});
    setGrouping(otherGrouping);
  }

  function renderRow(row) {
    const isProject = grouping === 'project';
    const count = row.pairCount;
    return (
      <ListItem
        title={isProject ? row.projectName : row.memberName}
        subtitle={
          isProject
            ? t('common:counts.people', {count})
            : t('hours.projects', {count})
        }
        value={formatNumber(row.hours, 2, 2)}
        onPress={canOpenRows ? () => openRow(row) : undefined}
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
      getKey={row => row[idField]}
      getSection={() => section}
      renderItem={renderRow}
      renderSummary={({totalMinutes, chart}) => (
        <SummaryCard
          label={t('hours.total')}
          value={formatNumber(totalMinutes / minutesInHour)}>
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
