import {listBalanceTotals} from '../import/listBalanceTotals';

// Each returns the values of the action's sentence. `context` selects a variant of that sentence.
const VALUE_BUILDERS = {
  roleChanged: ({from, to}, {getEnumLabel}) => ({
    from: getEnumLabel('role', from),
    to: getEnumLabel('role', to),
  }),
  managerChanged({fromMemberName: from, toMemberName: to}) {
    if (from && to) {
      return {from, to};
    }
    return {context: to ? 'added' : 'removed', from, to};
  },
  memberDeactivated: () => ({}),
  memberReactivated: () => ({}),
  memberAnonymized: () => ({}),
  balanceAdjusted: ({leaveTypeName, year, days}, {formatDays}) => ({
    context: days < 0 ? 'removed' : 'added',
    leaveTypeName,
    year,
    days: formatDays(Math.abs(days)),
  }),
  balanceImported: (balance, formatters) => ({
    leaveTypeName: balance.leaveTypeName,
    year: balance.year,
    totals: formatters.formatList(listBalanceTotals(balance, formatters)),
  }),
  allowanceChanged({leaveTypeName, from, to}, {t, formatDays}) {
    const formatAllowance = days =>
      days === null ? t('audit:noLimit') : formatDays(days);
    return {
      leaveTypeName,
      from: formatAllowance(from),
      to: formatAllowance(to),
    };
  },
  carryOverChanged: ({leaveTypeName, from, to}, {formatDays}) => ({
    leaveTypeName,
    from: formatDays(from ?? 0),
    to: formatDays(to ?? 0),
  }),
  prorationChanged: ({leaveTypeName, isEnabled}) => ({
    context: isEnabled ? 'on' : 'off',
    leaveTypeName,
  }),
  hireDateChanged: ({from, to}, {formatDate}) => ({
    from: formatDate(from, 'full'),
    to: formatDate(to, 'full'),
  }),
  leaveRecalculated: ({count}) => ({count}),
  workflowChanged({requestType, from, to}, {getEnumLabel}) {
    const formatSteps = steps =>
      steps.map(step => getEnumLabel('approverRole', step)).join(', ');
    return {
      requestType: getEnumLabel('subjectType', requestType),
      from: formatSteps(from),
      to: formatSteps(to),
    };
  },
  stepApproved: ({requestType, isSelfApproved}) => ({
    context: isSelfApproved ? `${requestType}Own` : requestType,
  }),
  stepRejected: ({requestType}) => ({context: requestType}),
  stepReassigned: ({requestType, toMemberName}, {t}) => ({
    context: requestType,
    to: toMemberName ?? t('audit:removedPerson'),
  }),
  leaveCancelled: ({startDate, endDate}, {formatDateRange}) => ({
    dates: formatDateRange(startDate, endDate, 'long'),
  }),
  timesheetReopened: ({weekStart}, {formatDate}) => ({
    date: formatDate(weekStart, 'long'),
  }),
  expenseReimbursed: ({amount, currency}, {formatMoney}) => ({
    amount: formatMoney(amount, currency),
  }),
};

/** Returns the sentence for an audit entry. `formatters` also holds `t` and `getEnumLabel`. */
export function describeEntry(entry, formatters) {
  const {t} = formatters;
  const names = {
    actor: entry.actorName ?? t('audit:system'),
    member: entry.memberName ?? t('audit:removedPerson'),
  };
  const buildValues = VALUE_BUILDERS[entry.action];
  // A newer server can record an action that this version does not know.
  if (!buildValues) {
    return t('audit:unknownAction', names);
  }
  return t(`audit:actions.${entry.action}`, {
    ...names,
    ...buildValues(entry.params, formatters),
  });
}
