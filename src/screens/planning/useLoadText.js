import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

/**
 * Describes a member's `load` in a period. `overload` is null unless the assigned hours exceed the
 * available ones. `isEstimated` marks the available hours as approximate.
 */
export function useLoadText(load, isEstimated) {
  const {t} = useTranslation('planning');
  const {formatHours, formatNumber} = useFormatters();
  const {assignedHours, availableHours, taskCount, unestimatedTaskCount} = load;
  const excessHours = assignedHours - availableHours;
  const estimateSign = isEstimated && availableHours > 0 ? '≈' : '';
  return {
    hours: t('workload.hours', {
      assigned: formatNumber(assignedHours),
      available: estimateSign + formatHours(availableHours),
    }),
    capacity: t('workload.capacity', {
      available: estimateSign + formatNumber(availableHours, 1),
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
