import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ProjectField} from '../projects/ProjectField';
import {TaskField} from '../tasks/TaskField';

export const EMPTY_WORK = {
  projectId: null,
  projectName: null,
  taskId: null,
  taskTitle: null,
  note: '',
};

/** Returns the work that the values of a form with WorkFields describe. */
export function readWork({projectId, projectName, taskId, taskTitle, note}) {
  return {
    projectId,
    projectName,
    taskId,
    taskTitle: taskId ? taskTitle : null,
    note: note.trim(),
  };
}

/** The project and task fields. Their names are form values too, because a queued row shows them. */
export function WorkFields() {
  const {t} = useTranslation('time');
  const {setValue} = useFormContext();
  const [projectId, projectName, taskTitle] = useWatch({
    name: ['projectId', 'projectName', 'taskTitle'],
  });
  return (
    <>
      <ProjectField
        name="projectId"
        label={t('form.project')}
        required
        initialName={projectName}
        onValueChange={project => setValue('projectName', project?.name)}
      />
      <TaskField
        name="taskId"
        label={t('form.task')}
        optional
        projectId={projectId}
        initialName={taskTitle}
        onValueChange={task => setValue('taskTitle', task?.title)}
      />
    </>
  );
}
