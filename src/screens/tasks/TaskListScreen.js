import {useTranslation} from 'react-i18next';

import {
  PagedList,
  ScreenLayout,
  Text,
  useFormatters,
  useSearchToggle,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {useProjectName} from '../projects/useProjectName';
import {TaskRow} from './TaskRow';
import {getDueGroup} from './taskRules';

/** Names the project and the due dates to which another screen narrowed the list. */
function useScopeText({projectId, dueFrom, dueTo}) {
  const {t} = useTranslation('tasks');
  const {formatDateRange} = useFormatters();
  const projectName = useProjectName(projectId);
  return joinDetails(
    projectName,
    dueFrom &&
      dueTo &&
      dueFrom <= dueTo &&
      t('due.on', {date: formatDateRange(dueFrom, dueTo)}),
  );
}

/** One person's open tasks by due date. Without `assigneeId`, they are the member's own. */
export function TaskListScreen({route, navigation}) {
  const {t} = useTranslation('tasks');
  const {today} = useFormatters();
  const {member, isManagerOrAbove} = useSession();
  const {
    assigneeId = member.id,
    projectId,
    dueFrom,
    dueTo,
    title,
  } = route.params ?? {};
  const searchToggle = useSearchToggle(t('searchPlaceholder'));
  const {search} = searchToggle;
  const query = usePagedQuery('listTasks', {
    assigneeId,
    projectId,
    dueFrom,
    dueTo,
    search,
    open: true,
    limit: 200,
  });
  const scopeText = useScopeText({projectId, dueFrom, dueTo});
  const defaultTitle = assigneeId === member.id ? t('myTasks') : t('openTasks');
  const createAction = isManagerOrAbove && {
    label: t('new'),
    onlineOnly: true,
    onPress: () => navigation.navigate('TaskForm', {projectId}),
  };

  return (
    <ScreenLayout
      title={title ?? defaultTitle}
      scroll={false}
      query={query}
      actions={[
        searchToggle.action,
        createAction && {...createAction, icon: 'plus'},
      ]}>
      <PagedList
        query={query}
        header={
          searchToggle.field ??
          (scopeText ? (
            <Text variant="secondary" align="center">
              {scopeText}
            </Text>
          ) : null)
        }
        getSection={task => t(`groups.${getDueGroup(task, today)}`)}
        renderItem={task => <TaskRow task={task} showProject />}
        isFiltered={Boolean(search)}
        onClearFilters={searchToggle.clear}
        empty={{
          icon: 'check-square',
          title: t('empty.openTitle'),
          message:
            dueFrom || dueTo
              ? t('empty.periodMessage')
              : t('empty.openMessage'),
          action: createAction,
        }}
      />
    </ScreenLayout>
  );
}
