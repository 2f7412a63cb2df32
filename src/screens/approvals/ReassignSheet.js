import {useTranslation} from 'react-i18next';

import {useAction} from '../../components';
import {useReassignApprovalMutation} from '../../services/api';
import {MemberChooser} from '../people/MemberChooser';

/** Lets HR give a pending step to any active member except its requester. */
export function ReassignSheet({
  approvalId,
  approverId,
  requesterId,
  ...sheetProps
}) {
  const {t} = useTranslation('approvals');
  const [reassignApproval] = useReassignApprovalMutation();
  const [reassignStep] = useAction(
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
    <MemberChooser
      {...sheetProps}
      title={t('reassign.title')}
      filter={{status: 'active'}}
      isEligible={member => member.id !== requesterId}
      selectedId={approverId}
      onSelect={reassignStep}
    />
  );
}
