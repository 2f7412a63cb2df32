import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  IconButton,
  PagedList,
  ScreenFooter,
  useSheet,
} from '../../components';
import {
  useDeleteHolidayMutation,
  useListHolidaysQuery,
} from '../../services/api';
import {useToday} from '../../store';
import {getCalendarYear} from '../../utils/calendarDates';
import {AddHolidaySheet} from './AddHolidaySheet';
import {HolidayRow} from './HolidayRow';
import {PublicHolidaysSheet} from './PublicHolidaysSheet';
import {YearSelector} from './YearSelector';

/** The holidays of one calendar, year by year, with HR's actions to add and remove them. */
export function HolidayList({calendarId}) {
  const {t} = useTranslation('calendar');
  const today = useToday();
  const [year, setYear] = useState(getCalendarYear(today));
  const query = useListHolidaysQuery({id: calendarId, year});
  const [deleteHoliday] = useDeleteHolidayMutation();
  const addSheet = useSheet();
  const publicHolidaysSheet = useSheet();
  const removeSheet = useSheet();

  const holidays = query.currentData?.items;
  const hasHolidays = holidays?.length > 0;
  const selectedHoliday = removeSheet.payload;
  const publicHolidaysAction = {
    label: t('holidays.addPublic'),
    onlineOnly: true,
    onPress: publicHolidaysSheet.open,
  };

  return (
    <>
      <PagedList
        query={{...query, data: query.currentData}}
        header={
          <YearSelector
            year={year}
            subtitle={holidays && t('holidays.count', {count: holidays.length})}
            onChange={setYear}
          />
        }
        renderItem={holiday => (
          <HolidayRow
            holiday={holiday}
            control={
              <IconButton
                icon="trash-2"
                label={t('common:labels.remove', {name: holiday.name})}
                color="textTertiary"
                onlineOnly
                onPress={() => removeSheet.open(holiday)}
              />
            }
          />
        )}
        empty={{
          icon: 'calendar',
          title: t('holidays.emptyTitle', {year}),
          message: t('holidays.emptyMessage'),
          action: publicHolidaysAction,
        }}
        footer={
          hasHolidays && (
            <Button
              {...publicHolidaysAction}
              variant="secondary"
              icon="globe"
            />
          )
        }
      />
      <ScreenFooter>
        <Button
          label={t('holidays.add')}
          icon="plus"
          variant={hasHolidays ? 'primary' : 'secondary'}
          onlineOnly
          onPress={addSheet.open}
        />
      </ScreenFooter>
      <AddHolidaySheet
        {...addSheet.props}
        calendarId={calendarId}
        onSuccess={holiday => setYear(getCalendarYear(holiday.date))}
      />
      <PublicHolidaysSheet
        {...publicHolidaysSheet.props}
        calendarId={calendarId}
        year={year}
      />
      <ConfirmationSheet
        {...removeSheet.props}
        title={t('holidays.removeTitle', {name: selectedHoliday?.name})}
        message={t('holidays.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        onConfirm={() =>
          deleteHoliday({
            id: calendarId,
            holidayId: selectedHoliday.id,
          }).unwrap()
        }
        successMessage={t('holidays.removed')}
      />
    </>
  );
}
