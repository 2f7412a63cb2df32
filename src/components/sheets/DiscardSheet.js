import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from './ConfirmationSheet';

export function DiscardSheet({onDiscard, ...sheetProps}) {
  const {t} = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      confirmLabel={t('common:actions.discard')}
      cancelLabel={t('common:discard.keepEditing')}
      onlineOnly={false}
      onSuccess={onDiscard}
    />
  );
}
