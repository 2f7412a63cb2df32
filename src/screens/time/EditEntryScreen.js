import {useTranslation} from 'react-i18next';

import {InlineAlert, useSheet} from '../../components';
import {useOrganizationTime} from '../../store';
import {getErrorText} from '../../utils/errors';
import {DeleteEntrySheet} from './DeleteEntrySheet';
import {EntryForm} from './EntryForm';
import {getTimeValues} from './entryTimes';
import {isRunning} from './entryRules';
import {useEntryWrites} from './useEntryWrites';
import {pickWork} from './work';

/** Takes the whole `entry` as its param, because a queued one cannot be fetched. */
export function EditEntryScreen({route, navigation}) {
  const {t} = useTranslation('time');
  const {entry} = route.params;
  const clock = useOrganizationTime();
  const deleteSheet = useSheet();
  const {updateEntry} = useEntryWrites();

  return (
    <EntryForm
      title={isRunning(entry) ? t('timer.edit') : t('form.editTitle')}
      actions={[
        {
          icon: 'trash-2',
          label: t('common:actions.delete'),
          onPress: deleteSheet.open,
        },
      ]}
      storedEntry={entry}
      defaultValues={{...pickWork(entry), ...getTimeValues(entry, clock)}}
      onSave={fields =>
        updateEntry({...fields, id: entry.id, isMultiDay: entry.isMultiDay})
      }>
      {entry.queueError ? (
        <InlineAlert
          title={t('common:enums.queueStatus.refused')}
          message={getErrorText(entry.queueError)}
        />
      ) : null}
      {entry.needsReview ? (
        <InlineAlert
          tone="warning"
          title={t('entry.needsReview')}
          message={t('form.reviewHint')}
        />
      ) : null}
      <DeleteEntrySheet
        {...deleteSheet.props}
        entry={entry}
        onSuccess={() => navigation.goBack()}
      />
    </EntryForm>
  );
}
