import {useTranslation} from 'react-i18next';

import {OptionChip} from '../../components';
import {useListTeamsQuery} from '../../services/api';

const MAX_UNSEARCHABLE_TEAM_COUNT = 10;

/** A filter by team name. It draws nothing in an organization without teams. */
export function TeamChip({value, onChange}) {
  const {t} = useTranslation('planning');
  const teams = useListTeamsQuery().data?.items ?? [];
  if (teams.length === 0 && value === null) {
    return null;
  }
  return (
    <OptionChip
      title={t('filters.team')}
      allLabel={t('filters.allTeams')}
      options={teams.map(({name}) => ({value: name, label: name}))}
      value={value}
      onChange={onChange}
      searchable={teams.length > MAX_UNSEARCHABLE_TEAM_COUNT}
    />
  );
}
