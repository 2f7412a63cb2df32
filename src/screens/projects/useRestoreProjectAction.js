import {useTranslation} from 'react-i18next';

import {useAction} from '../../components';
import {useRestoreProjectMutation} from '../../services/api';

/** Returns the props of a button that restores the archived `project`. */
export function useRestoreProjectAction(project) {
  const {t} = useTranslation('projects');
  const [restoreProject] = useRestoreProjectMutation();
  const [onPress] = useAction(
    () => restoreProject({id: project.id, body: {}}).unwrap(),
    {successMessage: t('restored')},
  );
  return {icon: 'rotate-ccw', label: t('restore'), onlineOnly: true, onPress};
}
