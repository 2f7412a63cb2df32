import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  ConfirmationSheet,
  useAction,
  useSheet,
} from '../../components';
import {
  useArchiveTaskMutation,
  useRestoreTaskMutation,
} from '../../services/api';

export function TaskMenu({task, ...sheetProps}) {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const archiveSheet = useSheet();
  const [archiveTask] = useArchiveTaskMutation();
  const [restoreTask] = useRestoreTaskMutation();
  const request = {id: task.id, body: {}};
  const [requestRestore] = useAction(() => restoreTask(request).unwrap(), {
    successMessage: t('restored'),
  });
  const actions = task.archivedAt
    ? [{icon: 'rotate-ccw', label: t('restore'), onPress: requestRestore}]
    : [
        {
          icon: 'edit-2',
          label: t('edit'),
          onPress: () => navigation.navigate('TaskForm', {taskId: task.id}),
        },
        {
          icon: 'archive',
          label: t('archive.action'),
          destructive: true,
          onPress: archiveSheet.open,
        },
      ];

  return (
    <>
      <ActionMenuSheet
        {...sheetProps}
        title={task.title}
        actions={actions.map(action => ({...action, onlineOnly: true}))}
      />
      <ConfirmationSheet
        {...archiveSheet.props}
        title={t('archive.title', {title: task.title})}
        message={t('archive.message')}
        confirmLabel={t('archive.action')}
        successMessage={t('archive.done')}
        onConfirm={() => archiveTask(request).unwrap()}
      />
    </>
  );
}
