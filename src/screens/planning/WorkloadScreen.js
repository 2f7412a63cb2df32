import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  FilterBar,
  OptionChip,
  PagedList,
  PeriodSelector,
  ScreenLayout,
  SegmentedControl,
  Text,
  useFormatters,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekEnd,
  getWeekStart,
} from '../../utils/calendarDates';
import {ProjectChip} from '../projects/ProjectChip';
import {MultiWeekLoadRow} from './MultiWeekLoadRow';
import {TeamChip} from './TeamChip';
import {WeekLoadRow} from './WeekLoadRow';

const WEEKEND_DAY_COUNT = 2;
const NO_FILTERS = {managerId: null, team: null, projectId: null};

function WorkloadFilters({filters, onChange}) {
  const {t} = useTranslation('planning');
  const {member, hasDirectReports} = useSession();
  return (
    <FilterBar>
      {hasDirectReports ? (
        <OptionChip
          title={t('filters.people')}
          allLabel={t('common:words.everyone')}
          options={[{value: member.id, label: t('filters.myReports')}]}
          value={filters.managerId}
          onChange={managerId => onChange({...filters, managerId})}
        />
      ) : null}
      <TeamChip
        value={filters.team}
        onChange={team => onChange({...filters, team})}
      />
      <ProjectChip
        projectId={filters.projectId}
        onChange={projectId => onChange({...filters, projectId})}
      />
    </FilterBar>
  );
}

function Legend({workloads}) {
  const {t} = useTranslation('planning');
  const {isHr} = useSession();
  const sentences = [
    t('workload.legend'),
    !isHr && t('workload.managerScope'),
    workloads.some(workload => workload.isAvailabilityEstimated) &&
      t('workload.estimateNote'),
  ];
  return <Text variant="caption">{sentences.filter(Boolean).join(' ')}</Text>;
}

export function WorkloadScreen({navigation}) {
  const {t} = useTranslation('planning');
  const {formatDateRange, today} = useFormatters();
  // On a weekend, the week to plan is the coming one.
  const [from, setFrom] = useState(() =>
    getWeekStart(addCalendarDays(today, WEEKEND_DAY_COUNT)),
  );
  const [weekCount, setWeekCount] = useState(1);
  const [filters, setFilters] = useState(NO_FILTERS);
  const dayCount = weekCount * DAYS_PER_WEEK;
  const to = addCalendarDays(from, dayCount - 1);
  const query = usePagedQuery('listWorkload', {from, to, ...filters});
  const LoadRow = weekCount === 1 ? WeekLoadRow : MultiWeekLoadRow;

  function openTasks({memberId, displayName}, weekStart) {
    navigation.navigate('TaskList', {
      assigneeId: memberId,
      dueFrom: weekStart,
      dueTo: getWeekEnd(weekStart),
      title: displayName,
    });
  }

  return (
    <ScreenLayout title={t('workload.title')} scroll={false} query={query}>
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl
              segments={[
                {value: 1, label: t('workload.oneWeek')},
                {value: 4, label: t('workload.fourWeeks')},
              ]}
              value={weekCount}
              onChange={setWeekCount}
            />
            <WorkloadFilters filters={filters} onChange={setFilters} />
            <PeriodSelector
              title={formatDateRange(from, to)}
              subtitle={t('workload.subtitle')}
              onPrevious={() => setFrom(addCalendarDays(from, -dayCount))}
              onNext={() => setFrom(addCalendarDays(from, dayCount))}
            />
          </>
        }
        footer={
          query.items.length > 0 ? <Legend workloads={query.items} /> : null
        }
        getKey={workload => workload.memberId}
        renderItem={workload => (
          <LoadRow
            workload={workload}
            onOpenWeek={weekStart => openTasks(workload, weekStart)}
          />
        )}
        isFiltered={Object.values(filters).some(Boolean)}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </ScreenLayout>
  );
}
