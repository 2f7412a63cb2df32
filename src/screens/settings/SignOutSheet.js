import {useTranslation} from 'react-i18next';

import {ConfirmationSheet, InlineAlert} from '../../components';
import {useSession, useSessionActions, useUnsentCount} from '../../store';

export function SignOutSheet(sheetProps) {
  const {t} = useTranslation('settings');
  const {email} = useSession().user;
  const {signOut} = useSessionActions();
  const unsentCount = useUnsentCount();

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('signOut.question')}
      message={t('signOut.message', {email})}
      confirmLabel={t('signOut.title')}
      destructive={unsentCount > 0}
      onlineOnly={false}
      onConfirm={signOut}>
      {unsentCount > 0 && (
        <InlineAlert
          tone="warning"
          message={t('signOut.unsent', {count: unsentCount})}
        />
      )}
    </ConfirmationSheet>
  );
}
