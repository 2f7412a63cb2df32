import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  ErrorAlert,
  FormLayout,
  PickerField,
  Text,
  TextField,
  useSubmitForm,
} from '../../components';
import {
  schemaLimits,
  useGetMemberQuery,
  useGetWorkCalendarQuery,
} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {useQueuedMutation, useSession} from '../../store';
import {ApproverPreview} from '../approvals/ApproverPreview';
import {MemberField} from '../people/MemberField';
import {LeaveImpactPreview} from '../planning/LeaveImpactPreview';
import {LeaveDateFields} from './LeaveDateFields';
import {LeavePreview} from './LeavePreview';
import {isValidRange} from './leaveRules';
import {calculateCharges, sumDays} from './workingDays';

function getDefaultValues({leaveTypes, memberId, unsent}) {
  const values = {
    leaveTypeId: leaveTypes[0].id,
    startDate: null,
    endDate: null,
    halfDay: false,
    reason: '',
    onBehalfOfId: memberId ?? null,
    ...unsent?.body,
  };
  const isTypeAvailable = leaveTypes.some(({id}) => id === values.leaveTypeId);
  return isTypeAvailable ? values : {...values, leaveTypeId: null};
}

/** A new request, or an edit of `unsent`. `memberId` preselects the member for whom HR enters it. */
export function LeaveRequestForm({leaveTypes, memberId, unsent}) {
  const {t} = useTranslation('leave');
  const navigation = useNavigation();
  const {isHr, member} = useSession();
  const {createUuid} = useServices();
  const submitToQueue = useQueuedMutation();
  const [requestId] = useState(() => unsent?.id ?? createUuid());

  const form = useSubmitForm({
    defaultValues: getDefaultValues({leaveTypes, memberId, unsent}),
    limits: schemaLimits.LeaveRequestInput,
    onSubmit: sendRequest,
    // The keyboard covers the preview of the days charged.
    submitsOnReturn: false,
    successMessage: getSuccessMessage,
    onSuccess: () => navigation.goBack(),
  });
  const request = toRequestBody(useWatch({control: form.control}));
  const {onBehalfOfId} = request;
  const leaveType = leaveTypes.find(({id}) => id === request.leaveTypeId);
  const workCalendar = useGetWorkCalendarQuery({
    memberId: onBehalfOfId,
  }).currentData;
  const otherMember = useGetMemberQuery(
    {id: onBehalfOfId},
    {skip: !onBehalfOfId},
  ).currentData;

  function toRequestBody({onBehalfOfId: chosenId, ...values}) {
    const isForOtherMember = Boolean(chosenId) && chosenId !== member.id;
    return {
      ...values,
      id: requestId,
      ...(isForOtherMember && {onBehalfOfId: chosenId}),
    };
  }

  function sendRequest(values) {
    const body = toRequestBody(values);
    const display = {
      leaveTypeName: leaveType.name,
      memberName: otherMember?.displayName,
      days: workCalendar && sumDays(calculateCharges(body, workCalendar)),
    };
    return submitToQueue(
      {
        kind: 'leaveRequest',
        recordId: requestId,
        operation: 'createLeaveRequest',
        args: {body},
        display,
      },
      {replaceRecord: unsent !== undefined},
    );
  }

  function getSuccessMessage({outcome, data}) {
    if (outcome === 'queued') {
      return t('form.queued');
    }
    return data.status === 'approved' ? t('form.booked') : t('form.sent');
  }

  return (
    <FormLayout
      form={form}
      title={onBehalfOfId ? t('form.titleForMember') : t('form.title')}
      submitLabel={t('form.submit')}
      onlineOnly={false}>
      <ErrorAlert error={unsent?.error} />
      {isHr ? (
        <MemberField
          name="onBehalfOfId"
          label={t('form.member')}
          initialName={otherMember?.displayName}
          optional
        />
      ) : null}
      <PickerField
        name="leaveTypeId"
        label={t('form.leaveType')}
        options={leaveTypes.map(({id, name}) => ({value: id, label: name}))}
        required
      />
      <LeaveDateFields form={form} />
      <TextField name="reason" label={t('form.reason')} optional />
      {workCalendar && isValidRange(request) ? (
        <LeavePreview request={request} workCalendar={workCalendar} />
      ) : null}
      {isValidRange(request) ? (
        <LeaveImpactPreview
          startDate={request.startDate}
          endDate={request.endDate}
          memberId={onBehalfOfId}
        />
      ) : null}
      {leaveType?.requiresApproval === false ? (
        <Text variant="caption">{t('form.noApproval')}</Text>
      ) : null}
      {leaveType?.requiresApproval && !onBehalfOfId ? (
        <ApproverPreview subjectType="leave" />
      ) : null}
    </FormLayout>
  );
}
