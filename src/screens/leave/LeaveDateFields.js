import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Columns, DateField, SwitchField} from '../../components';
import {addCalendarDays} from '../../utils/calendarDates';
import {MAX_RANGE_DAYS} from './workingDays';

const getLatestEndDate = startDate =>
  addCalendarDays(startDate, MAX_RANGE_DAYS - 1);

/** Tells whether both dates are chosen and form a range that one request may cover. */
export function isValidRange({startDate, endDate}) {
  return (
    Boolean(startDate && endDate) &&
    endDate >= startDate &&
    endDate <= getLatestEndDate(startDate)
  );
}

export function LeaveDateFields({form}) {
  const {t} = useTranslation('leave');
  const [startDate, endDate] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate'],
  });

  function adaptOtherFields() {
    const values = form.getValues();
    if (values.startDate && !isValidRange(values)) {
      form.setValue('endDate', values.startDate, {shouldValidate: true});
    } else if (values.startDate !== values.endDate) {
      form.setValue('halfDay', false);
    }
  }

  return (
    <>
      <Columns>
        <DateField
          name="startDate"
          label={t('form.startDate')}
          required
          onValueChange={adaptOtherFields}
        />
        <DateField
          name="endDate"
          label={t('form.endDate')}
          required
          minimumDate={startDate ?? undefined}
          maximumDate={startDate ? getLatestEndDate(startDate) : undefined}
          onValueChange={adaptOtherFields}
        />
      </Columns>
      <SwitchField
        name="halfDay"
        label={t('form.halfDay')}
        hint={t('form.halfDayHint')}
        disabled={startDate !== endDate}
      />
    </>
  );
}
