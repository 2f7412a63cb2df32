import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../components';
import {useDeleteOnboardingChecklistMutation} from '../../services/api';

export function RemoveChecklistSheet({member, ...sheetProps}) {
  const {t} = useTranslation('onboarding');
  const [deleteChecklist] = useDeleteOnboardingChecklistMutation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('checklist.removeTitle', {name: member.displayName})}
      message={t('checklist.removeMessage')}
      confirmLabel={t('checklist.remove')}
      onConfirm={() => deleteChecklist({id: member.id}).unwrap()}
      successMessage={t('checklist.removed')}
    />
  );
}
