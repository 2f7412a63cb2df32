import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  FilterBar,
  FilterChip,
  ListItem,
  MemberAvatar,
  OptionChip,
  PagedList,
  ScreenLayout,
  StatusLabel,
  useEnums,
  useFormatters,
  useSheet,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {MemberChooser} from '../people/MemberChooser';
import {getWeekEnd} from './weekDays';

function PersonChip({person, onChange}) {
  const {t} = useTranslation('time');
  const {member, isHr} = useSession();
  const chooserSheet = useSheet();
  return (
    <>
      <FilterChip
        label={person?.displayName ?? t('common:words.everyone')}
        active={person !== null}
        onPress={chooserSheet.open}
      />
      <MemberChooser
        {...chooserSheet.props}
        title={t('timesheets.person')}
        noneLabel={t('common:words.everyone')}
        selectedId={person?.id}
        filter={{workReadable: true}}
        isEligible={({id, managerId}) =>
          isHr || id === member.id || managerId === member.id
        }
        onSelect={onChange}
      />
    </>
  );
}

/** Submitted weeks: those of the `memberId` param, or all that the member may read. */
export function MemberTimesheets({route, navigation}) {
  const {t} = useTranslation('time');
  const {getEnumOptions} = useEnums();
  const {formatDateRange, formatDuration} = useFormatters();
  const {isHr, hasDirectReports} = useSession();
  const [status, setStatus] = useState(null);
  const [person, setPerson] = useState(null);
  const {memberId, memberName} = route.params ?? {};
  const query = usePagedQuery('listSubmittedTimesheets', {
    memberId: memberId ?? person?.id,
    status,
  });

  const listsPeople = !memberId && (isHr || hasDirectReports);
  const formatWeek = ({weekStart}) =>
    formatDateRange(weekStart, getWeekEnd(weekStart));

  function clearFilters() {
    setStatus(null);
    setPerson(null);
  }

  const filterBar = (
    <FilterBar>
      {listsPeople ? <PersonChip person={person} onChange={setPerson} /> : null}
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
        isFiltered={status !== null || person !== null}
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
