import {useTranslation} from 'react-i18next';

import {FilterBar, OptionChip, useEnums} from '../../components';
import {useListTeamsQuery} from '../../services/api';

const MAX_UNSEARCHED_TEAM_COUNT = 10;

/** `filters` is `{status, team, role}`, where each is null when unset. */
export function PeopleFilters({filters, onChange}) {
  const {t} = useTranslation('people');
  const {getEnumOptions} = useEnums();
  const teams = useListTeamsQuery().data?.items ?? [];
  const getChipProps = name => ({
    title: t(`fields.${name}`),
    allLabel: t(`filters.${name}`),
    value: filters[name],
    onChange: value => onChange({...filters, [name]: value}),
  });

  return (
    <FilterBar>
      <OptionChip
        {...getChipProps('status')}
        options={getEnumOptions('memberStatus')}
      />
      <OptionChip
        {...getChipProps('team')}
        options={teams.map(({name, memberCount}) => ({
          value: name,
          label: name,
          description: t('common:counts.people', {count: memberCount}),
        }))}
        searchable={teams.length > MAX_UNSEARCHED_TEAM_COUNT}
      />
      <OptionChip {...getChipProps('role')} options={getEnumOptions('role')} />
    </FilterBar>
  );
}
