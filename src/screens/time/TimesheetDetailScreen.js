import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  hasUsableData,
  ListSkeleton,
  PagedList,
  QueryFallback,
  ScreenLayout,
  TextPromptSheet,
  useFormatters,
  useSheet,
} from '../../components';
import {
  getFieldLimits,
  useGetSubmittedTimesheetQuery,
  useReopenTimesheetMutation,
} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {ApprovalSteps} from '../approvals/ApprovalSteps';
import {canDecide, DecisionBar} from '../approvals/DecisionBar';
import {RequesterHeader} from '../approvals/RequesterHeader';
import {EntryRow} from './EntryRow';
import {ProjectTotals} from './ProjectTotals';
import {useDayTitle} from './useDayTitle';
import {WeekCard} from './WeekCard';
import {getWeekEnd, isLockedStatus} from './weekDays';

function ReopenSheet({week, ...sheetProps}) {
  const {t} = useTranslation('time');
  const {formatDateRange} = useFormatters();
  const [reopenTimesheet] = useReopenTimesheetMutation();
  const range = formatDateRange(week.weekStart, getWeekEnd(week.weekStart));
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('reopen.title')}
      message={t('reopen.message', {name: week.memberName, range})}
      name="comment"
      label={t('reopen.comment')}
      required={false}
      maxLength={getFieldLimits('TimesheetReopenInput', 'comment').maxLength}
      submitLabel={t('reopen.action')}
      onSubmit={comment =>
        reopenTimesheet({id: week.id, body: {comment}}).unwrap()
      }
      successMessage={t('reopen.done')}
    />
  );
}

function TimesheetHeader({week, onEdit, onReopen}) {
  const {t} = useTranslation('time');
  const {member, isHr} = useSession();
  const isLocked = isLockedStatus(week.status);
  return (
    <>
      <Card>
        <RequesterHeader request={week} statusKind="timesheetStatus" />
      </Card>
      <WeekCard week={week} />
      <ProjectTotals week={week} />
      <ApprovalSteps approvals={week.approvals} requesterId={week.memberId} />
      {!isLocked && week.memberId === member.id ? (
        <Button label={t('timesheets.edit')} onPress={onEdit} />
      ) : null}
      {isLocked && isHr ? (
        <Button
          variant="secondary"
          icon="unlock"
          label={t('reopen.action')}
          onlineOnly
          onPress={onReopen}
        />
      ) : null}
    </>
  );
}

/** A submitted week as its approver, HR or its member reads it. */
export function TimesheetDetailScreen({route, navigation}) {
  const {t} = useTranslation('time');
  const {timesheetId} = route.params;
  const query = useGetSubmittedTimesheetQuery({id: timesheetId});
  const entriesQuery = usePagedQuery('listTimeEntries', {timesheetId});
  const reopenSheet = useSheet();
  const week = query.currentData;
  const getDayTitle = useDayTitle(week?.days);

  if (!hasUsableData({...query, data: week})) {
    return (
      <ScreenLayout title={t('timesheets.detailTitle')}>
        <QueryFallback
          query={query}
          skeleton={<ListSkeleton variant="detail" />}
        />
      </ScreenLayout>
    );
  }

  const refetchAll = () =>
    Promise.all([query.refetch(), entriesQuery.refetch()]);
  const openWeek = () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Time', params: {date: week.weekStart}},
      {pop: true},
    );
  return (
    <ScreenLayout
      title={t('timesheets.detailTitle')}
      scroll={false}
      query={query}
      footer={
        canDecide(week.approvals) ? (
          <DecisionBar approvals={week.approvals} />
        ) : null
      }>
      <PagedList
        query={{...entriesQuery, refetch: refetchAll}}
        header={
          <TimesheetHeader
            week={week}
            onEdit={openWeek}
            onReopen={reopenSheet.open}
          />
        }
        getSection={getDayTitle}
        renderItem={entry => <EntryRow entry={entry} />}
        empty={{icon: 'clock', title: t('week.emptyTitle')}}
      />
      <ReopenSheet {...reopenSheet.props} week={week} />
    </ScreenLayout>
  );
}
