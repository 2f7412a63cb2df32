import {useNavigation} from '@react-navigation/native';

import {ListItem, MemberAvatar, StatusLabel} from '../../components';

/** A row of a profile that opens another profile. It shows `status` unless that is 'active'. */
export function ColleagueRow({memberId, name, subtitle, status = 'active'}) {
  const navigation = useNavigation();
  return (
    <ListItem
      title={name}
      subtitle={subtitle}
      leading={<MemberAvatar name={name} />}
      badge={
        status === 'active' ? null : (
          <StatusLabel kind="memberStatus" value={status} />
        )
      }
      chevron
      onPress={() => navigation.push('MemberProfile', {memberId})}
    />
  );
}
