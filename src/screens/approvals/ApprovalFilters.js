import {useTranslation} from 'react-i18next';

import {
  DateRangeSheet,
  FilterBar,
  FilterChip,
  OptionChip,
  useEnums,
  useFormatters,
  useSheet,
} from '../../components';
import {MemberChip} from '../people/MemberChip';
import {ProjectChip} from '../projects/ProjectChip';

/** Only Home and links set a date range, so the chip is absent without one. */
function DateRangeFilter({from, to, onChange}) {
  const {formatDateRange} = useFormatters();
  const sheet = useSheet();
  if (!from || !to) {
    return null;
  }
  return (
    <>
      <FilterChip
        label={formatDateRange(from, to, 'short')}
        onPress={sheet.open}
        onClear={() => onChange({from: undefined, to: undefined})}
      />
      <DateRangeSheet
        {...sheet.props}
        value={{from, to}}
        onChange={range => onChange({from: range.from, to: range.to})}
      />
    </>
  );
}

/** `onChange` receives only the filter that changed, as undefined when it was cleared. */
export function ApprovalFilters({filters, onChange}) {
  const {t} = useTranslation('approvals');
  const {getEnumOptions} = useEnums();
  return (
    <FilterBar>
      <DateRangeFilter
        from={filters.from}
        to={filters.to}
        onChange={onChange}
      />
      <OptionChip
        title={t('filters.type')}
        allLabel={t('filters.allTypes')}
        options={getEnumOptions('subjectType')}
        value={filters.subjectType}
        onChange={value => onChange({subjectType: value ?? undefined})}
      />
      <MemberChip
        title={t('filters.person')}
        memberId={filters.requesterId}
        onChange={requesterId => onChange({requesterId})}
      />
      <ProjectChip
        projectId={filters.projectId}
        onChange={projectId => onChange({projectId})}
      />
    </FilterBar>
  );
}
