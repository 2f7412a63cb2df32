import {useTranslation} from 'react-i18next';

import {useSession} from '../../store';
import {ApprovalList} from './ApprovalList';
import {ApprovalRow} from './ApprovalRow';

/** The "To approve" segment of the Requests tab. */
export function ApprovalInbox() {
  const {t} = useTranslation('approvals');
  const {member} = useSession();

  // A step of a role also reaches the role's holders, who are not its delegate.
  const getDelegationNote = ({approverId, delegatorName}) =>
    delegatorName && approverId === member.id
      ? t('row.standingIn', {name: delegatorName})
      : undefined;

  return (
    <ApprovalList
      renderItem={approval => (
        <ApprovalRow approval={approval} note={getDelegationNote(approval)} />
      )}
      empty={{
        icon: 'inbox',
        title: t('inbox.emptyTitle'),
        message: t('inbox.emptyMessage'),
      }}
    />
  );
}
