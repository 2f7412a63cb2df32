import {useTranslation} from 'react-i18next';

import {useDeleteOrganizationMutation} from '../../services/api';
import {useSession, useSessionActions} from '../../store';
import {PasswordConfirmationSheet} from './PasswordConfirmationSheet';

export function DeleteOrganizationSheet(sheetProps) {
  const {t} = useTranslation('settings');
  const {name} = useSession().organization;
  const {refreshSession} = useSessionActions();
  const [deleteOrganization] = useDeleteOrganizationMutation();

  async function submitDeletion(body) {
    await deleteOrganization({body}).unwrap();
    await refreshSession();
  }

  return (
    <PasswordConfirmationSheet
      {...sheetProps}
      title={t('deleteOrganization.question', {name})}
      message={t('deleteOrganization.message')}
      submitLabel={t('deleteOrganization.submit')}
      onSubmit={submitDeletion}
      successMessage={t('deleteOrganization.deleted', {name})}
    />
  );
}
