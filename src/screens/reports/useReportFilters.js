import {useState} from 'react';

import {useToday} from '../../store';
import {getPresetRange} from '../../utils/dateRanges';

const NO_SELECTION = {project: null, member: null, team: null};

const DEFAULT_PRESETS = {
  hours: 'last30Days',
  leave: 'thisYear',
  expenses: 'thisYear',
  headcount: 'last12Months',
};

/**
 * The filters that all reports share, with `project` and `member` as `{id, name}`.
 * Until a range is chosen, each report shows the one that suits it.
 */
export function useReportFilters(reportName) {
  const today = useToday();
  const [chosen, setChosen] = useState({...NO_SELECTION, range: null});
  const {project, member, team} = chosen;
  const range =
    chosen.range ?? getPresetRange(DEFAULT_PRESETS[reportName], today);
  const update = changes => setChosen(current => ({...current, ...changes}));

  return {
    project,
    member,
    team,
    range,
    isNarrowed: Boolean(project || member || team),
    args: {
      from: range.from,
      to: range.to,
      projectId: project?.id,
      memberId: member?.id,
      team,
    },
    update,
    clear: () => update(NO_SELECTION),
  };
}
