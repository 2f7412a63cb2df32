import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionMenuSheet, ConfirmationSheet, useSheet} from '../../components';
import {useArchiveTaskMutation} from '../../services/api';
import {useRestoreTaskAction} from './useRestoreTaskAction';

export function TaskMenu({task, ...sheetProps}) {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const archiveSheet = useSheet();
  const [archiveTask] = useArchiveTaskMutation();
  const restoreAction = useRestoreTaskAction(task);
  const actions = task.archivedAt
    ? [restoreAction]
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
        onConfirm={() => archiveTask({id: task.id, body: {}}).unwrap()}
      />
    </>
  );
}
