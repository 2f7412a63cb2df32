import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  ConfirmationSheet,
  useAction,
  useSheet,
} from '../../components';
import {useQueueActions} from '../../store';
import {DeleteEntrySheet} from './DeleteEntrySheet';
import {getEntryName, isRunning} from './queuedEntries';
import {useTimer} from './useTimer';

function EntryActions({entry, ...sheetProps}) {
  const {t} = useTranslation('time');
  const navigation = useNavigation();
  const deleteSheet = useSheet();
  const discardSheet = useSheet();
  const {discardRecord, retryRecord} = useQueueActions();
  const {startTimer} = useTimer();
  const [retryEntry] = useAction(() => retryRecord(entry.id));
  const [continueEntry] = useAction(() => startTimer(entry), {
    successMessage: t('timer.started'),
  });

  const isRefused = entry.queueStatus === 'refused';
  const canChange = !entry.locked && !entry.isDeleted;
  const canRepeat = !isRefused && !isRunning(entry);
  const actions = [
    canChange && {
      icon: 'edit-2',
      label: t('common:actions.edit'),
      onPress: () => navigation.navigate('TimeEntryEdit', {entry}),
    },
    canRepeat && {
      icon: 'repeat',
      label: t('entry.repeat'),
      onPress: () => navigation.navigate('TimeEntryForm', {template: entry}),
    },
    canRepeat && {
      icon: 'play',
      label: t('entry.continue'),
      onPress: continueEntry,
    },
    isRefused && {
      icon: 'refresh-cw',
      label: t('common:actions.retry'),
      onPress: retryEntry,
    },
    isRefused && {
      icon: 'x',
      label: t('common:actions.discard'),
      onPress: discardSheet.open,
      destructive: true,
    },
    canChange &&
      !isRefused && {
        icon: 'trash-2',
        label: t('common:actions.delete'),
        onPress: deleteSheet.open,
        destructive: true,
      },
  ];
  const name = getEntryName(entry);

  return (
    <>
      <ActionMenuSheet {...sheetProps} title={name} actions={actions} />
      <DeleteEntrySheet {...deleteSheet.props} entry={entry} />
      <ConfirmationSheet
        {...discardSheet.props}
        title={t('discard.title')}
        message={t('discard.message', {name})}
        confirmLabel={t('common:actions.discard')}
        onlineOnly={false}
        onConfirm={() => discardRecord(entry.id)}
      />
    </>
  );
}

/** The actions on the member's own entry. `sheet` comes from useSheet, and is opened with that entry. */
export function EntryMenu({sheet}) {
  return sheet.payload ? (
    <EntryActions {...sheet.props} entry={sheet.payload} />
  ) : null;
}
