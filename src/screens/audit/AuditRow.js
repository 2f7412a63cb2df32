import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, useEnums, useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {getSubjectRoute} from '../../utils/subjectRoutes';
import {describeEntry} from './describeEntry';

const KIND_ICONS = {
  role: 'shield',
  manager: 'users',
  status: 'user',
  balance: 'sun',
  workflow: 'git-merge',
  decision: 'check-circle',
};
const ACTION_ICONS = {
  stepRejected: 'x-circle',
  stepReassigned: 'corner-up-right',
  leaveCancelled: 'slash',
  timesheetReopened: 'unlock',
  expenseReimbursed: 'credit-card',
};

/** A notification about a balance opens the reader's own, but an entry concerns someone else's. */
function getEntryRoute(entry) {
  switch (entry.subjectType) {
    case 'leaveBalance':
      return {name: 'LeaveBalances', params: {memberId: entry.subjectId}};
    case 'calendar':
    case 'leaveType':
      return {name: 'LeaveSettings'};
    default:
      return getSubjectRoute(entry);
  }
}

export function AuditRow({entry}) {
  const {t} = useTranslation('audit');
  const {getEnumLabel} = useEnums();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const {step, reason} = entry.params;
  const {name, params, pop} = getEntryRoute(entry);

  return (
    <ListItem
      icon={ACTION_ICONS[entry.action] ?? KIND_ICONS[entry.kind] ?? 'file-text'}
      title={describeEntry(entry, {t, getEnumLabel, ...formatters})}
      titleLines={0}
      subtitle={joinDetails(
        formatters.formatTime(entry.createdAt),
        step && t('step', {step}),
        reason,
      )}
      onPress={() => navigation.navigate(name, params, {pop})}
    />
  );
}
