import {useTranslation} from 'react-i18next';

import {useAction, useEnums} from '../../components';
import {useSetTaskStatusMutation} from '../../services/api';

/** Returns `changeStatus(status)` and the status to show, which is the new one from the tap on. */
export function useStatusChange(task) {
  const {t} = useTranslation('tasks');
  const {getEnumLabel} = useEnums();
  const [setTaskStatus, mutation] = useSetTaskStatusMutation();
  const [changeStatus] = useAction(
    status => setTaskStatus({id: task.id, body: {status}}).unwrap(),
    {
      successMessage: ({status}) =>
        t('statusChanged', {status: getEnumLabel('taskStatus', status)}),
    },
  );

  // Until the refetch arrives, `task` is still older than the mutation's result.
  const isTaskOutdated =
    mutation.isSuccess &&
    Date.parse(mutation.data.updatedAt) > Date.parse(task.updatedAt);
  const status =
    mutation.isLoading || isTaskOutdated
      ? mutation.originalArgs.body.status
      : task.status;
  return {status, changeStatus};
}
