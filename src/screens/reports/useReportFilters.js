import {useState} from 'react';

import {useToday} from '../../store';
import {getPresetRange} from '../../utils/dateRanges';

const NO_SELECTION = {projectId: null, memberId: null, team: null};

const DEFAULT_PRESETS = {
  hours: 'last30Days',
  leave: 'thisYear',
  expenses: 'thisYear',
  headcount: 'last12Months',
};

/**
 * The filters that all reports share. `args` are the arguments of a report and of its export.
 * Until a range is chosen, each report shows the one that suits it.
 */
export function useReportFilters(reportName) {
  const today = useToday();
  const [chosen, setChosen] = useState({...NO_SELECTION, range: null});
  const {projectId, memberId, team} = chosen;
  const range =
    chosen.range ?? getPresetRange(DEFAULT_PRESETS[reportName], today);
  const update = changes => setChosen(current => ({...current, ...changes}));

  return {
    range,
    isNarrowed: Boolean(projectId || memberId || team),
    args: {from: range.from, to: range.to, projectId, memberId, team},
    update,
    clear: () => update(NO_SELECTION),
  };
}
