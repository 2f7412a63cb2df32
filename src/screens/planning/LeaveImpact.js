import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  InlineAlert,
  ListItem,
  ListSection,
  ListSkeleton,
  TextButton,
  useFormatters,
  useSheet,
} from '../../components';
import {useGetLeaveImpactQuery} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {AbsenceRow, getAbsenceKey} from './AbsenceRow';
import {ReassignTaskSheet} from './ReassignTaskSheet';

function DueTaskRow({task, onReassign}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const {formatDate, formatHours} = useFormatters();
  return (
    <ListItem
      icon="alert-triangle"
      iconColor="warning"
      title={task.title}
      subtitle={joinDetails(
        task.projectName,
        t('impact.due', {date: formatDate(task.dueDate)}),
        task.remainingHours !== null &&
          t('impact.remaining', {hours: formatHours(task.remainingHours)}),
      )}
      onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}
      control={
        task.canReassign ? (
          <TextButton
            label={t('reassign.action')}
            accessibilityLabel={t('reassign.label', {title: task.title})}
            onPress={onReassign}
            onlineOnly
          />
        ) : null
      }
    />
  );
}

function ImpactSections({impact}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const reassignSheet = useSheet();
  const {memberId, startDate, endDate, dueTasks, absentMembers} = impact;
  const buildViewAllAction = (routeName, params) => ({
    label: t('common:actions.viewAll'),
    onPress: () => navigation.navigate(routeName, params),
  });

  return (
    <>
      {dueTasks.length === 0 && absentMembers.length === 0 ? (
        <InlineAlert tone="success" message={t('impact.noConflicts')} />
      ) : null}
      <ListSection
        title={t('impact.dueTasks')}
        action={
          impact.dueTaskCount > dueTasks.length &&
          buildViewAllAction('TaskList', {
            assigneeId: memberId,
            dueFrom: startDate,
            dueTo: endDate,
          })
        }>
        {dueTasks.map(task => (
          <DueTaskRow
            key={task.id}
            task={task}
            onReassign={() => reassignSheet.open(task)}
          />
        ))}
      </ListSection>
      <ListSection
        title={t('impact.alsoAway')}
        action={
          impact.absenceCount > absentMembers.length &&
          buildViewAllAction('WhosAway', {date: startDate})
        }>
        {absentMembers.map(absence => (
          <AbsenceRow key={getAbsenceKey(absence)} absence={absence} />
        ))}
      </ListSection>
      <ReassignTaskSheet
        {...reassignSheet.props}
        task={reassignSheet.payload}
        absentMemberId={memberId}
      />
    </>
  );
}

/** The tasks due and the teammates away during a leave request. */
export function LeaveImpact({requestId}) {
  const {t} = useTranslation('planning');
  const {currentData, error, refetch} = useGetLeaveImpactQuery({id: requestId});
  if (currentData) {
    return <ImpactSections impact={currentData} />;
  }
  // An approver must not take a missing list for an empty one.
  return error ? (
    <InlineAlert
      tone="warning"
      message={t('impact.failed')}
      action={{label: t('common:actions.retry'), onPress: refetch}}
    />
  ) : (
    <ListSkeleton count={1} />
  );
}
