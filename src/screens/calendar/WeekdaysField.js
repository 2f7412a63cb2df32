import {useTranslation} from 'react-i18next';

import {CheckboxRow, FieldFrame, ListSection, useField} from '../../components';
import {ISO_WEEKDAYS} from './schedules';
import {useScheduleLabels} from './useScheduleLabels';

/** The value is a non-empty, ascending list of ISO weekday numbers. */
export function WeekdaysField(fieldProps) {
  const {t} = useTranslation('calendar');
  const {formatWeekdayTitle} = useScheduleLabels();
  const {value, onChange, frameProps} = useField(fieldProps, weekdays =>
    weekdays.length === 0 ? t('schedule.weekdaysRequired') : undefined,
  );

  function toggleWeekday(toggledWeekday, isChecked) {
    onChange(
      ISO_WEEKDAYS.filter(weekday =>
        weekday === toggledWeekday ? isChecked : value.includes(weekday),
      ),
    );
  }

  return (
    <FieldFrame {...frameProps} isGroup>
      <ListSection>
        {ISO_WEEKDAYS.map(weekday => (
          <CheckboxRow
            key={weekday}
            label={formatWeekdayTitle(weekday)}
            value={value.includes(weekday)}
            onValueChange={isChecked => toggleWeekday(weekday, isChecked)}
          />
        ))}
      </ListSection>
    </FieldFrame>
  );
}
