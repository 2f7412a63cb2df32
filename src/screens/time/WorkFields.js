import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ProjectField} from '../projects/ProjectField';
import {TaskField} from '../tasks/TaskField';

/** The project and task fields of a form whose values include an entry's work. */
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
