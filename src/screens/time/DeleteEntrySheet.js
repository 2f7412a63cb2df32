import {useTranslation} from 'react-i18next';

import {ConfirmationSheet, useFormatters} from '../../components';
import {getEntryName, isRunning} from './entryRules';
import {useEntryWrites} from './useEntryWrites';

export function DeleteEntrySheet({entry, ...sheetProps}) {
  const {t} = useTranslation('time');
  const {formatDate, formatDuration} = useFormatters();
  const {deleteEntry} = useEntryWrites();
  const details = {
    name: getEntryName(entry),
    duration: formatDuration(entry.minutes),
    date: formatDate(entry.date, 'weekdayLong'),
  };
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={isRunning(entry) ? t('delete.timerTitle') : t('delete.title')}
      message={
        isRunning(entry)
          ? t('delete.timerMessage', details)
          : t('delete.message', details)
      }
      confirmLabel={t('common:actions.delete')}
      onlineOnly={false}
      onConfirm={() => deleteEntry(entry)}
      successMessage={result =>
        result?.outcome === 'queued' ? t('delete.queued') : t('delete.done')
      }
    />
  );
}
