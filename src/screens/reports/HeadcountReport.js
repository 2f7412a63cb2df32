import {useTranslation} from 'react-i18next';

import {LineChart, ListItem, useFormatters} from '../../components';
import {useGetHeadcountReportQuery} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {ReportTable} from './ReportTable';
import {SummaryCard} from './SummaryCard';
import {useChartPoints} from './useChartPoints';

export function HeadcountReport({header, filters}) {
  const {t} = useTranslation('reports');
  const {formatDate, formatNumber} = useFormatters();
  const getChartPoints = useChartPoints();
  const query = useGetHeadcountReportQuery(filters.args);

  return (
    <ReportTable
      header={header}
      filters={filters}
      query={{...query, data: query.currentData}}
      rows={query.currentData?.rows ?? []}
      getKey={row => `team ${row.team ?? ''}`}
      getSection={() => t('headcount.section')}
      renderItem={({team, headcount, joinedCount, leftCount}) => (
        <ListItem
          title={team ?? t('headcount.noTeam')}
          subtitle={joinDetails(
            joinedCount > 0 && t('headcount.joined', {count: joinedCount}),
            leftCount > 0 && t('headcount.left', {count: leftCount}),
          )}
          value={formatNumber(headcount)}
        />
      )}
      renderSummary={({headcount, chart}) => (
        <SummaryCard
          label={t('headcount.total', {
            date: formatDate(filters.range.to, 'long'),
          })}
          value={formatNumber(headcount)}>
          <LineChart
            label={t('names.headcount')}
            points={getChartPoints(chart)}
          />
        </SummaryCard>
      )}
      empty={{
        icon: 'users',
        title: t('headcount.empty'),
        message: t('headcount.emptyMessage'),
      }}
    />
  );
}
