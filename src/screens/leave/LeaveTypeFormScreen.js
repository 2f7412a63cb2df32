import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  DecimalField,
  FormLayout,
  ScreenFallback,
  SwitchField,
  TextField,
  useSubmitForm,
} from '../../components';
import {
  schemaLimits,
  useCreateLeaveTypeMutation,
  useListLeaveTypesQuery,
  useUpdateLeaveTypeMutation,
} from '../../services/api';
import {selectListItem} from '../../utils/selectListItem';

function toFormValues(leaveType) {
  return {
    name: leaveType?.name ?? '',
    hasLimit: leaveType?.annualDays !== null,
    annualDays: leaveType?.annualDays ?? null,
    proratesHireYear: leaveType?.proratesHireYear ?? false,
    carryOverCap: leaveType?.carryOverCap ?? null,
    requiresApproval: leaveType?.requiresApproval ?? true,
    archived: leaveType?.archived ?? false,
  };
}

function toRequestBody({hasLimit, ...values}) {
  return hasLimit
    ? values
    : {
        ...values,
        annualDays: null,
        proratesHireYear: false,
        carryOverCap: null,
      };
}

function LeaveTypeForm({leaveType, onSaved}) {
  const {t} = useTranslation('leave');
  const [createLeaveType] = useCreateLeaveTypeMutation();
  const [updateLeaveType] = useUpdateLeaveTypeMutation();
  const form = useSubmitForm({
    defaultValues: toFormValues(leaveType),
    limits: schemaLimits.LeaveTypeInput,
    onSubmit: values => {
      const body = toRequestBody(values);
      return (
        leaveType
          ? updateLeaveType({id: leaveType.id, body})
          : createLeaveType({body})
      ).unwrap();
    },
    successMessage: t('types.saved'),
    onSuccess: onSaved,
  });
  const hasLimit = useWatch({control: form.control, name: 'hasLimit'});

  return (
    <FormLayout
      form={form}
      title={leaveType ? t('types.edit') : t('types.add')}
      submitLabel={t('common:actions.save')}>
      <TextField
        name="name"
        label={t('types.name')}
        placeholder={t('types.namePlaceholder')}
      />
      <SwitchField
        name="hasLimit"
        label={t('types.hasLimit')}
        hint={t('types.hasLimitHint')}
      />
      {hasLimit ? (
        <>
          <DecimalField
            name="annualDays"
            label={t('types.annualDays')}
            hint={leaveType ? t('types.annualDaysHint') : undefined}
            asNumber
            required
          />
          <DecimalField
            name="carryOverCap"
            label={t('types.carryOverCap')}
            hint={t('types.carryOverCapHint')}
            asNumber
            optional
          />
          <SwitchField
            name="proratesHireYear"
            label={t('types.prorates')}
            hint={t('types.proratesHint')}
          />
        </>
      ) : null}
      <SwitchField
        name="requiresApproval"
        label={t('types.requiresApproval')}
        hint={t('types.requiresApprovalHint')}
      />
      {leaveType ? (
        <SwitchField
          name="archived"
          label={t('types.archived')}
          hint={t('types.archivedHint')}
        />
      ) : null}
    </FormLayout>
  );
}

export function LeaveTypeFormScreen({navigation, route}) {
  const {t} = useTranslation('leave');
  const leaveTypeId = route.params?.leaveTypeId;
  const query = selectListItem(useListLeaveTypesQuery(), leaveTypeId);

  if (leaveTypeId && !query.data) {
    return (
      <ScreenFallback variant="form" title={t('types.edit')} query={query} />
    );
  }
  return (
    <LeaveTypeForm leaveType={query.data} onSaved={() => navigation.goBack()} />
  );
}
