import {useTranslation} from 'react-i18next';

import {ScreenLayout, TextButton, useSheet} from '../../components';
import {ApprovalList} from './ApprovalList';
import {ApprovalRow} from './ApprovalRow';
import {ReassignSheet} from './ReassignSheet';
import {useApproverLabel} from './useApproverLabel';

/** Every pending step of the organization, for HR to reassign. */
export function PendingApprovalsScreen() {
  const {t} = useTranslation('approvals');
  const getApproverLabel = useApproverLabel();
  const reassignSheet = useSheet();
  const selected = reassignSheet.payload;

  const renderApproval = approval => (
    <ApprovalRow
      approval={approval}
      note={t('row.with', {approver: getApproverLabel(approval)})}
      control={
        <TextButton
          label={t('reassign.action')}
          accessibilityLabel={t('reassign.rowLabel', {
            name: approval.requester.displayName,
          })}
          onPress={() => reassignSheet.open(approval)}
          onlineOnly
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
        approvalId={selected?.id}
        approverId={selected?.approverId}
        requesterId={selected?.requester.id}
      />
    </ScreenLayout>
  );
}
