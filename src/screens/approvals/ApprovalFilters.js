import {useTranslation} from 'react-i18next';

import {
  FilterBar,
  FilterChip,
  OptionChip,
  useEnums,
  useSheet,
} from '../../components';
import {useGetMemberQuery} from '../../services/api';
import {MemberChooser} from '../people/MemberChooser';
import {ProjectChip} from '../projects/ProjectChip';

function RequesterChip({requesterId, onChange}) {
  const {t} = useTranslation('approvals');
  const sheet = useSheet();
  const {currentData: requester} = useGetMemberQuery(
    {id: requesterId},
    {skip: !requesterId},
  );
  const everyoneLabel = t('common:words.everyone');
  return (
    <>
      <FilterChip
        label={
          requesterId
            ? (requester?.displayName ?? t('filters.person'))
            : everyoneLabel
        }
        onPress={sheet.open}
        onClear={requesterId ? () => onChange(undefined) : undefined}
      />
      <MemberChooser
        {...sheet.props}
        title={t('filters.person')}
        noneLabel={everyoneLabel}
        selectedId={requesterId}
        onSelect={member => onChange(member?.id)}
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
      <OptionChip
        title={t('filters.type')}
        allLabel={t('filters.allTypes')}
        options={getEnumOptions('subjectType')}
        value={filters.subjectType}
        onChange={value => onChange({subjectType: value ?? undefined})}
      />
      <RequesterChip
        requesterId={filters.requesterId}
        onChange={requesterId => onChange({requesterId})}
      />
      <ProjectChip
        projectId={filters.projectId}
        onChange={projectId => onChange({projectId})}
      />
    </FilterBar>
  );
}
