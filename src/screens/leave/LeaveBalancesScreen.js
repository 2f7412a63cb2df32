import {useTranslation} from 'react-i18next';

import {ListItem, ListSection, PagedList, ScreenLayout} from '../../components';
import {useSession, useToday} from '../../store';
import {isGoneError} from '../../utils/errors';
import {MemberHeading} from '../calendar/MemberHeading';
import {BalanceGrid} from './BalanceGrid';
import {LeaveRequestRow} from './LeaveRequestRow';
import {isUpcomingRequest} from './leaveRules';
import {shouldShowBalances, useMemberLeave} from './useMemberLeave';

/** The balances and requests of one member, for themselves, their manager and HR. */
export function LeaveBalancesScreen({navigation, route}) {
  const {t} = useTranslation('leave');
  const session = useSession();
  const today = useToday();
  const memberId = route.params?.memberId ?? session.member.id;
  const isOwn = memberId === session.member.id;
  const otherMemberId = isOwn ? undefined : memberId;
  const {balances, requests} = useMemberLeave(otherMemberId);

  const canCreate = (isOwn || session.isHr) && !isGoneError(requests.error);
  const createAction = canCreate && {
    icon: 'plus',
    label: isOwn ? t('form.title') : t('form.titleForMember'),
    onPress: () =>
      navigation.navigate('LeaveRequestForm', {memberId: otherMemberId}),
  };
  const header = shouldShowBalances({balances, requests}) && (
    <>
      <MemberHeading memberId={otherMemberId} />
      <BalanceGrid query={balances} memberId={otherMemberId} />
      <ListSection>
        <ListItem
          icon="calendar"
          title={t('calendar:schedule.memberTitle')}
          onPress={() => navigation.navigate('WorkSchedule', {memberId})}
        />
      </ListSection>
    </>
  );

  return (
    <ScreenLayout
      title={t('list.title')}
      actions={[createAction]}
      scroll={false}
      query={requests}>
      <PagedList
        query={requests}
        header={header}
        getSection={request =>
          isUpcomingRequest(request, today)
            ? t('list.upcoming')
            : t('list.past')
        }
        renderItem={request => <LeaveRequestRow request={request} />}
        empty={{
          icon: 'sun',
          title: t('list.emptyTitle'),
          message: t('list.emptyOfMember'),
          action: createAction || undefined,
        }}
      />
    </ScreenLayout>
  );
}
