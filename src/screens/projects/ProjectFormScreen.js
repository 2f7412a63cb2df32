import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  DateField,
  DecimalField,
  FormLayout,
  hasUsableData,
  PickerField,
  ScreenFallback,
  TextField,
  useEditForm,
  useEnums,
  useFormatters,
  useIdempotentCreate,
} from '../../components';
import {
  schemaLimits,
  useCreateProjectMutation,
  useGetProjectQuery,
  useUpdateProjectMutation,
} from '../../services/api';
import {useSession} from '../../store';
import {isRefusalError} from '../../utils/errors';
import {MemberField} from '../people/MemberField';
import {canOwnProject, isArchivedProject} from './projectRules';

const SELECTABLE_STATUSES = ['active', 'onHold', 'completed'];

function toFormValues(project, {member, today}) {
  return {
    name: project?.name ?? '',
    description: project?.description ?? '',
    ownerId: project?.ownerId ?? member.id,
    ownerName: project?.ownerName ?? member.displayName,
    status: project?.status ?? 'active',
    startDate: project?.startDate ?? today,
    deadline: project?.deadline ?? null,
    budget: project?.budget ?? null,
    hourlyRate: project?.hourlyRate ?? null,
  };
}

function OwnerFields({ownerName, disabled}) {
  const {t} = useTranslation('projects');
  const {currency} = useFormatters();
  return (
    <>
      <MemberField
        name="ownerId"
        label={t('fields.owner')}
        hint={t('form.ownerHint')}
        initialName={ownerName}
        isEligible={canOwnProject}
        required
        disabled={disabled}
      />
      <DecimalField
        name="budget"
        label={t('fields.budget')}
        currency={currency}
        positive
        optional
        disabled={disabled}
      />
      <DecimalField
        name="hourlyRate"
        label={t('fields.hourlyRate')}
        currency={currency}
        optional
        disabled={disabled}
      />
    </>
  );
}

function ProjectForm({project, navigation}) {
  const {t} = useTranslation('projects');
  const {today} = useFormatters();
  const {getEnumOptions} = useEnums();
  const {member, isHr} = useSession();
  const [createProject] = useCreateProjectMutation();
  const [updateProject] = useUpdateProjectMutation();
  const createProjectOnce = useIdempotentCreate(createProject, updateProject);
  // An unconfirmed create may have passed the project to its owner, who alone can then change OwnerFields.
  const [isOwnershipTransferred, setIsOwnershipTransferred] = useState(false);

  async function saveNewProject(body) {
    try {
      return await createProjectOnce(body);
    } catch (error) {
      if (!isRefusalError(error) && !isHr && body.ownerId !== member.id) {
        setIsOwnershipTransferred(true);
      }
      throw error;
    }
  }

  const form = useEditForm({
    record: project,
    toValues: record => toFormValues(record, {member, today}),
    limits: schemaLimits.ProjectInput,
    onSubmit: body =>
      project
        ? updateProject({id: project.id, body}).unwrap()
        : saveNewProject(body),
    successMessage: project ? t('form.saved') : t('form.created'),
    onSuccess: ({id}) =>
      project
        ? navigation.goBack()
        : navigation.replace('ProjectDetail', {projectId: id}),
  });
  const findDeadlineError = (deadline, {startDate}) =>
    deadline && deadline < startDate
      ? t('errors.deadline_before_start')
      : undefined;

  return (
    <FormLayout
      form={form}
      title={project ? t('edit') : t('form.newTitle')}
      submitLabel={project ? t('common:actions.save') : t('create')}>
      <TextField name="name" label={t('fields.name')} />
      <TextField
        name="description"
        label={t('fields.description')}
        multiline
        optional
      />
      <DateField
        name="startDate"
        label={t('fields.startDate')}
        rules={{deps: ['deadline']}}
      />
      <DateField
        name="deadline"
        label={t('fields.deadline')}
        rules={{validate: findDeadlineError}}
        optional
      />
      {project && !isArchivedProject(project) ? (
        <PickerField
          name="status"
          label={t('fields.status')}
          options={getEnumOptions('projectStatus', SELECTABLE_STATUSES)}
        />
      ) : null}
      {!project || project.hasOwnerRights ? (
        <OwnerFields
          ownerName={form.formState.defaultValues.ownerName}
          disabled={isOwnershipTransferred}
        />
      ) : null}
    </FormLayout>
  );
}

export function ProjectFormScreen({route, navigation}) {
  const {t} = useTranslation('projects');
  const projectId = route.params?.projectId;
  const query = useGetProjectQuery({id: projectId}, {skip: !projectId});

  if (projectId && !hasUsableData(query)) {
    return <ScreenFallback variant="form" title={t('edit')} query={query} />;
  }
  return <ProjectForm project={query.data} navigation={navigation} />;
}
