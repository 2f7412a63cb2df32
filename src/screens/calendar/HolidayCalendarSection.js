import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  ListSkeleton,
  QueryBoundary,
  useSheet,
} from '../../components';
import {useListHolidayCalendarsQuery} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {HolidayCalendarSheet} from './HolidayCalendarSheet';

export function HolidayCalendarSection() {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const query = useListHolidayCalendarsQuery();
  const createSheet = useSheet();
  const openCalendar = ({id}) =>
    navigation.navigate('HolidayCalendar', {calendarId: id});

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton count={2} />}>
      {({items}) => (
        <>
          <ListSection
            title={t('calendars.title')}
            footer={t('calendars.hint')}>
            {items.map(calendar => (
              <ListItem
                key={calendar.id}
                title={calendar.name}
                subtitle={joinDetails(
                  calendar.isDefault && t('calendars.isDefault'),
                  t('common:counts.people', {count: calendar.memberCount}),
                )}
                onPress={() => openCalendar(calendar)}
              />
            ))}
            <ListItem
              icon="plus"
              iconColor="accent"
              title={t('calendars.add')}
              chevron={false}
              onlineOnly
              onPress={createSheet.open}
            />
          </ListSection>
          <HolidayCalendarSheet
            {...createSheet.props}
            isFirst={items.length === 0}
            onSuccess={openCalendar}
          />
        </>
      )}
    </QueryBoundary>
  );
}
