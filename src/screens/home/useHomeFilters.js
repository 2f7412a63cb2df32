import {useDashboardFilters, useToday} from '../../store';
import {getPresetRange} from '../../utils/dateRanges';

/**
 * The persisted filters of Home: `project` and `member` as `{id, name}`, and `range`. A range
 * that was chosen as a preset follows today's date. `args` are the arguments of getDashboard.
 */
export function useHomeFilters() {
  const today = useToday();
  const {filters: stored, setFilters, clearFilters} = useDashboardFilters();
  const {project, member} = stored;
  const range = stored.range?.preset
    ? getPresetRange(stored.range.preset, today)
    : stored.range;

  return {
    project,
    member,
    range,
    activeCount: [project, member, range].filter(Boolean).length,
    args: {
      projectId: project?.id,
      memberId: member?.id,
      from: range?.from,
      to: range?.to,
    },
    update: changes => setFilters({...stored, ...changes}),
    clear: clearFilters,
  };
}
