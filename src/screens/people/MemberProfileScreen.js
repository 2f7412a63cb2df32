import {useTranslation} from 'react-i18next';

import {
  hasUsableData,
  InlineAlert,
  PagedList,
  QueryBoundary,
  ScreenLayout,
  useSheet,
} from '../../components';
import {useGetMemberQuery} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {ColleagueRow} from './ColleagueRow';
import {InviteCard} from './InviteCard';
import {MemberDetails} from './MemberDetails';
import {MemberHeader} from './MemberHeader';
import {MemberMenu} from './MemberMenu';
import {MemberRecordLinks} from './MemberRecordLinks';
import {canAdministerMember, canEditMember} from './memberRules';

function Profile({member, refetchMember}) {
  const {t} = useTranslation('people');
  const session = useSession();
  const directReportsQuery = usePagedQuery('listMembers', {
    managerId: member.id,
  });
  const refetch = () =>
    Promise.all([refetchMember(), directReportsQuery.refetch()]);
  const showsInvite =
    member.status === 'invited' && canAdministerMember(session, member);

  return (
    <PagedList
      query={{...directReportsQuery, refetch}}
      getSection={() => t('profile.directReports')}
      renderItem={({id, displayName, team, status}) => (
        <ColleagueRow
          memberId={id}
          name={displayName}
          subtitle={team}
          status={status}
        />
      )}
      header={
        <>
          <MemberHeader member={member} />
          {member.isAnonymized ? (
            <InlineAlert
              tone="neutral"
              message={t('errors.member_anonymized')}
            />
          ) : null}
          {showsInvite ? <InviteCard member={member} /> : null}
          <MemberDetails member={member} />
          <MemberRecordLinks member={member} />
        </>
      }
    />
  );
}

export function MemberProfileScreen({route, navigation}) {
  const {t} = useTranslation('people');
  const {memberId} = route.params;
  const session = useSession();
  const menuSheet = useSheet();
  const query = useGetMemberQuery({id: memberId});
  const member = query.data;
  const hasMember = hasUsableData(query);
  const actions = [
    hasMember &&
      canEditMember(session, member) && {
        icon: 'edit-2',
        label: t('form.title'),
        onlineOnly: true,
        onPress: () => navigation.navigate('MemberForm', {memberId}),
      },
    hasMember &&
      canAdministerMember(session, member) && {
        icon: 'more-horizontal',
        label: t('common:actions.more'),
        onPress: menuSheet.open,
      },
  ];

  return (
    <>
      <ScreenLayout
        title={t('profile.title')}
        scroll={!hasMember}
        query={query}
        actions={actions}>
        <QueryBoundary query={query}>
          {() => <Profile member={member} refetchMember={query.refetch} />}
        </QueryBoundary>
      </ScreenLayout>
      {/* The menu outlives a revoked member, so that its sheet can close and leave the screen. */}
      {member ? <MemberMenu {...menuSheet.props} member={member} /> : null}
    </>
  );
}
