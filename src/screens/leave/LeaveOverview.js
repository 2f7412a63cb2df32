import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {PagedList} from '../../components';
import {useQueuedItems, useSession, useToday} from '../../store';
import {BalanceGrid} from './BalanceGrid';
import {LeaveRequestRow} from './LeaveRequestRow';
import {isUpcomingRequest} from './leaveRules';
import {UnsentRequests} from './UnsentRequests';
import {useEmptyLeaveTypes} from './useEmptyLeaveTypes';
import {shouldShowBalances, useMemberLeave} from './useMemberLeave';
import {useUnsentRequests} from './useUnsentRequests';

/** Adds the member's requests that the queue has just sent and that `listedRequests` does not hold yet. */
function addSentRequests(listedRequests, queueItems, memberId) {
  const sentRequests = queueItems
    .map(item => item.result)
    .filter(
      request =>
        request?.memberId === memberId &&
        !listedRequests.some(({id}) => id === request.id),
    );
  return [...listedRequests, ...sentRequests].sort((first, second) =>
    second.startDate.localeCompare(first.startDate),
  );
}

/** The Leave segment of the Requests tab. */
export function LeaveOverview() {
  const {t} = useTranslation('leave');
  const navigation = useNavigation();
  const today = useToday();
  const {member} = useSession();
  const {balances, requests} = useMemberLeave();
  const unsentRequests = useUnsentRequests();
  const emptyLeaveTypes = useEmptyLeaveTypes();
  const items = addSentRequests(
    requests.items,
    useQueuedItems('leaveRequest'),
    member.id,
  );

  const getSectionTitle = request =>
    isUpcomingRequest(request, today) ? t('list.upcoming') : t('list.past');
  const whosAwayAction = {
    label: t('list.whosAway'),
    onPress: () => navigation.navigate('WhosAway'),
  };
  const emptyRequests = {
    icon: 'sun',
    title: t('list.emptyTitle'),
    message: t('list.emptyMessage'),
    action: {
      label: t('form.title'),
      onPress: () => navigation.navigate('LeaveRequestForm'),
    },
  };
  const empty =
    balances.data?.items.length === 0 ? emptyLeaveTypes : emptyRequests;

  return (
    <PagedList
      query={requests}
      items={items}
      header={
        <>
          {shouldShowBalances({balances, requests}) ? (
            <BalanceGrid query={balances} />
          ) : null}
          <UnsentRequests requests={unsentRequests} />
        </>
      }
      getSection={request => ({
        title: getSectionTitle(request),
        action: request === items[0] ? whosAwayAction : undefined,
      })}
      renderItem={request => <LeaveRequestRow request={request} />}
      empty={unsentRequests.length > 0 ? undefined : empty}
    />
  );
}
