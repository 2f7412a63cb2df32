import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {FormLayout, TextField, useSubmitForm} from '../../components';
import {schemaLimits} from '../../services/api';
import {useOrganizationTime} from '../../store';
import {EntryTimeFields} from './EntryTimeFields';
import {buildInterval} from './entryTimes';
import {pickWork} from './work';
import {WorkFields} from './WorkFields';

const ERROR_FIELDS = {
  start: 'date',
  end: 'endTime',
  timesheet_locked: 'date',
  day_total_too_long: 'endTime',
};

/** `onSave` gets the entry's work and interval. `children` go above the fields. */
export function EntryForm({
  defaultValues,
  storedEntry,
  onSave,
  children,
  ...layoutProps
}) {
  const {t} = useTranslation('time');
  const navigation = useNavigation();
  const clock = useOrganizationTime();
  const form = useSubmitForm({
    defaultValues,
    limits: schemaLimits.TimeEntryInput,
    errorFields: ERROR_FIELDS,
    onSubmit: values =>
      onSave({
        ...pickWork(values),
        ...buildInterval(values, storedEntry, clock),
      }),
    successMessage: ({outcome}) =>
      outcome === 'queued' ? t('form.queued') : t('form.saved'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormLayout
      form={form}
      submitLabel={t('common:actions.save')}
      onlineOnly={false}
      {...layoutProps}>
      {children}
      <WorkFields />
      <EntryTimeFields storedEntry={storedEntry} />
      <TextField name="note" label={t('form.note')} optional multiline />
    </FormLayout>
  );
}
