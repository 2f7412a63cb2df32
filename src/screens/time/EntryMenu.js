import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  UnsentRecordMenu,
  useAction,
  useSheet,
} from '../../components';
import {DeleteEntrySheet} from './DeleteEntrySheet';
import {getEntryName, isRunning} from './entryRules';
import {useEntryWrites} from './useEntryWrites';
import {useTimer} from './useTimer';

function EntryActions({entry, onEdit, ...sheetProps}) {
  const {t} = useTranslation('time');
  const navigation = useNavigation();
  const deleteSheet = useSheet();
  const {startTimer} = useTimer();
  const [continueEntry] = useAction(() => startTimer(entry), {
    successMessage: t('timer.started'),
  });

  const actions = [
    !entry.locked && {
      icon: 'edit-2',
      label: t('common:actions.edit'),
      onPress: onEdit,
    },
    !isRunning(entry) && {
      icon: 'repeat',
      label: t('entry.repeat'),
      onPress: () => navigation.navigate('TimeEntryForm', {template: entry}),
    },
    !isRunning(entry) && {
      icon: 'play',
      label: t('entry.continue'),
      onPress: continueEntry,
    },
    !entry.locked && {
      icon: 'trash-2',
      label: t('common:actions.delete'),
      onPress: deleteSheet.open,
      destructive: true,
    },
  ];
  return (
    <>
      <ActionMenuSheet {...sheetProps} actions={actions} />
      <DeleteEntrySheet {...deleteSheet.props} entry={entry} />
    </>
  );
}

/** The actions on a refused change or a queued deletion. */
function UnsentChangeActions({entry, ...menuProps}) {
  const {t} = useTranslation('time');
  const {discardChange} = useEntryWrites();
  const name = getEntryName(entry);
  return (
    <UnsentRecordMenu
      {...menuProps}
      record={{
        id: entry.id,
        status: entry.queueStatus,
        isEditable: !entry.isDeleted,
      }}
      onDiscard={() => discardChange(entry)}
      discardTitle={t('discard.title')}
      discardMessage={
        entry.isDeleted
          ? t('discard.deletionMessage', {name})
          : t('discard.message', {name})
      }
    />
  );
}

/** The actions on the member's own entry. `sheet` comes from useSheet, and is opened with that entry. */
export function EntryMenu({sheet}) {
  const navigation = useNavigation();
  const entry = sheet.payload;
  if (!entry) {
    return null;
  }
  const Actions =
    entry.queueStatus === 'refused' || entry.isDeleted
      ? UnsentChangeActions
      : EntryActions;
  return (
    <Actions
      {...sheet.props}
      title={getEntryName(entry)}
      entry={entry}
      onEdit={() => navigation.navigate('TimeEntryEdit', {entry})}
    />
  );
}
