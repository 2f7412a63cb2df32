import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  Button,
  PagedList,
  ScreenFooter,
  useEnums,
  useFormatters,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {TaskRow} from '../tasks/TaskRow';
import {isArchivedProject} from './projectRules';

/** A project's tasks grouped by status. `taskCounts` is undefined while the summary loads. */
export function ProjectTaskList({project, taskCounts, searchToggle, header}) {
  const {t} = useTranslation('tasks');
  const {getEnumLabel} = useEnums();
  const {formatNumber} = useFormatters();
  const {isManagerOrAbove} = useSession();
  const navigation = useNavigation();
  const {search} = searchToggle;
  const query = usePagedQuery('listTasks', {
    projectId: project.id,
    groupByStatus: true,
    search,
  });
  const canCreate = isManagerOrAbove && !isArchivedProject(project);

  function getSection({status}) {
    const count = !search && taskCounts && formatNumber(taskCounts[status]);
    return joinDetails(getEnumLabel('taskStatus', status), count);
  }

  return (
    <>
      <PagedList
        testID="project-tasks"
        query={query}
        // The search field replaces the header, so that the keyboard leaves room for the results.
        header={searchToggle.field ?? header}
        getSection={getSection}
        renderItem={task => <TaskRow task={task} />}
        isFiltered={Boolean(search)}
        onClearFilters={searchToggle.clear}
        empty={{
          icon: 'check-square',
          title: t('projects:noTasks'),
          message: canCreate
            ? t('empty.createMessage')
            : t('empty.readMessage'),
        }}
      />
      {canCreate ? (
        <ScreenFooter>
          <Button
            icon="plus"
            label={t('new')}
            onlineOnly
            onPress={() =>
              navigation.navigate('TaskForm', {projectId: project.id})
            }
          />
        </ScreenFooter>
      ) : null}
    </>
  );
}
