import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  Icon,
  ListItem,
  ListSection,
  MemberAvatar,
  MetricRow,
  Text,
  useEnums,
  useFormatters,
} from '../../components';
import {AssigneeAwayWarning} from '../planning/AssigneeAwayWarning';
import {countOverdueDays} from './taskRules';

const NO_VALUE = '–';

function useMetrics(task) {
  const {t} = useTranslation('tasks');
  const {formatDate, formatHours, today} = useFormatters();
  const {getEnumLabel} = useEnums();
  const overdueDayCount = countOverdueDays(task, today);
  return [
    {
      value: task.dueDate ? formatDate(task.dueDate) : NO_VALUE,
      label:
        overdueDayCount > 0
          ? t('due.overdue', {count: overdueDayCount})
          : t('fields.dueDate'),
      color: overdueDayCount > 0 ? 'danger' : undefined,
    },
    {
      value: getEnumLabel('priority', task.priority),
      label: t('fields.priority'),
    },
    {
      value:
        task.estimateHours === null
          ? NO_VALUE
          : formatHours(task.estimateHours),
      label: t('fields.estimate'),
    },
  ];
}

export function TaskSummary({task}) {
  const {t} = useTranslation('tasks');
  const {formatDateTime} = useFormatters();
  const navigation = useNavigation();
  const metrics = useMetrics(task);

  return (
    <>
      <MetricRow metrics={metrics} />
      {task.assigneeAway ? (
        <AssigneeAwayWarning memberId={task.assigneeId} date={task.dueDate} />
      ) : null}
      {task.description ? (
        <Card>
          <Text selectable>{task.description}</Text>
        </Card>
      ) : null}
      <ListSection>
        {task.assigneeId ? (
          <ListItem
            leading={<MemberAvatar name={task.assigneeName} size="small" />}
            title={task.assigneeName}
            subtitle={t('fields.assignee')}
            onPress={() =>
              navigation.navigate('MemberProfile', {memberId: task.assigneeId})
            }
          />
        ) : (
          <ListItem
            leading={<RowIcon name="user" />}
            title={t('common:words.unassigned')}
          />
        )}
        <ListItem
          leading={<RowIcon name="folder" />}
          title={task.projectName}
          subtitle={t('projects:project')}
          onPress={() =>
            navigation.navigate(
              'ProjectDetail',
              {projectId: task.projectId},
              {pop: true},
            )
          }
        />
        {task.completedAt ? (
          <ListItem
            leading={<RowIcon name="check-circle" color="success" />}
            title={t('completedBy', {name: task.completedByName})}
            subtitle={formatDateTime(task.completedAt)}
          />
        ) : null}
      </ListSection>
    </>
  );
}

/** An icon as wide as the assignee's avatar, which aligns the titles of the rows. */
function RowIcon(iconProps) {
  return (
    <View style={styles.rowIcon}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({rowIcon: {width: 28, alignItems: 'center'}});
