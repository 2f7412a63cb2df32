import {useTranslation} from 'react-i18next';

import {DateRangeChip, FilterBar} from '../../components';
import {useSession} from '../../store';
import {MemberChip} from '../people/MemberChip';
import {TeamChip} from '../planning/TeamChip';
import {ProjectChip} from '../projects/ProjectChip';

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

export function ReportFilters({filters}) {
  const {t} = useTranslation('reports');
  const {isManagerOrAbove, hasDirectReports} = useSession();
  const {range, args, update} = filters;
  return (
    <FilterBar>
      <DateRangeChip
        value={range}
        presets={RANGE_PRESETS}
        maxDayCount={MAX_RANGE_DAYS}
        onChange={nextRange => update({range: nextRange})}
      />
      <ProjectChip
        includeArchived
        projectId={args.projectId}
        onChange={projectId => update({projectId})}
      />
      {isManagerOrAbove || hasDirectReports ? (
        <>
          <MemberChip
            title={t('person')}
            filter={{workReadable: true}}
            isEligible={member => member.status !== 'invited'}
            memberId={args.memberId}
            onChange={memberId => update({memberId})}
          />
          <TeamChip value={args.team} onChange={team => update({team})} />
        </>
      ) : null}
    </FilterBar>
  );
}
