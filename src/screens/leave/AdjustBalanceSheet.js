import {useTranslation} from 'react-i18next';

import {DecimalField, FormSheet, TextField} from '../../components';
import {schemaLimits, useAdjustLeaveBalanceMutation} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';

export function AdjustBalanceSheet({balance, ...sheetProps}) {
  const {t} = useTranslation('leave');
  const [adjustLeaveBalance] = useAdjustLeaveBalanceMutation();
  const {createUuid} = useServices();
  const {memberId, leaveTypeId, leaveTypeName, year} = balance;
  return (
    <FormSheet
      {...sheetProps}
      title={t('adjust.title', {name: leaveTypeName, year})}
      submitLabel={t('common:actions.save')}
      // The form keeps the id that it opened with, so a retry after a timeout counts once.
      defaultValues={{id: createUuid(), days: null, reason: ''}}
      limits={schemaLimits.LeaveAdjustmentInput}
      onSubmit={values =>
        adjustLeaveBalance({
          body: {...values, memberId, leaveTypeId, year},
        }).unwrap()
      }
      successMessage={t('adjust.saved')}>
      <DecimalField
        name="days"
        label={t('adjust.days')}
        hint={t('adjust.daysHint')}
        signed
        asNumber
        required
      />
      <TextField
        name="reason"
        label={t('form.reason')}
        hint={t('adjust.reasonHint')}
      />
    </FormSheet>
  );
}
