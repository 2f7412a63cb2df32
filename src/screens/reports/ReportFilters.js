import {useTranslation} from 'react-i18next';

import {
  DateRangeChip,
  FilterBar,
  FilterChip,
  OptionChip,
  useSheet,
} from '../../components';
import {useListTeamsQuery} from '../../services/api';
import {useSession} from '../../store';
import {MemberChooser} from '../people/MemberChooser';
import {ProjectChooser} from '../projects/ProjectChooser';

const RANGE_PRESETS = [
  'thisWeek',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisYear',
  'lastYear',
  'last12Months',
];
const MAX_RANGE_DAYS = 20 * 366;

function PeopleChips({filters}) {
  const {t} = useTranslation('reports');
  const sheet = useSheet();
  const teams = useListTeamsQuery().data?.items ?? [];
  return (
    <>
      <FilterChip
        label={filters.member?.name ?? t('common:words.everyone')}
        active={filters.member !== null}
        onPress={sheet.open}
      />
      <MemberChooser
        {...sheet.props}
        title={t('filters.member')}
        noneLabel={t('common:words.everyone')}
        filter={{workReadable: true}}
        isEligible={member => member.status !== 'invited'}
        selectedId={filters.member?.id}
        onSelect={chosen =>
          filters.update({
            member: chosen && {id: chosen.id, name: chosen.displayName},
          })
        }
      />
      {teams.length > 0 ? (
        <OptionChip
          title={t('filters.team')}
          allLabel={t('filters.allTeams')}
          options={teams.map(({name}) => ({value: name, label: name}))}
          value={filters.team}
          onChange={team => filters.update({team})}
        />
      ) : null}
    </>
  );
}

export function ReportFilters({filters}) {
  const {t} = useTranslation('reports');
  const {isManagerOrAbove, hasDirectReports} = useSession();
  const projectSheet = useSheet();
  return (
    <FilterBar>
      <DateRangeChip
        value={filters.range}
        presets={RANGE_PRESETS}
        maxDayCount={MAX_RANGE_DAYS}
        onChange={range => filters.update({range})}
      />
      <FilterChip
        label={filters.project?.name ?? t('filters.allProjects')}
        active={filters.project !== null}
        onPress={projectSheet.open}
      />
      <ProjectChooser
        {...projectSheet.props}
        title={t('filters.project')}
        noneLabel={t('filters.allProjects')}
        selectedId={filters.project?.id}
        onSelect={project => filters.update({project})}
      />
      {isManagerOrAbove || hasDirectReports ? (
        <PeopleChips filters={filters} />
      ) : null}
    </FilterBar>
  );
}
