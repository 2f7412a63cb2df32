import {useTranslation} from 'react-i18next';

import {hasUsableData, QueryBoundary, ScreenLayout} from '../../components';
import {useGetLeaveRequestQuery} from '../../services/api';
import {ApprovalSteps} from '../approvals/ApprovalSteps';
import {canDecide, DecisionBar} from '../approvals/DecisionBar';
import {CancelRequestButton} from './CancelRequestButton';
import {RequestSummaryCard} from './RequestSummaryCard';

/** A leave request, for its member and for those who decide it. */
export function LeaveRequestDetailScreen({route}) {
  const {t} = useTranslation('leave');
  const query = useGetLeaveRequestQuery({id: route.params.requestId});
  const approvals = hasUsableData(query) ? query.data.approvals : [];

  return (
    <ScreenLayout
      title={t('detail.title')}
      query={query}
      footer={
        canDecide(approvals) ? <DecisionBar approvals={approvals} /> : null
      }>
      <QueryBoundary query={query}>
        {request => (
          <>
            <RequestSummaryCard request={request} />
            <ApprovalSteps
              approvals={request.approvals}
              requesterId={request.memberId}
            />
            <CancelRequestButton request={request} />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
