import {useTranslation} from 'react-i18next';

import {useEnums} from '../../components';
import {useSession} from '../../store';
import {formatApprover} from './formatApprover';

/** Returns a function that names the approver of a step or of an inbox row, as "You" where that applies. */
export function useApproverLabel() {
  const {t} = useTranslation('approvals');
  const {getEnumLabel} = useEnums();
  const {member} = useSession();

  return function getApproverLabel({
    approverId,
    approverName,
    approverRole,
    delegatorName,
  }) {
    const name =
      approverId === member.id ? t('common:words.you') : approverName;
    const role = approverRole && getEnumLabel('approverRole', approverRole);
    return formatApprover({name, delegatorName, role}, t);
  };
}
