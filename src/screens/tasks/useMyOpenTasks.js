import {usePagedQuery, useSession} from '../../store';

/** The list of the member's open tasks that stays cached for offline use. */
export function useMyOpenTasks() {
  const {member} = useSession();
  return usePagedQuery('listTasks', {
    assigneeId: member.id,
    open: true,
    limit: 200,
  });
}
