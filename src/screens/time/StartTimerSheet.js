import {useTranslation} from 'react-i18next';

import {FormSheet, TextField} from '../../components';
import {schemaLimits} from '../../services/api';
import {EMPTY_WORK, readWork, WorkFields} from './WorkFields';

export function StartTimerSheet({onStart, ...sheetProps}) {
  const {t} = useTranslation('time');
  return (
    <FormSheet
      {...sheetProps}
      title={t('timer.sheetTitle')}
      submitLabel={t('timer.start')}
      onlineOnly={false}
      defaultValues={EMPTY_WORK}
      limits={schemaLimits.TimeEntryInput}
      onSubmit={values => onStart(readWork(values))}>
      <WorkFields />
      <TextField name="note" label={t('form.note')} optional />
    </FormSheet>
  );
}
