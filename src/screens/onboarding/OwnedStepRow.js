import {useSession} from '../../store';
import {StepRow} from './StepRow';

/** A step in a list that mixes checklists. It names the new hire unless that is the user. */
export function OwnedStepRow({item}) {
  const {member} = useSession();
  return (
    <StepRow
      item={item}
      detail={item.memberId !== member.id && item.memberName}
    />
  );
}
