import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  hasUsableData,
  InlineAlert,
  ListItem,
  MemberAvatar,
  PagedList,
  QueryBoundary,
  ScreenLayout,
  StatusLabel,
  useSheet,
} from '../../components';
import {useGetMemberQuery} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {InviteCard} from './InviteCard';
import {MemberDetails, MemberHeader} from './MemberDetails';
import {MemberMenu} from './MemberMenu';
import {MemberRecordLinks} from './MemberRecordLinks';
import {canAdministerMember, canEditMember} from './memberRules';

function DirectReportRow({member}) {
  const navigation = useNavigation();
  return (
    <ListItem
      title={member.displayName}
      subtitle={member.team}
      leading={<MemberAvatar name={member.displayName} decorative />}
      badge={
        member.status === 'active' ? null : (
          <StatusLabel kind="memberStatus" value={member.status} />
        )
      }
      onPress={() => navigation.push('MemberProfile', {memberId: member.id})}
    />
  );
}

function Profile({member, refetchMember}) {
  const {t} = useTranslation('people');
  const session = useSession();
  const reportsQuery = usePagedQuery('listMembers', {managerId: member.id});
  const refetch = () => Promise.all([refetchMember(), reportsQuery.refetch()]);
  const showsInvite =
    member.status === 'invited' && canAdministerMember(session, member);

  return (
    <PagedList
      query={{...reportsQuery, refetch}}
      getSection={() => t('profile.directReports')}
      renderItem={report => <DirectReportRow member={report} />}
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
  const result = useGetMemberQuery({id: memberId});
  // A link can change `memberId`, and the previous member's data must not show meanwhile.
  const query = {...result, data: result.currentData};
  const member = query.data;
  const isShown = hasUsableData(query);
  const actions = [
    isShown &&
      canEditMember(session, member) && {
        icon: 'edit-2',
        label: t('form.title'),
        onlineOnly: true,
        onPress: () => navigation.navigate('MemberForm', {memberId}),
      },
    isShown &&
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
        scroll={!isShown}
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
