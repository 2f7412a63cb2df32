import {useTranslation} from 'react-i18next';

import {DateField, FormSheet, TextField} from '../../components';
import {schemaLimits, useCreateHolidayMutation} from '../../services/api';

export function AddHolidaySheet({calendarId, ...sheetProps}) {
  const {t} = useTranslation('calendar');
  const [createHoliday] = useCreateHolidayMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('holidays.add')}
      submitLabel={t('common:actions.add')}
      defaultValues={{name: '', date: null}}
      limits={schemaLimits.HolidayInput}
      onSubmit={body => createHoliday({id: calendarId, body}).unwrap()}
      successMessage={t('holidays.added')}>
      <TextField name="name" label={t('name')} />
      <DateField
        name="date"
        label={t('holidays.date')}
        hint={t('recalculationHint')}
        required
      />
    </FormSheet>
  );
}
