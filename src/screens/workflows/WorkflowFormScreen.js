import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Button,
  FormLayout,
  InlineAlert,
  OptionSheet,
  ReorderableList,
  ScreenFallback,
  useEnums,
  useSheet,
  useSubmitForm,
} from '../../components';
import {
  schemaLimits,
  useListWorkflowsQuery,
  useUpdateWorkflowMutation,
} from '../../services/api';
import {selectListItem} from '../../utils/selectListItem';

const MAX_STEP_COUNT = schemaLimits.WorkflowInput.steps.maxItems;

function WorkflowForm({workflow: {subjectType, steps: savedSteps}, onSaved}) {
  const {t} = useTranslation('workflows');
  const {getEnumLabel, getEnumOptions} = useEnums();
  // The payload is the index of the step to set. The index after the last step adds one.
  const roleSheet = useSheet();
  const [updateWorkflow] = useUpdateWorkflowMutation();
  const form = useSubmitForm({
    // useFieldArray takes objects, not strings.
    defaultValues: {approvers: savedSteps.map(role => ({role}))},
    onSubmit: ({approvers}) =>
      updateWorkflow({
        subjectType,
        body: {steps: approvers.map(({role}) => role)},
      }).unwrap(),
    successMessage: t('steps.saved'),
    onSuccess: onSaved,
  });
  const {fields, append, update, move, remove} = useFieldArray({
    control: form.control,
    name: 'approvers',
  });

  function setRole(role) {
    if (roleSheet.payload < fields.length) {
      update(roleSheet.payload, {role});
    } else {
      append({role});
    }
  }

  return (
    <FormLayout
      form={form}
      title={t('steps.formTitle', {type: t(`approvals.types.${subjectType}`)})}
      submitLabel={t('common:actions.save')}>
      <ReorderableList
        title={t('steps.title')}
        items={fields}
        getKey={field => field.id}
        getTitle={field => getEnumLabel('approverRole', field.role)}
        onPressItem={roleSheet.open}
        onMove={move}
        onRemove={remove}
        minCount={1}
      />
      <Button
        variant="secondary"
        icon="plus"
        label={t('steps.add')}
        onPress={() => roleSheet.open(fields.length)}
        disabled={fields.length >= MAX_STEP_COUNT}
        disabledReason={t('steps.limit', {max: MAX_STEP_COUNT})}
      />
      <InlineAlert tone="info" message={t('steps.note')} />
      <OptionSheet
        {...roleSheet.props}
        title={t('steps.choose')}
        options={getEnumOptions('approverRole').map(option => ({
          ...option,
          description: t(`steps.descriptions.${option.value}`),
        }))}
        value={fields[roleSheet.payload]?.role}
        onSelect={setRole}
      />
    </FormLayout>
  );
}

export function WorkflowFormScreen({navigation, route}) {
  const {t} = useTranslation('workflows');
  const query = selectListItem(
    useListWorkflowsQuery(),
    route.params.subjectType,
    'subjectType',
  );

  if (!query.data) {
    return <ScreenFallback variant="form" title={t('title')} query={query} />;
  }
  return (
    <WorkflowForm workflow={query.data} onSaved={() => navigation.goBack()} />
  );
}
