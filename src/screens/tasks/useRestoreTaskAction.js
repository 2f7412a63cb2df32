import {useTranslation} from 'react-i18next';

import {useAction} from '../../components';
import {useRestoreTaskMutation} from '../../services/api';

/** Returns the props of a button that restores the archived `task`. */
export function useRestoreTaskAction(task) {
  const {t} = useTranslation('tasks');
  const [restoreTask] = useRestoreTaskMutation();
  const [onPress] = useAction(
    () => restoreTask({id: task.id, body: {}}).unwrap(),
    {successMessage: t('restored')},
  );
  return {icon: 'rotate-ccw', label: t('restore'), onlineOnly: true, onPress};
}
