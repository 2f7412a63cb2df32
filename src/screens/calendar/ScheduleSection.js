import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  ListItem,
  ListSection,
  useFormatters,
  useSheet,
} from '../../components';
import {useDeleteWorkScheduleMutation} from '../../services/api';
import {useSession} from '../../store';
import {ScheduleRow} from './ScheduleRow';
import {findScheduleOn} from './schedules';

/** The `schedules` of `memberId`, or of the organization when it is absent: current, upcoming and past. */
export function ScheduleSection({schedules, memberId}) {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const {isHr} = useSession();
  const {today, formatDate} = useFormatters();
  const [deleteSchedule] = useDeleteWorkScheduleMutation();
  const removeSheet = useSheet();

  const currentSchedule = findScheduleOn(schedules, today);
  const upcomingSchedules = schedules.filter(
    ({effectiveFrom}) => effectiveFrom > today,
  );
  const pastSchedules = schedules
    .filter(
      schedule =>
        schedule.effectiveFrom <= today && schedule !== currentSchedule,
    )
    .reverse();

  const renderSchedule = schedule => (
    <ScheduleRow
      key={schedule.id}
      schedule={schedule}
      isInherited={Boolean(memberId) && !schedule.memberId}
      onRemove={() => removeSheet.open(schedule)}
    />
  );

  return (
    <>
      <ListSection title={t('schedule.current')}>
        {renderSchedule(currentSchedule)}
        {isHr ? (
          <ListItem
            icon="edit-2"
            iconColor="accent"
            title={t('schedule.change')}
            onlineOnly
            onPress={() => navigation.navigate('WorkScheduleForm', {memberId})}
          />
        ) : null}
      </ListSection>
      <ListSection title={t('schedule.upcoming')}>
        {upcomingSchedules.map(renderSchedule)}
      </ListSection>
      <ListSection title={t('schedule.earlier')}>
        {pastSchedules.map(renderSchedule)}
      </ListSection>
      <ConfirmationSheet
        {...removeSheet.props}
        title={t('schedule.removeTitle')}
        message={
          removeSheet.payload &&
          t('schedule.removeMessage', {
            date: formatDate(removeSheet.payload.effectiveFrom, 'full'),
          })
        }
        confirmLabel={t('common:actions.remove')}
        onConfirm={() => deleteSchedule({id: removeSheet.payload.id}).unwrap()}
        successMessage={t('schedule.removed')}
      />
    </>
  );
}
