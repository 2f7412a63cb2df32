import {useTranslation} from 'react-i18next';

import {TextButton, useAction, useSheet} from '../../components';
import {useReassignApprovalMutation} from '../../services/api';
import {MemberChooser} from '../people/MemberChooser';

const ACTIVE_MEMBERS = {status: 'active'};

/** Lets HR give a pending step to another member. `requesterId` removes the requester from the choices. */
export function ReassignButton({
  approvalId,
  approverId,
  requesterId,
  accessibilityLabel,
}) {
  const {t} = useTranslation('approvals');
  const sheet = useSheet();
  const [reassignApproval] = useReassignApprovalMutation();
  const [reassignTo, isBusy] = useAction(
    member =>
      reassignApproval({
        id: approvalId,
        body: {approverId: member.id},
      }).unwrap(),
    {
      successMessage: approval =>
        t('reassign.done', {name: approval.approverName}),
    },
  );

  return (
    <>
      <TextButton
        label={t('reassign.action')}
        accessibilityLabel={accessibilityLabel ?? t('reassign.label')}
        onPress={sheet.open}
        disabled={isBusy}
        onlineOnly
      />
      <MemberChooser
        {...sheet.props}
        title={t('reassign.title')}
        filter={ACTIVE_MEMBERS}
        isEligible={member => member.id !== requesterId}
        selectedId={approverId}
        onSelect={reassignTo}
      />
    </>
  );
}
