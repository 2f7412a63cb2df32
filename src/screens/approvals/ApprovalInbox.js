import {useTranslation} from 'react-i18next';

import {ApprovalList} from './ApprovalList';
import {ApprovalRow} from './ApprovalRow';

/** The "To approve" segment of the Requests tab. */
export function ApprovalInbox({header}) {
  const {t} = useTranslation('approvals');
  return (
    <ApprovalList
      header={header}
      renderItem={approval => <ApprovalRow approval={approval} />}
      empty={{
        icon: 'inbox',
        title: t('inbox.emptyTitle'),
        message: t('inbox.emptyMessage'),
      }}
    />
  );
}
