import {useTranslation} from 'react-i18next';

import {InlineAlert} from '../../components';

/** The approver's comment while `expense` is rejected, and nothing otherwise. */
export function RejectionAlert({expense}) {
  const {t} = useTranslation('expenses');
  const rejection = expense.approvals
    .filter(step => step.status === 'rejected')
    .pop();
  return expense.status === 'rejected' && rejection ? (
    <InlineAlert
      title={t('form.rejectedBy', {name: rejection.approverName})}
      message={rejection.comment}
    />
  ) : null;
}
