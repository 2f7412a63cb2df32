import {useTranslation} from 'react-i18next';

import {
  Button,
  Columns,
  showErrorToast,
  Text,
  TextPromptSheet,
  useAction,
  useOfflineReason,
  useSheet,
} from '../../components';
import {
  schemaLimits,
  useApproveRequestMutation,
  useRejectRequestMutation,
} from '../../services/api';
import {getErrorText, isStaleError} from '../../utils/errors';

/** Returns whether the signed-in member may decide a step of `approvals`, which may be undefined. */
export function canDecide(approvals) {
  return approvals?.some(step => step.canDecide) ?? false;
}

function DecisionButtons({approvalId, isLastStep}) {
  const {t} = useTranslation('approvals');
  const offlineReason = useOfflineReason(true);
  const rejectionSheet = useSheet();
  const [approveRequest, approveResult] = useApproveRequestMutation();
  const [rejectRequest, rejectResult] = useRejectRequestMutation();
  const [approveStep, isApproving] = useAction(
    () => approveRequest({id: approvalId, body: {}}).unwrap(),
    {
      successMessage: isLastStep
        ? t('decision.approved')
        : t('decision.forwarded'),
    },
  );
  // The step stays decidable in the cache until the request has been fetched again.
  const isDecided = approveResult.isSuccess || rejectResult.isSuccess;

  async function rejectStep(comment) {
    try {
      await rejectRequest({id: approvalId, body: {comment}}).unwrap();
    } catch (error) {
      // The refetch after a conflict unmounts the sheet together with its error alert.
      if (isStaleError(error)) {
        showErrorToast(getErrorText(error));
      }
      throw error;
    }
  }

  return (
    <>
      <Columns>
        <Button
          variant="destructive"
          label={t('common:actions.reject')}
          onPress={rejectionSheet.open}
          disabled={isApproving || isDecided}
          onlineOnly="silent"
        />
        <Button
          label={t('common:actions.approve')}
          onPress={approveStep}
          busy={isApproving}
          disabled={isDecided}
          onlineOnly="silent"
        />
      </Columns>
      {offlineReason ? (
        <Text variant="caption" align="center">
          {offlineReason}
        </Text>
      ) : null}
      <TextPromptSheet
        {...rejectionSheet.props}
        name="comment"
        title={t('decision.rejectTitle')}
        message={t('decision.rejectMessage')}
        label={t('decision.comment')}
        maxLength={schemaLimits.DecisionInput.comment.maxLength}
        submitLabel={t('common:actions.reject')}
        successMessage={t('decision.rejected')}
        onSubmit={rejectStep}
        destructive
      />
    </>
  );
}

/** Reject and Approve, for a screen's footer: `footer={canDecide(approvals) && <DecisionBar … />}`. */
export function DecisionBar({approvals}) {
  const step = approvals.find(candidate => candidate.canDecide);
  return step ? (
    <DecisionButtons
      key={step.approvalId}
      approvalId={step.approvalId}
      isLastStep={step === approvals[approvals.length - 1]}
    />
  ) : null;
}
