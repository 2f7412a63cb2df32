import {useTranslation} from 'react-i18next';

import {
  FilterBar,
  FilterChip,
  OptionChip,
  useEnums,
  useSheet,
} from '../../components';
import {hasManagerRole} from '../../utils/roles';
import {MemberChooser} from '../people/MemberChooser';

/** `filters` is `{status, owner}`, where each is null when unset and `owner` is a member. */
export function ProjectFilters({filters, onChange}) {
  const {t} = useTranslation('projects');
  const {getEnumOptions} = useEnums();
  const ownerSheet = useSheet();
  const setOwner = owner => onChange({...filters, owner});

  return (
    <>
      <FilterBar>
        <OptionChip
          title={t('fields.status')}
          allLabel={t('filters.allStatuses')}
          options={getEnumOptions('projectStatus')}
          value={filters.status}
          onChange={status => onChange({...filters, status})}
        />
        <FilterChip
          label={filters.owner?.displayName ?? t('filters.anyOwner')}
          active={filters.owner !== null}
          onPress={ownerSheet.open}
        />
      </FilterBar>
      <MemberChooser
        {...ownerSheet.props}
        title={t('fields.owner')}
        noneLabel={t('filters.anyOwner')}
        isEligible={member => hasManagerRole(member.role)}
        selectedId={filters.owner?.id}
        onSelect={setOwner}
      />
    </>
  );
}
