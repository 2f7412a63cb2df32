import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  FormLayout,
  hasUsableData,
  InlineAlert,
  ScreenFallback,
  ScreenLayout,
  TextField,
  useEditForm,
  useGoBack,
  useIdempotentCreate,
  useSheet,
} from '../../components';
import {
  schemaLimits,
  useCreateOnboardingTemplateMutation,
  useDeleteOnboardingTemplateMutation,
  useGetOnboardingTemplateQuery,
  useUpdateOnboardingTemplateMutation,
} from '../../services/api';
import {StepListField} from './StepListField';

const toFormValues = template => ({
  name: template?.name ?? '',
  steps: template?.steps ?? [],
});

function TemplateForm({template, onDelete}) {
  const {t} = useTranslation('onboarding');
  const goBack = useGoBack();
  const [createTemplate] = useCreateOnboardingTemplateMutation();
  const [updateTemplate] = useUpdateOnboardingTemplateMutation();
  const createTemplateOnce = useIdempotentCreate(
    createTemplate,
    updateTemplate,
  );
  const form = useEditForm({
    record: template,
    toValues: toFormValues,
    limits: schemaLimits.OnboardingTemplateInput,
    onSubmit: body =>
      template
        ? updateTemplate({id: template.id, body}).unwrap()
        : createTemplateOnce(body),
    successMessage: t('form.saved'),
    onSuccess: () => goBack(),
  });

  return (
    <FormLayout
      form={form}
      title={template ? t('form.editTitle') : t('templates.create')}
      submitLabel={t('common:actions.save')}
      actions={[
        template && {
          icon: 'trash-2',
          label: t('form.delete'),
          onPress: onDelete,
          onlineOnly: true,
        },
      ]}>
      <TextField
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      <StepListField
        name="steps"
        label={t('form.steps')}
        hint={t('form.stepsHint')}
      />
      {template ? (
        <InlineAlert tone="info" message={t('form.editNote')} />
      ) : null}
    </FormLayout>
  );
}

export function TemplateFormScreen({route}) {
  const {t} = useTranslation('onboarding');
  const templateId = route.params?.templateId;
  const goBack = useGoBack();
  const query = useGetOnboardingTemplateQuery(
    {id: templateId},
    {skip: !templateId},
  );
  const [deleteTemplate, deletion] = useDeleteOnboardingTemplateMutation();
  const deleteSheet = useSheet();

  function renderContent() {
    // Unmounting the form after a deletion also removes its discard question.
    if (deletion.isSuccess) {
      return <ScreenLayout title={t('form.editTitle')} />;
    }
    if (templateId && !hasUsableData(query)) {
      return (
        <ScreenFallback
          variant="form"
          title={t('form.editTitle')}
          query={query}
        />
      );
    }
    return <TemplateForm template={query.data} onDelete={deleteSheet.open} />;
  }

  return (
    <>
      {renderContent()}
      <ConfirmationSheet
        {...deleteSheet.props}
        title={t('form.deleteTitle', {name: query.data?.name})}
        message={t('form.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deleteTemplate({id: templateId}).unwrap()}
        successMessage={t('form.deleted')}
        onSuccess={() => goBack()}
      />
    </>
  );
}
