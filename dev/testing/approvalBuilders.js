import {buildId} from './builders';

/** Builds a pending step of a request's `approvals`. */
export function buildApprovalStep(overrides) {
  return {
    approvalId: buildId(),
    round: 1,
    step: 1,
    role: 'directManager',
    status: 'pending',
    approverId: buildId(),
    approverName: 'Tomás Keller',
    delegatorName: null,
    approverRole: null,
    comment: null,
    isSelfApproved: false,
    canDecide: false,
    canReassign: false,
    startedAt: '2026-03-09T09:00:00Z',
    decidedAt: null,
    ...overrides,
  };
}

/** Builds an item of the inbox: a leave request, unless `subjectType` and `summary` say otherwise. */
export function buildApproval({summary, ...overrides} = {}) {
  return {
    id: buildId(),
    subjectType: 'leave',
    subjectId: buildId(),
    requester: {id: buildId(), displayName: 'Jonas Lind'},
    summary: {
      startDate: '2026-03-23',
      endDate: '2026-03-27',
      title: 'Annual leave',
      days: 5,
      minutes: null,
      amount: null,
      currency: null,
      ...summary,
    },
    step: 1,
    approverId: buildId(),
    approverName: 'Tomás Keller',
    delegatorName: null,
    approverRole: null,
    decision: 'pending',
    comment: null,
    decidedAt: null,
    createdAt: '2026-03-09T09:00:00Z',
    ...overrides,
  };
}
