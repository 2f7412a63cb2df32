import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  ConfirmationSheet,
  ScreenFallback,
  ScreenLayout,
  useSheet,
} from '../../components';
import {
  useDeleteHolidayCalendarMutation,
  useListHolidayCalendarsQuery,
} from '../../services/api';
import {selectListItem} from '../../utils/selectListItem';
import {HolidayCalendarSheet} from './HolidayCalendarSheet';
import {HolidayList} from './HolidayList';

export function HolidayCalendarScreen({navigation, route}) {
  const {calendarId} = route.params;
  const {t} = useTranslation('calendar');
  const query = selectListItem(useListHolidayCalendarsQuery(), calendarId);
  const [deleteCalendar] = useDeleteHolidayCalendarMutation();
  const menu = useSheet();
  const editSheet = useSheet();
  const deleteSheet = useSheet();
  const calendar = query.data;

  // The sheets stay outside the layout, because a deletion unmounts it while they close.
  return (
    <>
      {calendar ? (
        <ScreenLayout
          title={calendar.name}
          scroll={false}
          actions={[
            {
              icon: 'more-horizontal',
              label: t('common:actions.more'),
              onPress: menu.open,
            },
          ]}>
          <HolidayList calendarId={calendarId} />
        </ScreenLayout>
      ) : (
        <ScreenFallback
          title={t('calendars.single')}
          query={query}
          variant="rows"
        />
      )}
      <ActionMenuSheet
        {...menu.props}
        title={calendar?.name}
        actions={[
          {
            icon: 'edit-2',
            label: t('calendars.edit'),
            onlineOnly: true,
            onPress: editSheet.open,
          },
          {
            icon: 'trash-2',
            label: t('calendars.delete'),
            destructive: true,
            onlineOnly: true,
            onPress: () => deleteSheet.open(calendar),
          },
        ]}
      />
      <HolidayCalendarSheet {...editSheet.props} calendar={calendar} />
      <ConfirmationSheet
        {...deleteSheet.props}
        title={t('calendars.deleteTitle', {name: deleteSheet.payload?.name})}
        message={t('calendars.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deleteCalendar({id: calendarId}).unwrap()}
        successMessage={t('calendars.deleted')}
        onSuccess={() => navigation.goBack()}
      />
    </>
  );
}
