import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {
  ListItem,
  MemberAvatar,
  Row,
  TagBadge,
  useEnums,
  useFormatters,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {countOverdueDays} from './taskRules';
import {TaskStatusButton} from './TaskStatusButton';

// Below this width, a badge beside the avatar would squeeze the title.
const MIN_INLINE_BADGE_WIDTH = 370;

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
  const {width, fontScale} = useWindowDimensions();
  const navigation = useNavigation();
  const due = useDueText(task);
  const isUrgent = task.priority === 'high' && task.status !== 'done';
  const subtitle = joinDetails(
    due.text,
    isUrgent && getEnumLabel('priority', task.priority),
    showProject && task.projectName,
  );
  const awayBadge = task.assigneeAway ? (
    <TagBadge tone="warning" label={t('awayBadge')} />
  ) : null;
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;

  return (
    <ListItem
      testID="task-row"
      title={task.title}
      subtitle={subtitle}
      subtitleColor={due.color}
      accessibilityLabel={joinDetails(
        task.title,
        subtitle,
        task.assigneeName,
        task.assigneeAway && t('awayBadge'),
      )}
      leadingControl={<TaskStatusButton task={task} />}
      trailing={
        <>
          {isBadgeInline ? awayBadge : null}
          {task.assigneeName && !showProject ? (
            <MemberAvatar name={task.assigneeName} size="small" />
          ) : null}
        </>
      }
      onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}>
      {awayBadge && !isBadgeInline ? <Row>{awayBadge}</Row> : null}
    </ListItem>
  );
}
