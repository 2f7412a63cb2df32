import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Grid, Stack, useFormatters, WidgetCard} from '../../components';
import {useSession} from '../../store';
import {addCalendarDays} from '../../utils/calendarDates';
import {DUE_SOON_DAYS} from '../tasks/taskRules';

function getTaskListParams({args}) {
  return {
    assigneeId: args.memberId,
    projectId: args.projectId,
    dueFrom: args.from,
    dueTo: args.to,
  };
}

function OpenTasksCard({dashboard, filters}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const {openTaskCount, overdueTaskCount} = dashboard;
  const captionWithoutOverdue =
    openTaskCount === 0 ? t('tasks.none') : t('tasks.noneOverdue');
  return (
    <WidgetCard
      icon="check-square"
      label={filters.member ? t('tasks.theirs') : t('tasks.mine')}
      value={formatNumber(openTaskCount)}
      caption={
        overdueTaskCount > 0
          ? t('tasks.overdue', {count: overdueTaskCount})
          : captionWithoutOverdue
      }
      captionColor={overdueTaskCount > 0 ? 'danger' : undefined}
      onPress={() =>
        navigation.navigate('TaskList', getTaskListParams(filters))
      }
    />
  );
}

function DueSoonCard({dashboard, filters}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatNumber, formatRelativeDay, today} = useFormatters();
  const {dueSoonTaskCount, nextDueDate} = dashboard;

  function openList() {
    const {from, to} = filters.args;
    const lastDate = addCalendarDays(today, DUE_SOON_DAYS);
    navigation.navigate('TaskList', {
      ...getTaskListParams(filters),
      title: t('dueSoon.title'),
      dueFrom: from && from > today ? from : today,
      dueTo: to && to < lastDate ? to : lastDate,
    });
  }

  return (
    <WidgetCard
      icon="calendar"
      label={t('dueSoon.title')}
      value={formatNumber(dueSoonTaskCount)}
      caption={
        nextDueDate
          ? t('dueSoon.next', {day: formatRelativeDay(nextDueDate)})
          : t('dueSoon.none')
      }
      onPress={openList}
    />
  );
}

function ApprovalsCard({dashboard, filters: {args}}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatNumber, formatRelativeDay, getLocalDate} = useFormatters();
  const {pendingApprovalCount, oldestApprovalAt} = dashboard;
  return (
    <WidgetCard
      icon="inbox"
      label={t('approvals.title')}
      value={formatNumber(pendingApprovalCount)}
      caption={
        oldestApprovalAt
          ? t('approvals.oldest', {
              day: formatRelativeDay(getLocalDate(oldestApprovalAt)),
            })
          : t('approvals.none')
      }
      onPress={() =>
        navigation.navigate('Requests', {
          segment: 'approvals',
          projectId: args.projectId,
          requesterId: args.memberId,
          from: args.from,
          to: args.to,
        })
      }
    />
  );
}

function LeaveCard({
  dashboard: {leaveBalance: balance},
  filters: {member},
  isWide,
}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const dayCount = balance.available ?? balance.used;
  const unit = t('leave.days', {count: dayCount});
  const caption =
    balance.entitled === null
      ? t('leave.taken')
      : t('leave.leftOf', {entitled: formatNumber(balance.entitled)});
  // The unit and the caption form one phrase, which the bar must not split.
  const detailProps =
    isWide && balance.entitled > 0
      ? {
          unit: `${unit} ${caption}`,
          progress: balance.available / balance.entitled,
        }
      : {unit, caption};
  return (
    <WidgetCard
      icon="sun"
      label={balance.leaveTypeName}
      value={formatNumber(dayCount)}
      {...detailProps}
      onPress={() =>
        member
          ? navigation.navigate('LeaveBalances', {memberId: member.id})
          : navigation.navigate('Requests', {segment: 'leave'})
      }
    />
  );
}

export function WidgetGrid({dashboard, filters}) {
  const {isManagerOrAbove} = useSession();
  // An employee decides requests too when they have direct reports or stand in for someone.
  const showsApprovals = isManagerOrAbove || dashboard.pendingApprovalCount > 0;
  const cardProps = {dashboard, filters};
  const cards = [
    <OpenTasksCard key="open" {...cardProps} />,
    dashboard.setup.hasProjects && <DueSoonCard key="due" {...cardProps} />,
    showsApprovals && <ApprovalsCard key="approvals" {...cardProps} />,
  ].filter(Boolean);
  if (dashboard.leaveBalance) {
    const isWide = cards.length % 2 === 0;
    cards.push(<LeaveCard key="leave" isWide={isWide} {...cardProps} />);
  }
  const pairedCount = cards.length - (cards.length % 2);

  // A card without a neighbour takes the full width.
  return (
    <Stack gap="md">
      {pairedCount > 0 ? <Grid>{cards.slice(0, pairedCount)}</Grid> : null}
      {cards[pairedCount]}
    </Stack>
  );
}
