import {useTranslation} from 'react-i18next';

import {FormSheet, TextField} from '../../components';
import {schemaLimits} from '../../services/api';
import {EMPTY_WORK} from './work';
import {WorkFields} from './WorkFields';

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
      onSubmit={onStart}>
      <WorkFields />
      <TextField name="note" label={t('form.note')} optional />
    </FormSheet>
  );
}
