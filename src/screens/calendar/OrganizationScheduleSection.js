import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  ListSkeleton,
  QueryBoundary,
} from '../../components';
import {useToday} from '../../store';
import {findScheduleOn} from './schedules';
import {useScheduleLabels} from './useScheduleLabels';
import {useSchedulesQuery} from './useSchedulesQuery';

export function OrganizationScheduleSection() {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const today = useToday();
  const {formatWeekdays, formatWorkingHours} = useScheduleLabels();
  const query = useSchedulesQuery();

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton count={1} />}>
      {({schedules}) => {
        const schedule = findScheduleOn(schedules, today);
        return (
          <ListSection
            title={t('schedule.title')}
            footer={t('schedule.organizationHint')}>
            <ListItem
              title={formatWeekdays(schedule.weekdays)}
              subtitle={formatWorkingHours(schedule)}
              onPress={() => navigation.navigate('WorkSchedule')}
            />
          </ListSection>
        );
      }}
    </QueryBoundary>
  );
}
