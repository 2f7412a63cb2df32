import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, ListSection} from '../../components';
import {useSession} from '../../store';
import {canReadRecordsOf} from './memberRules';

/** Links to those of the member's records that the reader may open. */
export function MemberRecordLinks({member}) {
  const {t} = useTranslation('people');
  const navigation = useNavigation();
  const session = useSession();
  const {id: memberId, displayName: memberName} = member;
  const canReadRecords = canReadRecordsOf(session, member);
  const links = [
    {
      routeName: 'TaskList',
      icon: 'check-square',
      params: {assigneeId: memberId, title: memberName},
      isAllowed: canReadRecords || session.isManagerOrAbove,
    },
    {
      routeName: 'LeaveBalances',
      icon: 'sun',
      params: {memberId},
      isAllowed: canReadRecords,
    },
    {
      routeName: 'MemberTimesheets',
      icon: 'clock',
      params: {memberId, memberName},
      isAllowed: canReadRecords,
    },
    {
      routeName: 'WorkSchedule',
      icon: 'calendar',
      params: {memberId},
      isAllowed: canReadRecords,
    },
    {
      routeName: 'OnboardingChecklist',
      icon: 'clipboard',
      params: {memberId},
      isAllowed: canReadRecords,
    },
    {
      routeName: 'AuditLog',
      icon: 'file-text',
      params: {memberId},
      isAllowed: session.isHr,
    },
  ].filter(link => link.isAllowed);

  return (
    <ListSection title={t('profile.records')}>
      {links.map(({routeName, icon, params}) => (
        <ListItem
          key={routeName}
          icon={icon}
          title={t(`profile.links.${routeName}`)}
          onPress={() => navigation.push(routeName, params)}
        />
      ))}
    </ListSection>
  );
}
