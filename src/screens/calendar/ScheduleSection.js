import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  IconButton,
  ListItem,
  ListSection,
  useFormatters,
  useSheet,
} from '../../components';
import {useDeleteWorkScheduleMutation} from '../../services/api';
import {useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {DEFAULT_SCHEDULE, findScheduleOn} from './schedules';
import {useScheduleLabels} from './useScheduleLabels';

/** The `schedules` of `memberId`, or of the organization when it is absent: the current one, then those to come and past ones. */
export function ScheduleSection({schedules, memberId}) {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const {isHr} = useSession();
  const {today, formatDate} = useFormatters();
  const {formatWeekdays, formatWorkingHours} = useScheduleLabels();
  const [deleteSchedule] = useDeleteWorkScheduleMutation();
  const removeSheet = useSheet();

  const current = findScheduleOn(schedules, today);
  const upcoming = schedules.filter(({effectiveFrom}) => effectiveFrom > today);
  const earlier = schedules
    .filter(schedule => schedule.effectiveFrom <= today && schedule !== current)
    .reverse();
  const formatStart = schedule =>
    t('schedule.from', {date: formatDate(schedule.effectiveFrom, 'full')});

  function renderSchedule(schedule) {
    const isStored = schedule !== DEFAULT_SCHEDULE;
    const isInherited = Boolean(memberId) && !schedule.memberId;
    const title = formatWeekdays(schedule.weekdays);
    const origin = joinDetails(
      isStored && formatStart(schedule),
      isInherited && t('schedule.inherited'),
    );
    return (
      <ListItem
        key={schedule.id ?? 'default'}
        title={title}
        subtitle={[formatWorkingHours(schedule), origin]
          .filter(Boolean)
          .join('\n')}
        control={
          isHr && isStored && !isInherited ? (
            <IconButton
              icon="trash-2"
              label={t('common:labels.remove', {name: title})}
              color="textTertiary"
              onlineOnly
              onPress={() => removeSheet.open(schedule)}
            />
          ) : undefined
        }
      />
    );
  }

  return (
    <>
      <ListSection title={t('schedule.current')}>
        {renderSchedule(current)}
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
        {upcoming.map(renderSchedule)}
      </ListSection>
      <ListSection title={t('schedule.earlier')}>
        {earlier.map(renderSchedule)}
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
