import {useTranslation} from 'react-i18next';

import {useSession, useSessionActions} from '../../store';
import {PasswordConfirmationSheet} from './PasswordConfirmationSheet';

export function DeleteAccountSheet(sheetProps) {
  const {t} = useTranslation('settings');
  const {user, organization} = useSession();
  const {deleteAccount} = useSessionActions();
  const message = organization
    ? t('deleteAccount.memberMessage', {
        email: user.email,
        organization: organization.name,
      })
    : t('deleteAccount.message', {email: user.email});

  return (
    <PasswordConfirmationSheet
      {...sheetProps}
      title={t('deleteAccount.question')}
      message={message}
      submitLabel={t('deleteAccount.submit')}
      onSubmit={deleteAccount}
      successMessage={t('deleteAccount.deleted')}
    />
  );
}
