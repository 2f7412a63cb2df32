import {PageHeading} from '../../components';
import {useGetMemberQuery} from '../../services/api';

/** The name of `memberId`. It draws nothing when `memberId` is absent. */
export function MemberHeading({memberId}) {
  const member = useGetMemberQuery({id: memberId}, {skip: !memberId}).data;
  return member ? <PageHeading title={member.displayName} /> : null;
}
