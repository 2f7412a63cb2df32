import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  FilterBar,
  ListItem,
  MemberAvatar,
  OptionChip,
  PagedList,
  ScreenLayout,
  StatusLabel,
  useEnums,
  useFormatters,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {getWeekEnd} from '../../utils/calendarDates';
import {MemberChip} from '../people/MemberChip';

/** Submitted weeks: those of the `memberId` param, or all that the member may read. */
export function TimesheetListScreen({route, navigation}) {
  const {t} = useTranslation('time');
  const {getEnumOptions} = useEnums();
  const {formatDateRange, formatDuration} = useFormatters();
  const {member, isHr, hasDirectReports} = useSession();
  const [status, setStatus] = useState(null);
  const [chosenMemberId, setChosenMemberId] = useState();
  const {memberId, memberName} = route.params ?? {};
  const query = usePagedQuery('listSubmittedTimesheets', {
    memberId: memberId ?? chosenMemberId,
    status,
  });

  const listsPeople = !memberId && (isHr || hasDirectReports);
  const formatWeek = ({weekStart}) =>
    formatDateRange(weekStart, getWeekEnd(weekStart));

  function clearFilters() {
    setStatus(null);
    setChosenMemberId(undefined);
  }

  const filterBar = (
    <FilterBar>
      {listsPeople ? (
        <MemberChip
          title={t('timesheets.person')}
          filter={{workReadable: true}}
          isEligible={({id, managerId}) =>
            isHr || id === member.id || managerId === member.id
          }
          memberId={chosenMemberId}
          onChange={setChosenMemberId}
        />
      ) : null}
      <OptionChip
        title={t('timesheets.status')}
        allLabel={t('timesheets.allStatuses')}
        options={getEnumOptions('timesheetStatus')}
        value={status}
        onChange={setStatus}
      />
    </FilterBar>
  );

  return (
    <ScreenLayout title={t('timesheets.title')} scroll={false} query={query}>
      <PagedList
        query={query}
        header={filterBar}
        getSection={listsPeople ? formatWeek : () => memberName}
        renderItem={timesheet => (
          <ListItem
            title={listsPeople ? timesheet.memberName : formatWeek(timesheet)}
            subtitle={t('week.total', {
              total: formatDuration(timesheet.totalMinutes),
            })}
            leading={
              listsPeople ? <MemberAvatar name={timesheet.memberName} /> : null
            }
            badge={
              <StatusLabel kind="timesheetStatus" value={timesheet.status} />
            }
            onPress={() =>
              navigation.navigate('TimesheetDetail', {
                timesheetId: timesheet.id,
              })
            }
          />
        )}
        isFiltered={Boolean(status || chosenMemberId)}
        onClearFilters={clearFilters}
        empty={{
          icon: 'file-text',
          title: t('timesheets.emptyTitle'),
          message: t('timesheets.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
