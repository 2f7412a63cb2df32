import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

/** Describes a member's load in a period. `overload` is null unless the assigned hours exceed the available ones. */
export function useLoadText(load) {
  const {t} = useTranslation('planning');
  const {formatHours, formatNumber} = useFormatters();
  const {assignedHours, availableHours, taskCount, unestimatedTaskCount} = load;
  const excessHours = assignedHours - availableHours;
  return {
    hours: t('workload.hours', {
      assigned: formatNumber(assignedHours),
      available: formatHours(availableHours),
    }),
    overload:
      excessHours > 0
        ? t('workload.over', {hours: formatHours(excessHours)})
        : null,
    tasks: joinDetails(
      taskCount > 0
        ? t('common:counts.tasks', {count: taskCount})
        : t('workload.noTasks'),
      unestimatedTaskCount > 0 &&
        t('workload.unestimated', {count: unestimatedTaskCount}),
      load.overdueTaskCount > 0 &&
        t('workload.overdue', {count: load.overdueTaskCount}),
    ),
  };
}
