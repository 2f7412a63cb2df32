import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components';

/** Returns the counts behind a project's percentage, such as "18 of 29". */
export function useTaskProgressText({doneTaskCount, taskCount}) {
  const {t} = useTranslation('projects');
  const {formatNumber} = useFormatters();
  return taskCount === 0
    ? t('noTasks')
    : t('common:progress', {
        done: formatNumber(doneTaskCount),
        total: formatNumber(taskCount),
      });
}
