import {useTranslation} from 'react-i18next';

import {useDeleteAccountMutation} from '../../services/api';
import {useSession, useSessionActions} from '../../store';
import {PasswordConfirmationSheet} from './PasswordConfirmationSheet';

export function DeleteAccountSheet(sheetProps) {
  const {t} = useTranslation('settings');
  const {user, organization} = useSession();
  const {endSession} = useSessionActions();
  const [deleteAccount] = useDeleteAccountMutation();
  const message = organization
    ? t('deleteAccount.memberMessage', {
        email: user.email,
        organization: organization.name,
      })
    : t('deleteAccount.message', {email: user.email});

  async function submitDeletion(body) {
    await deleteAccount({body}).unwrap();
    await endSession({isAccountDeleted: true});
  }

  return (
    <PasswordConfirmationSheet
      {...sheetProps}
      title={t('deleteAccount.question')}
      message={message}
      submitLabel={t('deleteAccount.submit')}
      onSubmit={submitDeletion}
      successMessage={t('deleteAccount.deleted')}
    />
  );
}
