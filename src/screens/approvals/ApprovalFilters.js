import {useTranslation} from 'react-i18next';

import {FilterBar, OptionChip, useEnums} from '../../components';
import {MemberChip} from '../people/MemberChip';
import {ProjectChip} from '../projects/ProjectChip';

/** `onChange` receives only the filter that changed, as undefined when it was cleared. */
export function ApprovalFilters({filters, onChange}) {
  const {t} = useTranslation('approvals');
  const {getEnumOptions} = useEnums();
  return (
    <FilterBar>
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
