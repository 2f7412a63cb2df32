import {useTranslation} from 'react-i18next';

import {useEnums} from '../../components';
import {useSession} from '../../store';

/**
 * Returns a function that names who decides a step: a member, any holder of a role, or either,
 * as when a delegate stands in for the role's holders.
 */
export function useApproverLabel() {
  const {t} = useTranslation('approvals');
  const {getEnumLabel} = useEnums();
  const {member} = useSession();

  return function getApproverLabel({approverId, approverName, approverRole}) {
    const name =
      approverId === member.id ? t('common:words.you') : approverName;
    const role = approverRole && getEnumLabel('approverRole', approverRole);
    return name && role ? t('approvers.either', {name, role}) : (name ?? role);
  };
}
