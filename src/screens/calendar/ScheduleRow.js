import {useTranslation} from 'react-i18next';

import {IconButton, ListItem, useFormatters} from '../../components';
import {useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {DEFAULT_SCHEDULE} from './schedules';
import {useScheduleLabels} from './useScheduleLabels';

/** `isInherited` marks a schedule of the organization in a member's list, where it cannot be removed. */
export function ScheduleRow({schedule, isInherited, onRemove}) {
  const {t} = useTranslation('calendar');
  const {isHr} = useSession();
  const {formatDate} = useFormatters();
  const {formatWeekdays, formatWorkingHours} = useScheduleLabels();
  const isStored = schedule !== DEFAULT_SCHEDULE;
  const title = formatWeekdays(schedule.weekdays);
  const startText =
    isStored &&
    t('schedule.from', {date: formatDate(schedule.effectiveFrom, 'full')});
  const lines = [
    formatWorkingHours(schedule),
    joinDetails(startText, isInherited && t('schedule.inherited')),
  ];

  return (
    <ListItem
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      control={
        isHr && isStored && !isInherited ? (
          <IconButton
            icon="trash-2"
            label={t('common:labels.remove', {
              name: joinDetails(title, startText),
            })}
            color="textTertiary"
            onlineOnly
            onPress={onRemove}
          />
        ) : null
      }
    />
  );
}
