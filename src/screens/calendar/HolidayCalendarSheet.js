import {useTranslation} from 'react-i18next';

import {FormSheet, SwitchField, TextField} from '../../components';
import {
  schemaLimits,
  useCreateHolidayCalendarMutation,
  useUpdateHolidayCalendarMutation,
} from '../../services/api';

/** Edits `calendar`, or creates one. An organization's first calendar is proposed as its default. */
export function HolidayCalendarSheet({
  calendar,
  isFirst = false,
  ...sheetProps
}) {
  const {t} = useTranslation('calendar');
  const [createCalendar] = useCreateHolidayCalendarMutation();
  const [updateCalendar] = useUpdateHolidayCalendarMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={calendar ? t('calendars.edit') : t('calendars.add')}
      submitLabel={t('common:actions.save')}
      defaultValues={{
        name: calendar?.name ?? '',
        isDefault: calendar?.isDefault ?? isFirst,
      }}
      limits={schemaLimits.HolidayCalendarInput}
      onSubmit={body =>
        (calendar
          ? updateCalendar({id: calendar.id, body})
          : createCalendar({body})
        ).unwrap()
      }
      successMessage={t('calendars.saved')}>
      <TextField name="name" label={t('name')} hint={t('calendars.nameHint')} />
      <SwitchField
        name="isDefault"
        label={t('calendars.isDefault')}
        hint={t('calendars.isDefaultHint')}
      />
    </FormSheet>
  );
}
