import {buildId} from './builders';

// Requests for the offline queue, as the forms submit them.

function buildCreation(kind, operation, body) {
  const recordId = body.id ?? buildId();
  return {kind, recordId, operation, args: {body: {...body, id: recordId}}};
}

export function buildClaimRequest(overrides) {
  return buildCreation('expense', 'createExpense', {
    projectId: buildId(),
    amount: '14.50',
    currency: 'EUR',
    date: '2027-03-08',
    category: 'meals',
    ...overrides,
  });
}

export function buildLeaveRequest() {
  return buildCreation('leaveRequest', 'createLeaveRequest', {
    leaveTypeId: buildId(),
    startDate: '2027-03-15',
    endDate: '2027-03-17',
  });
}

export function buildTimerStartRequest() {
  return buildCreation('timeEntry', 'createTimeEntry', {
    projectId: buildId(),
    start: '2027-03-08T09:00:00.000Z',
  });
}

export function buildTimerStopRequest({recordId}) {
  return {
    kind: 'timeEntry',
    recordId,
    operation: 'stopTimer',
    args: {id: recordId, body: {end: '2027-03-08T10:00:00.000Z'}},
  };
}

export function buildEntryDeletionRequest({recordId}) {
  return {
    kind: 'timeEntry',
    recordId,
    operation: 'deleteTimeEntry',
    args: {id: recordId},
  };
}

export async function buildReceiptRequest(services, {recordId}) {
  const {file} = await services.imagePicker.pickImage('library');
  return {
    kind: 'expense',
    recordId,
    operation: 'uploadReceipt',
    args: {id: recordId},
    file,
  };
}
