import {useTranslation} from 'react-i18next';

import {
  hasUsableData,
  InlineAlert,
  PagedList,
  PageHeading,
  ScreenFallback,
  ScreenLayout,
  useSheet,
} from '../../components';
import {useGetTaskQuery} from '../../services/api';
import {usePagedQuery} from '../../store';
import {StartTimerButton} from '../time/StartTimerButton';
import {TaskTimeSection} from '../time/TaskTimeSection';
import {CommentComposer} from './CommentComposer';
import {CommentRow} from './CommentRow';
import {TaskMenu} from './TaskMenu';
import {isArchivedTask} from './taskRules';
import {TaskStatusControl} from './TaskStatusControl';
import {TaskSummary} from './TaskSummary';
import {useMyOpenTasks} from './useMyOpenTasks';
import {useRestoreTaskAction} from './useRestoreTaskAction';

function ArchivedAlert({task}) {
  const {t} = useTranslation('tasks');
  const restoreAction = useRestoreTaskAction(task);
  return (
    <InlineAlert
      tone="info"
      icon="archive"
      message={
        task.projectArchived
          ? t('projects:errors.project_archived')
          : t('errors.task_archived')
      }
      action={task.canEdit && !task.projectArchived && restoreAction}
    />
  );
}

function TaskHeader({task}) {
  return (
    <>
      <PageHeading title={task.title} />
      <TaskStatusControl task={task} />
      {isArchivedTask(task) ? (
        <ArchivedAlert task={task} />
      ) : (
        <StartTimerButton task={task} />
      )}
      <TaskSummary task={task} />
      <TaskTimeSection task={task} canLog={!isArchivedTask(task)} />
    </>
  );
}

export function TaskDetailScreen({route}) {
  const {t} = useTranslation('tasks');
  const {taskId} = route.params;
  const menuSheet = useSheet();
  const query = useGetTaskQuery({id: taskId});
  const commentsQuery = usePagedQuery('listComments', {id: taskId});
  // The cached list draws the screen before the first response, and offline.
  const myTasks = useMyOpenTasks().items;
  const task = query.currentData ?? myTasks.find(({id}) => id === taskId);

  if (!hasUsableData({...query, data: task})) {
    return <ScreenFallback title={t('task')} query={query} />;
  }

  const menuAction = task.canEdit &&
    !task.projectArchived && {
      icon: 'more-horizontal',
      label: t('common:actions.more'),
      onPress: menuSheet.open,
    };
  const canComment = task.canComment && !isArchivedTask(task);
  const refetchAll = () =>
    Promise.all([query.refetch(), commentsQuery.refetch()]);

  return (
    <ScreenLayout
      title={t('task')}
      scroll={false}
      query={query}
      actions={[menuAction]}
      footer={
        canComment ? <CommentComposer key={taskId} taskId={taskId} /> : null
      }>
      <PagedList
        query={{...commentsQuery, refetch: refetchAll}}
        header={<TaskHeader key={taskId} task={task} />}
        getSection={() => t('comments.title')}
        renderItem={comment => <CommentRow comment={comment} />}
        empty={{icon: 'message-circle', title: t('comments.empty')}}
      />
      <TaskMenu {...menuSheet.props} task={task} />
    </ScreenLayout>
  );
}
