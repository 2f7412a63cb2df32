import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  FormLayout,
  ScreenFallback,
  ScreenLayout,
  SelectField,
  useEditForm,
  useSheet,
} from '../../components';
import {
  useCreateAutomationRuleMutation,
  useDeleteAutomationRuleMutation,
  useListAutomationRulesQuery,
  useUpdateAutomationRuleMutation,
} from '../../services/api';
import {selectListItem} from '../../utils/selectListItem';
import {TemplateField} from '../onboarding/TemplateField';
import {
  ASSIGN_CHECKLIST,
  describeRule,
  OUTCOMES_BY_TRIGGER,
  toRuleBody,
  toRuleValues,
} from './ruleOutcomes';

const NEW_RULE = {
  trigger: 'taskOverdue',
  action: 'notify',
  target: null,
  enabled: true,
};

function RuleForm({rule, onSaved, onDelete}) {
  const {t} = useTranslation('automations');
  const [createRule] = useCreateAutomationRuleMutation();
  const [updateRule] = useUpdateAutomationRuleMutation();
  const form = useEditForm({
    record: rule ?? NEW_RULE,
    toValues: toRuleValues,
    onSubmit: values => {
      const body = toRuleBody(values);
      return (
        rule ? updateRule({id: rule.id, body}) : createRule({body})
      ).unwrap();
    },
    successMessage: t('saved'),
    onSuccess: onSaved,
  });
  const [trigger, outcome] = useWatch({
    control: form.control,
    name: ['trigger', 'outcome'],
  });

  function clearUnsupportedOutcome(newTrigger) {
    if (!OUTCOMES_BY_TRIGGER[newTrigger].includes(outcome)) {
      form.setValue('outcome', null, {shouldDirty: true});
    }
  }

  return (
    <FormLayout
      form={form}
      title={rule ? t('editTitle') : t('newTitle')}
      submitLabel={t('common:actions.save')}
      actions={[
        rule && {
          icon: 'trash-2',
          label: t('delete'),
          onPress: onDelete,
          onlineOnly: true,
        },
      ]}>
      <SelectField
        name="trigger"
        label={t('when')}
        hint={t(`explanations.${trigger}`)}
        options={Object.keys(OUTCOMES_BY_TRIGGER).map(value => ({
          value,
          label: t(`triggers.${value}`),
          description: t(`schedules.${value}`),
        }))}
        onValueChange={clearUnsupportedOutcome}
      />
      <SelectField
        name="outcome"
        label={t('then')}
        placeholder={t('chooseOutcome')}
        options={OUTCOMES_BY_TRIGGER[trigger].map(value => ({
          value,
          label: t(`outcomes.${trigger}.${value}`),
        }))}
        required
      />
      {outcome === ASSIGN_CHECKLIST ? (
        <TemplateField name="templateId" initialName={rule?.targetName} />
      ) : null}
    </FormLayout>
  );
}

export function AutomationRuleFormScreen({navigation, route}) {
  const {t} = useTranslation('automations');
  const ruleId = route.params?.ruleId;
  const query = selectListItem(useListAutomationRulesQuery(), ruleId);
  const rule = query.data;
  const [deleteRule, {isSuccess: isDeleted}] =
    useDeleteAutomationRuleMutation();
  // The payload is the rule's sentence, which is still shown while the sheet closes after the deletion.
  const deleteSheet = useSheet();

  function renderScreen() {
    if (isDeleted) {
      return <ScreenLayout title={t('editTitle')} />;
    }
    if (ruleId && !rule) {
      return (
        <ScreenFallback variant="form" title={t('editTitle')} query={query} />
      );
    }
    return (
      <RuleForm
        rule={rule}
        onSaved={() => navigation.goBack()}
        onDelete={() => deleteSheet.open(describeRule(rule, t))}
      />
    );
  }

  return (
    <>
      {renderScreen()}
      <ConfirmationSheet
        {...deleteSheet.props}
        title={t('deleteTitle')}
        message={t('deleteMessage', {sentence: deleteSheet.payload})}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deleteRule({id: ruleId}).unwrap()}
        successMessage={t('deleted')}
        onSuccess={() => navigation.goBack()}
      />
    </>
  );
}
