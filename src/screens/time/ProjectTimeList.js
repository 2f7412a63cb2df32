import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {PagedList, useSheet} from '../../components';
import {useProjectOptions} from '../projects/useProjectOptions';
import {EntryMenu} from './EntryMenu';
import {EntryRow} from './EntryRow';
import {useLoggedEntries} from './useLoggedEntries';
import {useDayTitle} from './useDayTitle';

export function ProjectTimeList({projectId, header}) {
  const {t} = useTranslation('time');
  const navigation = useNavigation();
  const {query, entries} = useLoggedEntries('projectId', projectId);
  const getDayTitle = useDayTitle();
  const entrySheet = useSheet();
  // An archived project is not among the options, and takes no time.
  const project = useProjectOptions().projects.find(({id}) => id === projectId);

  const logAction = project && {
    label: t('logTime'),
    onPress: () =>
      navigation.navigate('TimeEntryForm', {
        template: {projectId, projectName: project.name},
      }),
  };
  return (
    <>
      <PagedList
        query={query}
        items={entries}
        header={header}
        getSection={entry => ({
          title: getDayTitle(entry),
          action: entry.date === entries[0].date ? logAction : undefined,
        })}
        renderItem={entry => (
          <EntryRow entry={entry} scope="project" onPress={entrySheet.open} />
        )}
        empty={{
          icon: 'clock',
          title: t('logged.emptyTitle'),
          message: t('logged.emptyMessage'),
          action: logAction,
        }}
      />
      <EntryMenu sheet={entrySheet} />
    </>
  );
}
