import {useTranslation} from 'react-i18next';

import {TextPromptSheet, useFormatters} from '../../components';
import {getFieldLimits, useReopenTimesheetMutation} from '../../services/api';
import {getWeekEnd} from '../../utils/calendarDates';

export function ReopenWeekSheet({week, ...sheetProps}) {
  const {t} = useTranslation('time');
  const {formatDateRange} = useFormatters();
  const [reopenTimesheet] = useReopenTimesheetMutation();
  const range = formatDateRange(week.weekStart, getWeekEnd(week.weekStart));
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('reopen.title')}
      message={t('reopen.message', {name: week.memberName, range})}
      name="comment"
      label={t('reopen.comment')}
      required={false}
      maxLength={getFieldLimits('TimesheetReopenInput', 'comment').maxLength}
      submitLabel={t('reopen.action')}
      onSubmit={comment =>
        reopenTimesheet({id: week.id, body: {comment}}).unwrap()
      }
      successMessage={t('reopen.done')}
    />
  );
}
