import {useTranslation} from 'react-i18next';

import {hasUsableData, QueryBoundary, ScreenLayout} from '../../components';
import {useGetLeaveRequestQuery} from '../../services/api';
import {useToday} from '../../store';
import {ApprovalSteps} from '../approvals/ApprovalSteps';
import {canDecide, DecisionBar} from '../approvals/DecisionBar';
import {LeaveImpact} from '../planning/LeaveImpact';
import {CancelRequestButton} from './CancelRequestButton';
import {isActiveRequest, isUpcomingRequest} from './leaveRules';
import {RequestSummaryCard} from './RequestSummaryCard';

/** A leave request, for its member and for those who decide it. */
export function LeaveRequestDetailScreen({route}) {
  const {t} = useTranslation('leave');
  const today = useToday();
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
            {isActiveRequest(request) && isUpcomingRequest(request, today) ? (
              <LeaveImpact requestId={request.id} />
            ) : null}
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
