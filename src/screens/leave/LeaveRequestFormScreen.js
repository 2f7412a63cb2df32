import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ListSkeleton,
  QueryBoundary,
  ScreenLayout,
} from '../../components';
import {useListLeaveTypesQuery} from '../../services/api';
import {useSession} from '../../store';
import {LeaveRequestForm} from './LeaveRequestForm';
import {useEmptyLeaveTypes} from './useEmptyLeaveTypes';
import {useUnsentRequests} from './useUnsentRequests';

export function LeaveRequestFormScreen({route}) {
  const {memberId, unsentId} = route.params ?? {};
  const {t} = useTranslation('leave');
  const {isHr} = useSession();
  const query = useListLeaveTypesQuery();
  const emptyLeaveTypes = useEmptyLeaveTypes();
  const unsentRequests = useUnsentRequests();
  // The queue may send the request while it is edited; saving must then fail, not create a second one.
  const [unsent] = useState(() =>
    unsentRequests.find(({id}) => id === unsentId),
  );

  const leaveTypes = query.data?.items.filter(({archived}) => !archived) ?? [];
  if (leaveTypes.length > 0) {
    return (
      <LeaveRequestForm
        leaveTypes={leaveTypes}
        memberId={isHr ? memberId : undefined}
        unsent={unsent}
      />
    );
  }
  return (
    <ScreenLayout title={t('form.title')} query={query}>
      <QueryBoundary query={query} skeleton={<ListSkeleton variant="form" />}>
        {() => <EmptyPlaceholder {...emptyLeaveTypes} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
