import {useTranslation} from 'react-i18next';

import {DateRangeChip, FilterBar, OptionChip, useEnums} from '../../components';
import {hasManagerRole} from '../../utils/roles';
import {MemberChip} from '../people/MemberChip';

/**
 * `filters` are arguments of listProjects, and `onChange` receives those that changed.
 * Only Home sets a member or a date range, so their chips show while they are set.
 */
export function ProjectFilters({filters, onChange}) {
  const {t} = useTranslation('projects');
  const {getEnumOptions} = useEnums();
  const {status, ownerId, memberId, from, to} = filters;

  return (
    <FilterBar>
      {memberId ? (
        <MemberChip
          title={t('filters.member')}
          memberId={memberId}
          onChange={id => onChange({memberId: id})}
        />
      ) : null}
      {from && to ? (
        <DateRangeChip
          allLabel={t('home:filters.anyDate')}
          value={{from, to}}
          onChange={range => onChange({from: range?.from, to: range?.to})}
        />
      ) : null}
      <OptionChip
        title={t('fields.status')}
        allLabel={t('filters.allStatuses')}
        options={getEnumOptions('projectStatus')}
        value={status}
        onChange={value => onChange({status: value ?? undefined})}
      />
      <MemberChip
        title={t('fields.owner')}
        allLabel={t('filters.anyOwner')}
        isEligible={member => hasManagerRole(member.role)}
        memberId={ownerId}
        onChange={id => onChange({ownerId: id})}
      />
    </FilterBar>
  );
}
