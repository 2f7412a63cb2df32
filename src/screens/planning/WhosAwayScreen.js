import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  FilterBar,
  InlineAlert,
  PagedList,
  ScreenLayout,
  useFormatters,
} from '../../components';
import {useListAbsenceDaysQuery} from '../../services/api';
import {usePagedQuery} from '../../store';
import {AbsenceRow, getAbsenceKey} from './AbsenceRow';
import {MonthCalendar} from './MonthCalendar';
import {getMonthRange} from './monthGrid';
import {TeamChip} from './TeamChip';

/** Returns the absences of `month`, or only those that cover `selectedDate`. */
function useAbsences({month, selectedDate, team}) {
  const monthQuery = usePagedQuery('listAbsences', {...month, team});
  // A month that is loaded in full answers for its dates at once, and offline too.
  const needsDateQuery = selectedDate !== null && monthQuery.hasMore;
  const dateQuery = usePagedQuery(
    'listAbsences',
    {from: selectedDate, to: selectedDate, team},
    {skip: !needsDateQuery},
  );
  const query = needsDateQuery ? dateQuery : monthQuery;
  const coversSelection = ({startDate, endDate}) =>
    selectedDate === null ||
    (startDate <= selectedDate && selectedDate <= endDate);
  return {query, absences: query.items.filter(coversSelection)};
}

export function WhosAwayScreen({route}) {
  const {t} = useTranslation('planning');
  const {formatDate, formatDateTitle, today} = useFormatters();
  const [month, setMonth] = useState(() =>
    getMonthRange(route.params?.date ?? today),
  );
  const [selectedDate, setSelectedDate] = useState(null);
  const [team, setTeam] = useState(null);
  const daysQuery = useListAbsenceDaysQuery({...month, team});
  const days = daysQuery.currentData?.items ?? [];
  const {query, absences} = useAbsences({month, selectedDate, team});
  const holidayName = days.find(day => day.date === selectedDate)?.holidayName;

  function changeMonth(nextMonth) {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  const refetchAll = () => Promise.all([query.refetch(), daysQuery.refetch()]);
  const section = selectedDate
    ? {
        title: formatDateTitle(selectedDate, 'weekdayLong'),
        action: {
          label: t('calendar.wholeMonth'),
          onPress: () => setSelectedDate(null),
        },
      }
    : t('calendar.monthSection', {month: formatDate(month.from, 'month')});

  return (
    <ScreenLayout title={t('calendar.title')} scroll={false} query={query}>
      <PagedList
        query={{...query, refetch: refetchAll}}
        items={absences}
        header={
          <>
            <FilterBar>
              <TeamChip value={team} onChange={setTeam} />
            </FilterBar>
            <MonthCalendar
              month={month}
              days={days}
              selectedDate={selectedDate}
              onSelectDate={setSelectedDate}
              onChangeMonth={changeMonth}
            />
            {holidayName ? (
              <InlineAlert tone="info" icon="flag" title={holidayName} />
            ) : null}
          </>
        }
        getKey={getAbsenceKey}
        getSection={() => section}
        renderItem={absence => <AbsenceRow absence={absence} />}
        isFiltered={team !== null}
        onClearFilters={() => setTeam(null)}
        empty={{
          icon: 'sun',
          title: t('calendar.emptyTitle'),
          message: selectedDate
            ? t('calendar.emptyDay', {date: formatDate(selectedDate, 'long')})
            : t('calendar.emptyMonth'),
        }}
      />
    </ScreenLayout>
  );
}
