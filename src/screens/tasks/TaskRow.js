import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  MemberAvatar,
  TagBadge,
  Text,
  useEnums,
  useFormatters,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {countOverdueDays} from './taskRules';
import {TaskStatusButton} from './TaskStatusButton';

function useDueText(task) {
  const {t} = useTranslation('tasks');
  const {formatRelativeDay, getLocalDate, today} = useFormatters();
  const overdueDayCount = countOverdueDays(task, today);
  if (task.completedAt) {
    return {
      text: t('due.completed', {
        date: formatRelativeDay(getLocalDate(task.completedAt)),
      }),
    };
  }
  if (overdueDayCount > 0) {
    return {text: t('due.overdue', {count: overdueDayCount}), color: 'danger'};
  }
  return {
    text: task.dueDate
      ? t('due.on', {date: formatRelativeDay(task.dueDate)})
      : t('groups.undated'),
  };
}

/** A row that opens the task. `showProject` suits one person's list: the project replaces the assignee. */
export function TaskRow({task, showProject = false}) {
  const {t} = useTranslation('tasks');
  const {getEnumLabel} = useEnums();
  const navigation = useNavigation();
  const due = useDueText(task);
  const showsPriority = task.priority === 'high' && task.status !== 'done';
  const details = joinDetails(
    showsPriority && getEnumLabel('priority', task.priority),
    showProject && task.projectName,
  );

  return (
    <ListItem
      testID="task-row"
      title={task.title}
      subtitle={
        <>
          <Text variant="secondary" color={due.color}>
            {due.text}
          </Text>
          {details ? ` · ${details}` : null}
        </>
      }
      accessibilityLabel={joinDetails(
        task.title,
        due.text,
        details,
        task.assigneeName,
        task.assigneeAway && t('awayBadge'),
      )}
      leadingControl={<TaskStatusButton task={task} />}
      badge={
        task.assigneeAway ? (
          <TagBadge tone="warning" label={t('awayBadge')} />
        ) : null
      }
      trailing={
        task.assigneeName && !showProject ? (
          <MemberAvatar name={task.assigneeName} size="small" />
        ) : null
      }
      chevron={false}
      onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}
    />
  );
}
