import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {hasUsableData, ListItem, ListSection, useSheet} from '../../components';
import {getErrorText} from '../../utils/errors';
import {EntryMenu} from './EntryMenu';
import {EntryRow} from './EntryRow';
import {useLoggedEntries} from './useLoggedEntries';
import {getTaskWork} from './work';

const PREVIEW_COUNT = 3;

function NoEntriesRow({query}) {
  const {t} = useTranslation('time');
  if (hasUsableData(query)) {
    return <ListItem icon="clock" title={t('logged.emptyTitle')} />;
  }
  return query.error ? (
    <ListItem
      icon="refresh-cw"
      title={t('common:actions.retry')}
      subtitle={getErrorText(query.error)}
      chevron={false}
      onPress={query.refetch}
    />
  ) : (
    <ListItem icon="clock" title={t('logged.loading')} disabled />
  );
}

/** The latest entries of `task`, with a link to all of them. */
export function TaskTimeSection({task, canLog}) {
  const {t} = useTranslation('time');
  const navigation = useNavigation();
  const {query, entries} = useLoggedEntries('taskId', task.id);
  const entrySheet = useSheet();
  const logAction = {
    label: t('logTime'),
    onPress: () =>
      navigation.navigate('TimeEntryForm', {template: getTaskWork(task)}),
  };

  return (
    <>
      <ListSection title={t('title')} action={canLog ? logAction : undefined}>
        {entries.slice(0, PREVIEW_COUNT).map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            scope="task"
            onPress={entrySheet.open}
          />
        ))}
        {entries.length === 0 ? <NoEntriesRow query={query} /> : null}
        {entries.length > PREVIEW_COUNT ? (
          <ListItem
            title={t('common:actions.viewAll')}
            onPress={() => navigation.navigate('TaskTime', {taskId: task.id})}
          />
        ) : null}
      </ListSection>
      <EntryMenu sheet={entrySheet} />
    </>
  );
}
