import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, useSheet} from '../../components';
import {EntryMenu} from './EntryMenu';
import {EntryRow} from './EntryRow';
import {useLoggedEntries} from './useLoggedEntries';

export function TaskTimeScreen({route}) {
  const {t} = useTranslation('time');
  const {query, entries} = useLoggedEntries('taskId', route.params.taskId);
  const entrySheet = useSheet();
  return (
    <ScreenLayout title={t('title')} scroll={false} query={query}>
      <PagedList
        query={query}
        items={entries}
        getSection={entry => entry.taskTitle}
        renderItem={entry => (
          <EntryRow entry={entry} scope="task" onPress={entrySheet.open} />
        )}
        empty={{icon: 'clock', title: t('logged.emptyTitle')}}
      />
      <EntryMenu sheet={entrySheet} />
    </ScreenLayout>
  );
}
