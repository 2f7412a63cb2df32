import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet, ListSection, OptionRow} from '../../components';
import {countChanges} from './importRules';

const INVITE_TIMINGS = ['later', 'now'];

/** Asks when the invitations go out. `onSuccess` receives the import's result. */
export function ImportConfirmationSheet({preview, applyImport, ...sheetProps}) {
  const {t} = useTranslation('import');
  const [inviteTiming, setInviteTiming] = useState('later');

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('confirmation.title', {count: countChanges(preview)})}
      message={t('confirmation.message')}
      confirmLabel={t('confirmation.action')}
      destructive={false}
      disabled={preview.errors.length > 0}
      onConfirm={() => applyImport({sendInvites: inviteTiming === 'now'})}>
      {preview.createdCount > 0 ? (
        <ListSection title={t('confirmation.invitations')}>
          {INVITE_TIMINGS.map(timing => (
            <OptionRow
              key={timing}
              label={t(`confirmation.timings.${timing}.label`)}
              description={t(`confirmation.timings.${timing}.hint`)}
              isSelected={timing === inviteTiming}
              onPress={() => setInviteTiming(timing)}
            />
          ))}
        </ListSection>
      ) : null}
    </ConfirmationSheet>
  );
}
