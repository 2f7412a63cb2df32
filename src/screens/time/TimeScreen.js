import {useTranslation} from 'react-i18next';

import {InlineAlert, PagedList, ScreenLayout, useSheet} from '../../components';
import {useToday} from '../../store';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekStart,
} from '../../utils/calendarDates';
import {EntryMenu} from './EntryMenu';
import {EntryRow} from './EntryRow';
import {isRunning} from './entryRules';
import {ProjectTotals} from './ProjectTotals';
import {SubmitWeekButton} from './SubmitWeekButton';
import {TimerCard} from './TimerCard';
import {isInWeek, isLockedStatus} from './timesheetRules';
import {useDayTitle} from './useDayTitle';
import {useOwnWeek} from './useOwnWeek';
import {useQueuedEntries} from './useQueuedEntries';
import {WeekCard} from './WeekCard';
import {WeekStatusAlert} from './WeekStatusAlert';

// TimerCard shows the running timer. A refused one also gets a row, which has the reason and the actions.
const hasRow = entry => !isRunning(entry) || entry.queueStatus === 'refused';

function RefusedElsewhereAlert({weekStart, onShowDate}) {
  const {t} = useTranslation('time');
  const entry = useQueuedEntries().find(
    ({queueStatus, date}) =>
      queueStatus === 'refused' && !isInWeek(date, weekStart),
  );
  return entry ? (
    <InlineAlert
      message={t('week.refusedElsewhere')}
      action={{
        label: t('week.showRefused'),
        onPress: () => onShowDate(entry.date),
      }}
    />
  ) : null;
}

/** The Time tab. Its `date` param selects the week; without one it follows today. */
export function TimeScreen({route, navigation}) {
  const {t} = useTranslation('time');
  const today = useToday();
  const weekStart = getWeekStart(route.params?.date ?? today);
  const {week, entries, query} = useOwnWeek(weekStart);
  const getDayTitle = useDayTitle(week.days);
  const entrySheet = useSheet();

  const isThisWeek = isInWeek(today, weekStart);
  const showDate = date =>
    navigation.setParams({
      date: isInWeek(today, getWeekStart(date)) ? undefined : date,
    });
  const openForm = () =>
    navigation.navigate('TimeEntryForm', {
      date: isThisWeek ? today : weekStart,
    });

  const header = (
    <>
      <TimerCard />
      <RefusedElsewhereAlert weekStart={weekStart} onShowDate={showDate} />
      <WeekCard
        week={week}
        onPrevious={() => showDate(addCalendarDays(weekStart, -DAYS_PER_WEEK))}
        onNext={() => showDate(addCalendarDays(weekStart, DAYS_PER_WEEK))}
      />
      <WeekStatusAlert week={week} />
    </>
  );
  const footer = (
    <>
      <ProjectTotals week={week} />
      <SubmitWeekButton week={week} entries={entries} />
    </>
  );

  return (
    <ScreenLayout
      variant="tab"
      title={t('title')}
      scroll={false}
      query={query}
      actions={[
        !isThisWeek && {
          icon: 'calendar',
          label: t('week.current'),
          onPress: () => showDate(today),
        },
        {
          icon: 'file-text',
          label: t('timesheets.title'),
          onPress: () => navigation.navigate('MemberTimesheets'),
        },
        {icon: 'plus', label: t('logTime'), onPress: openForm},
      ]}>
      <PagedList
        query={query}
        items={entries.filter(hasRow)}
        header={header}
        footer={footer}
        getSection={getDayTitle}
        renderItem={entry => (
          <EntryRow entry={entry} onPress={entrySheet.open} />
        )}
        empty={{
          icon: 'clock',
          title: t('week.emptyTitle'),
          ...(!isLockedStatus(week.status) && {
            message: entries.some(isRunning)
              ? t('week.runningMessage')
              : t('week.emptyMessage'),
            action: {label: t('logTime'), onPress: openForm},
          }),
        }}
      />
      <EntryMenu sheet={entrySheet} />
    </ScreenLayout>
  );
}
