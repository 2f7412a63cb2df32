import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionMenuSheet, ConfirmationSheet, useSheet} from '../../components';
import {useArchiveProjectMutation} from '../../services/api';
import {isArchivedProject} from './projectRules';
import {useRestoreProjectAction} from './useRestoreProjectAction';

export function ProjectMenu({project, ...sheetProps}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const archiveSheet = useSheet();
  const [archiveProject] = useArchiveProjectMutation();
  const restoreAction = useRestoreProjectAction(project);
  const openScreen = name => navigation.navigate(name, {projectId: project.id});
  const archiveAction = isArchivedProject(project)
    ? restoreAction
    : {
        icon: 'archive',
        label: t('archive.action'),
        destructive: true,
        onPress: archiveSheet.open,
      };

  return (
    <>
      <ActionMenuSheet
        {...sheetProps}
        title={project.name}
        actions={[
          project.canEdit && {
            icon: 'edit-2',
            label: t('edit'),
            onlineOnly: true,
            onPress: () => openScreen('ProjectForm'),
          },
          {
            icon: 'inbox',
            label: t('tasks:archived.title'),
            onPress: () => openScreen('ArchivedTasks'),
          },
          project.canEdit && {...archiveAction, onlineOnly: true},
        ]}
      />
      <ConfirmationSheet
        {...archiveSheet.props}
        title={t('archive.title', {name: project.name})}
        message={t('archive.message')}
        confirmLabel={t('archive.action')}
        successMessage={t('archive.done')}
        onConfirm={() => archiveProject({id: project.id, body: {}}).unwrap()}
      />
    </>
  );
}
