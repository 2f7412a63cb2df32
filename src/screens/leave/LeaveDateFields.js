import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Columns, DateField, SwitchField} from '../../components';
import {getLatestEndDate, isValidRange} from './leaveRules';

export function LeaveDateFields({form}) {
  const {t} = useTranslation('leave');
  const [startDate, endDate] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate'],
  });

  function updateDependentFields() {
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
          onValueChange={updateDependentFields}
        />
        <DateField
          name="endDate"
          label={t('form.endDate')}
          required
          minimumDate={startDate ?? undefined}
          maximumDate={startDate ? getLatestEndDate(startDate) : undefined}
          onValueChange={updateDependentFields}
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
