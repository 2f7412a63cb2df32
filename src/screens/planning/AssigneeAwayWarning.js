import {useTranslation} from 'react-i18next';

import {InlineAlert, useFormatters} from '../../components';
import {useListAbsencesQuery} from '../../services/api';

/** Warns when a member has leave on a due date. Like the badge of a task row, it ignores past dates. */
export function AssigneeAwayWarning({memberId, date}) {
  const {t} = useTranslation('planning');
  const {formatDateRange, today} = useFormatters();
  const skip = !memberId || !date || date < today;
  const {currentData} = useListAbsencesQuery(
    {memberId, from: date, to: date},
    {skip},
  );
  const absence = skip ? undefined : currentData?.items[0];
  if (!absence) {
    return null;
  }
  const name = absence.displayName;
  return (
    <InlineAlert
      tone="warning"
      title={
        absence.isPending
          ? t('warning.pending', {name})
          : t('warning.approved', {name})
      }
      message={formatDateRange(absence.startDate, absence.endDate)}
    />
  );
}
