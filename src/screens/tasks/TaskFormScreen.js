import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Columns,
  DateField,
  DecimalField,
  EmptyPlaceholder,
  FormLayout,
  hasUsableData,
  ListSkeleton,
  QueryFallback,
  ScreenLayout,
  PickerField,
  TextField,
  useEnums,
  useEditForm,
} from '../../components';
import {
  schemaLimits,
  useCreateTaskMutation,
  useGetProjectQuery,
  useGetTaskQuery,
  useUpdateTaskMutation,
} from '../../services/api';
import {MemberField} from '../people/MemberField';
import {AssigneeAwayWarning} from '../planning/AssigneeAwayWarning';
import {ProjectField} from '../projects/ProjectField';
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
  const {data: project} = useGetProjectQuery(
    {id: projectId},
    {skip: !projectId},
  );
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const form = useEditForm({
    record: task,
    toValues: record => toFormValues(record, projectId),
    limits: schemaLimits.TaskInput,
    onSubmit: body =>
      (task ? updateTask({id: task.id, body}) : createTask({body})).unwrap(),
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
          initialName={project?.name}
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

function NoProjectsScreen({navigation}) {
  const {t} = useTranslation('tasks');
  return (
    <ScreenLayout title={t('new')}>
      <EmptyPlaceholder
        icon="folder"
        title={t('projects:empty.title')}
        message={t('projects:empty.managerMessage')}
        action={{
          label: t('projects:create'),
          onlineOnly: true,
          onPress: () => navigation.replace('ProjectForm'),
        }}
      />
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
    return <NoProjectsScreen navigation={navigation} />;
  }
  if (taskId && !hasUsableData(query)) {
    return (
      <ScreenLayout title={t('edit')}>
        <QueryFallback
          query={query}
          skeleton={<ListSkeleton variant="detail" />}
        />
      </ScreenLayout>
    );
  }
  return (
    <TaskForm task={query.data} projectId={projectId} navigation={navigation} />
  );
}
