import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

// A value that is absent here is neutral.
const TONES_BY_KIND = {
  memberStatus: {invited: 'warning', active: 'success'},
  projectStatus: {active: 'success', onHold: 'warning', completed: 'info'},
  taskStatus: {inProgress: 'info', review: 'purple', done: 'success'},
  priority: {medium: 'warning', high: 'danger'},
  timesheetStatus: {
    submitted: 'warning',
    approved: 'success',
    rejected: 'danger',
  },
  leaveStatus: {pending: 'warning', approved: 'success', rejected: 'danger'},
  expenseStatus: {
    submitted: 'warning',
    approved: 'success',
    rejected: 'danger',
    reimbursed: 'info',
  },
  decision: {pending: 'warning', approved: 'success', rejected: 'danger'},
  cycleStatus: {open: 'success', closed: 'info'},
  reviewStatus: {submitted: 'purple', shared: 'success'},
  queueStatus: {refused: 'danger'},
};

export function getEnumTone(kind, value) {
  return TONES_BY_KIND[kind]?.[value] ?? 'neutral';
}

/** `kind` is a key under `enums` in common.json. */
export function useEnums() {
  const {t} = useTranslation();
  return useMemo(() => {
    const getEnumLabel = (kind, value) => t(`common:enums.${kind}.${value}`);
    const listValues = kind =>
      Object.keys(t(`common:enums.${kind}`, {returnObjects: true}));
    const getEnumOptions = (kind, values = listValues(kind)) =>
      values.map(value => ({value, label: getEnumLabel(kind, value)}));
    return {getEnumLabel, getEnumOptions};
  }, [t]);
}
