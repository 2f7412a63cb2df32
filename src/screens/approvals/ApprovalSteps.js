import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  Stack,
  Text,
  TextButton,
  useEnums,
  useFormatters,
  useSheet,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {ReassignSheet} from './ReassignSheet';
import {useApproverLabel} from './useApproverLabel';

const STATUS_ICONS = {
  waiting: {icon: 'circle', iconColor: 'textTertiary'},
  pending: {icon: 'clock', iconColor: 'warning'},
  approved: {icon: 'check-circle', iconColor: 'success'},
  rejected: {icon: 'x-circle', iconColor: 'danger'},
  withdrawn: {icon: 'slash', iconColor: 'textTertiary'},
};

function ReassignButton({step, requesterId}) {
  const {t} = useTranslation('approvals');
  const sheet = useSheet();
  return (
    <>
      <TextButton
        label={t('reassign.action')}
        accessibilityLabel={t('reassign.label')}
        onPress={sheet.open}
        onlineOnly
      />
      <ReassignSheet
        {...sheet.props}
        approvalId={step.approvalId}
        approverId={step.approverId}
        requesterId={requesterId}
      />
    </>
  );
}

function StepRow({step, isNext, requesterId}) {
  const {t} = useTranslation('approvals');
  const {getEnumLabel} = useEnums();
  const {formatDateTime, formatRelativeDay, getLocalDate} = useFormatters();
  const getApproverLabel = useApproverLabel();

  function describeStatus() {
    if (step.status === 'waiting') {
      return isNext ? t('steps.next') : getEnumLabel('decision', 'waiting');
    }
    if (step.status === 'pending') {
      const day = formatRelativeDay(getLocalDate(step.startedAt));
      return t('steps.waitingSince', {day});
    }
    return joinDetails(
      step.isSelfApproved
        ? t('steps.selfApproved')
        : getEnumLabel('decision', step.status),
      step.decidedAt && formatDateTime(step.decidedAt),
    );
  }

  // A decided step keeps the role that it was routed to, but one member made the decision.
  const isDecided = step.status === 'approved' || step.status === 'rejected';
  const approver = isDecided ? {...step, approverRole: null} : step;

  return (
    <ListItem
      {...STATUS_ICONS[step.status]}
      title={getApproverLabel(approver)}
      titleLines={0}
      subtitle={describeStatus()}
      control={
        step.canReassign ? (
          <ReassignButton step={step} requesterId={requesterId} />
        ) : null
      }>
      {step.comment ? (
        <Text color="textSecondary">
          {t('steps.comment', {comment: step.comment})}
        </Text>
      ) : null}
    </ListItem>
  );
}

/** The steps of a request, one section per round, latest round first. */
export function ApprovalSteps({approvals, requesterId}) {
  const {t} = useTranslation('approvals');
  const rounds = [...new Set(approvals.map(step => step.round))].reverse();
  const nextStep = approvals.find(step => step.status === 'waiting');
  if (rounds.length === 0) {
    return null;
  }

  return (
    <Stack>
      {rounds.map((round, index) => (
        <ListSection
          key={round}
          title={
            index === 0 ? t('steps.title') : t('steps.earlierRound', {round})
          }>
          {approvals
            .filter(step => step.round === round)
            .map(step => (
              <StepRow
                key={step.step}
                step={step}
                isNext={step === nextStep}
                requesterId={requesterId}
              />
            ))}
        </ListSection>
      ))}
    </Stack>
  );
}
