import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  OptionSheet,
  useAction,
  useSheet,
} from '../../components';
import {
  useAssignHolidayCalendarMutation,
  useListHolidayCalendarsQuery,
} from '../../services/api';
import {useSession, useToday} from '../../store';
import {HolidayRow} from './HolidayRow';

const UPCOMING_HOLIDAY_COUNT = 8;

/** The holiday calendar of one member, which HR can change, and its next holidays. */
export function MemberHolidaysSection({workCalendar}) {
  const {t} = useTranslation('calendar');
  const {isHr} = useSession();
  const today = useToday();
  const calendars =
    useListHolidayCalendarsQuery(undefined, {skip: !isHr}).data?.items ?? [];
  const [assignHolidayCalendar] = useAssignHolidayCalendarMutation();
  const sheet = useSheet();
  const {memberId, calendarId, calendarName, isAssigned, holidays} =
    workCalendar;

  const [assignCalendar] = useAction(
    chosenId =>
      assignHolidayCalendar({
        id: memberId,
        body: {calendarId: chosenId},
      }).unwrap(),
    {successMessage: t('calendars.assigned')},
  );
  const options = [
    {
      value: null,
      label: t('calendars.followDefault'),
      description:
        calendars.find(({isDefault}) => isDefault)?.name ?? t('calendars.none'),
    },
    ...calendars.map(({id, name}) => ({value: id, label: name})),
  ];
  const canChange = calendars.length > 0;
  const upcomingHolidays = holidays
    .filter(({date}) => date >= today)
    .slice(0, UPCOMING_HOLIDAY_COUNT);

  return (
    <>
      <ListSection
        title={t('calendars.single')}
        footer={canChange ? t('recalculationHint') : undefined}>
        <ListItem
          title={calendarName ?? t('calendars.none')}
          titleLines={0}
          subtitle={
            calendarName && !isAssigned ? t('calendars.isDefault') : undefined
          }
          onlineOnly={canChange}
          onPress={canChange ? sheet.open : undefined}
        />
      </ListSection>
      <ListSection title={t('holidays.upcoming')}>
        {upcomingHolidays.map(holiday => (
          <HolidayRow key={holiday.id} holiday={holiday} />
        ))}
      </ListSection>
      <OptionSheet
        {...sheet.props}
        title={t('calendars.single')}
        options={options}
        value={isAssigned ? calendarId : null}
        onSelect={assignCalendar}
      />
    </>
  );
}
