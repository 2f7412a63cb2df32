import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  IconButton,
  ListItem,
  PagedList,
  ScreenFooter,
  useFormatters,
  useSheet,
} from '../../components';
import {
  useDeleteHolidayMutation,
  useListHolidaysQuery,
} from '../../services/api';
import {getCalendarYear} from '../../utils/calendarDates';
import {AddHolidaySheet} from './AddHolidaySheet';
import {PublicHolidaysSheet} from './PublicHolidaysSheet';
import {YearSelector} from './YearSelector';

/** The holidays of one calendar, year by year, with HR's actions to add and remove them. */
export function HolidayList({calendarId}) {
  const {t} = useTranslation('calendar');
  const {today, formatDate} = useFormatters();
  const [year, setYear] = useState(getCalendarYear(today));
  const query = useListHolidaysQuery({id: calendarId, year});
  const [deleteHoliday] = useDeleteHolidayMutation();
  const addSheet = useSheet();
  const publicSheet = useSheet();
  const removeSheet = useSheet();

  const holidays = query.currentData?.items;
  const removedHoliday = removeSheet.payload;
  const publicAction = {
    label: t('holidays.addPublic'),
    onlineOnly: true,
    onPress: publicSheet.open,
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
          <ListItem
            title={holiday.name}
            subtitle={formatDate(holiday.date, 'weekdayLong')}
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
          action: publicAction,
        }}
        footer={
          holidays?.length > 0 && (
            <Button {...publicAction} variant="secondary" icon="globe" />
          )
        }
      />
      <ScreenFooter>
        <Button
          label={t('holidays.add')}
          icon="plus"
          variant={holidays?.length > 0 ? 'primary' : 'secondary'}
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
        {...publicSheet.props}
        calendarId={calendarId}
        year={year}
      />
      <ConfirmationSheet
        {...removeSheet.props}
        title={t('holidays.removeTitle', {name: removedHoliday?.name})}
        message={t('holidays.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        onConfirm={() =>
          deleteHoliday({id: calendarId, holidayId: removedHoliday.id}).unwrap()
        }
        successMessage={t('holidays.removed')}
      />
    </>
  );
}
