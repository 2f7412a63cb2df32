import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Columns,
  DateField,
  DecimalField,
  EmptyPlaceholder,
  FormLayout,
  hasUsableData,
  PickerField,
  ScreenFallback,
  ScreenLayout,
  TextField,
  useEditForm,
  useEnums,
  useIdempotentCreate,
} from '../../components';
import {
  schemaLimits,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
} from '../../services/api';
import {MemberField} from '../people/MemberField';
import {AssigneeAwayWarning} from '../planning/AssigneeAwayWarning';
import {ProjectField} from '../projects/ProjectField';
import {useNoProjectsPlaceholder} from '../projects/useNoProjectsPlaceholder';
import {useProjectName} from '../projects/useProjectName';
import {useProjectOptions} from '../projects/useProjectOptions';

function toFormValues(task, projectId) {
  return {
    projectId: task?.projectId ?? projectId ?? null,
    title: task?.title ?? '',
    description: task?.description ?? '',
    assigneeId: task?.assigneeId ?? null,
    assigneeName: task?.assigneeName ?? null,
    dueDate: task?.dueDate ?? null,
    priority: task?.priority ?? 'medium',
    estimateHours: task?.estimateHours ?? null,
  };
}

function TaskForm({task, projectId, navigation}) {
  const {t} = useTranslation('tasks');
  const {getEnumOptions} = useEnums();
  const projectName = useProjectName(projectId);
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const createTaskOnce = useIdempotentCreate(createTask, updateTask);
  const form = useEditForm({
    record: task,
    toValues: record => toFormValues(record, projectId),
    limits: schemaLimits.TaskInput,
    onSubmit: body =>
      task ? updateTask({id: task.id, body}).unwrap() : createTaskOnce(body),
    successMessage: task ? t('form.saved') : t('form.created'),
    onSuccess: () => navigation.goBack(),
  });
  const [assigneeId, dueDate] = useWatch({
    control: form.control,
    name: ['assigneeId', 'dueDate'],
  });

  return (
    <FormLayout
      form={form}
      title={task ? t('edit') : t('new')}
      submitLabel={task ? t('common:actions.save') : t('form.create')}>
      <TextField name="title" label={t('fields.title')} />
      {task ? null : (
        <ProjectField
          name="projectId"
          label={t('projects:project')}
          initialName={projectName}
        />
      )}
      <MemberField
        name="assigneeId"
        label={t('fields.assignee')}
        placeholder={t('common:words.unassigned')}
        initialName={form.formState.defaultValues.assigneeName}
        optional
      />
      <DateField name="dueDate" label={t('fields.dueDate')} optional />
      <AssigneeAwayWarning memberId={assigneeId} date={dueDate} />
      <Columns>
        <PickerField
          name="priority"
          label={t('fields.priority')}
          options={getEnumOptions('priority')}
        />
        <DecimalField
          name="estimateHours"
          label={t('fields.estimate')}
          unit={t('form.hoursUnit')}
          asNumber
        />
      </Columns>
      <TextField
        name="description"
        label={t('fields.description')}
        multiline
        optional
      />
    </FormLayout>
  );
}

function NoProjectsScreen() {
  const {t} = useTranslation('tasks');
  const placeholder = useNoProjectsPlaceholder();
  return (
    <ScreenLayout title={t('new')}>
      <EmptyPlaceholder {...placeholder} />
    </ScreenLayout>
  );
}

export function TaskFormScreen({route, navigation}) {
  const {t} = useTranslation('tasks');
  const {taskId, projectId} = route.params ?? {};
  const query = useGetTaskQuery({id: taskId}, {skip: !taskId});
  const {chooser, projects} = useProjectOptions();
  const hasNoProjects = hasUsableData(chooser.query) && projects.length === 0;

  if (!taskId && !projectId && hasNoProjects) {
    return <NoProjectsScreen />;
  }
  if (taskId && !hasUsableData(query)) {
    return <ScreenFallback variant="form" title={t('edit')} query={query} />;
  }
  return (
    <TaskForm task={query.data} projectId={projectId} navigation={navigation} />
  );
}
