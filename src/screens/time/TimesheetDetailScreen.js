import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  hasUsableData,
  PagedList,
  ScreenFallback,
  ScreenLayout,
  useSheet,
} from '../../components';
import {useGetSubmittedTimesheetQuery} from '../../services/api';
import {usePagedQuery, useSession} from '../../store';
import {getTabRoute} from '../../utils/subjectRoutes';
import {ApprovalSteps} from '../approvals/ApprovalSteps';
import {canDecide, DecisionBar} from '../approvals/DecisionBar';
import {RequesterHeader} from '../approvals/RequesterHeader';
import {EntryRow} from './EntryRow';
import {ProjectTotals} from './ProjectTotals';
import {ReopenWeekSheet} from './ReopenWeekSheet';
import {isLockedStatus} from './timesheetRules';
import {useDayTitle} from './useDayTitle';
import {WeekCard} from './WeekCard';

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
    return <ScreenFallback title={t('timesheets.detailTitle')} query={query} />;
  }

  const refetchAll = () =>
    Promise.all([query.refetch(), entriesQuery.refetch()]);
  function openWeek() {
    const {name, params, pop} = getTabRoute('Time', {date: week.weekStart});
    navigation.navigate(name, params, {pop});
  }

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
      <ReopenWeekSheet {...reopenSheet.props} week={week} />
    </ScreenLayout>
  );
}
