import {useTranslation} from 'react-i18next';

import {DateRangeChip, FilterBar, OptionChip} from '../../components';
import {enumValues} from '../../services/api';
import {MemberChip} from '../people/MemberChip';

const DATE_PRESETS = [
  'thisWeek',
  'last30Days',
  'thisQuarter',
  'thisYear',
  'lastYear',
];

// People who left still appear in the log.
const includeEveryone = () => true;

/** `filters` is `{kind, memberId, actorId, range}`, each of which may be unset. */
export function AuditFilters({filters, onChange}) {
  const {t} = useTranslation('audit');
  const getMemberChipProps = filterName => ({
    title: t(`filters.${filterName}.title`),
    allLabel: t(`filters.${filterName}.all`),
    formatName: name => t(`filters.${filterName}.selected`, {name}),
    isEligible: includeEveryone,
    memberId: filters[filterName],
    onChange: id => onChange({...filters, [filterName]: id}),
  });

  return (
    <FilterBar>
      {/* First, so that the filter that a profile passes is visible without scrolling. */}
      <MemberChip {...getMemberChipProps('memberId')} />
      <OptionChip
        title={t('filters.kind')}
        allLabel={t('filters.allKinds')}
        options={enumValues.AuditKind.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={filters.kind}
        onChange={kind => onChange({...filters, kind})}
      />
      <MemberChip {...getMemberChipProps('actorId')} />
      <DateRangeChip
        allLabel={t('filters.allDates')}
        presets={DATE_PRESETS}
        value={filters.range}
        onChange={range => onChange({...filters, range})}
      />
    </FilterBar>
  );
}
