import {useTranslation} from 'react-i18next';

import {useEnums, useOptimisticValue} from '../../components';
import {useSetTaskStatusMutation} from '../../services/api';

/** Returns `[status, changeStatus]`. `status` is the new one from the call of `changeStatus` on. */
export function useTaskStatus(task) {
  const {t} = useTranslation('tasks');
  const {getEnumLabel} = useEnums();
  const [setTaskStatus] = useSetTaskStatusMutation();
  return useOptimisticValue(
    task,
    'status',
    status => setTaskStatus({id: task.id, body: {status}}).unwrap(),
    {
      successMessage: ({status}) =>
        t('statusChanged', {status: getEnumLabel('taskStatus', status)}),
    },
  );
}
