import {useTranslation} from 'react-i18next';

import {
  IconButton,
  ScreenLayout,
  TextButton,
  useIsNarrow,
  useSheet,
} from '../../components';
import {ApprovalList} from './ApprovalList';
import {ApprovalRow} from './ApprovalRow';
import {ReassignSheet} from './ReassignSheet';
import {useApproverLabel} from './useApproverLabel';

function ReassignControl({requesterName, onPress}) {
  const {t} = useTranslation('approvals');
  const label = t('reassign.rowLabel', {name: requesterName});
  return useIsNarrow() ? (
    <IconButton
      icon="repeat"
      size={18}
      color="accent"
      label={label}
      onPress={onPress}
      onlineOnly
    />
  ) : (
    <TextButton
      label={t('reassign.action')}
      accessibilityLabel={label}
      onPress={onPress}
      onlineOnly
    />
  );
}

/** Every pending step of the organization, for HR to reassign. */
export function PendingApprovalsScreen() {
  const {t} = useTranslation('approvals');
  const getApproverLabel = useApproverLabel();
  const reassignSheet = useSheet();
  const selectedApproval = reassignSheet.payload;

  const renderApproval = approval => (
    <ApprovalRow
      approval={approval}
      note={t('row.approver', {approver: getApproverLabel(approval)})}
      control={
        <ReassignControl
          requesterName={approval.requester.displayName}
          onPress={() => reassignSheet.open(approval)}
        />
      }
    />
  );

  return (
    <ScreenLayout title={t('pending.title')} scroll={false}>
      <ApprovalList
        organizationWide
        renderItem={renderApproval}
        empty={{
          icon: 'inbox',
          title: t('pending.emptyTitle'),
          message: t('pending.emptyMessage'),
        }}
      />
      <ReassignSheet
        {...reassignSheet.props}
        approvalId={selectedApproval?.id}
        approverId={selectedApproval?.approverId}
        requesterId={selectedApproval?.requester.id}
      />
    </ScreenLayout>
  );
}
