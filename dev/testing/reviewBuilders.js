import {buildId} from './builders';

export function buildReviewCycle(changes) {
  return {
    id: buildId(),
    orgId: buildId(),
    name: 'Spring review',
    criteria: ['Quality', 'Teamwork'],
    periodStart: '2026-09-01',
    periodEnd: '2027-02-28',
    status: 'open',
    sharedAt: null,
    participantCount: 4,
    selfSubmittedCount: 3,
    managerReviewCount: 3,
    managerSubmittedCount: 1,
    updatedAt: '2027-03-01T09:00:00Z',
    ...changes,
  };
}

/** Builds an empty manager review that the user may edit. */
export function buildReview(changes) {
  return {
    id: buildId(),
    cycleId: buildId(),
    cycleName: 'Spring review',
    cycleStatus: 'open',
    isCycleShared: false,
    periodStart: '2026-09-01',
    periodEnd: '2027-02-28',
    criteria: ['Quality', 'Teamwork'],
    memberId: buildId(),
    memberName: 'Aiko Sato',
    reviewerId: buildId(),
    reviewerName: 'Tomás Keller',
    kind: 'manager',
    scores: {},
    comments: '',
    status: 'draft',
    canEdit: true,
    updatedAt: '2027-03-01T09:00:00Z',
    ...changes,
  };
}

/** Builds the submitted self-review that belongs to `managerReview`. */
export function buildSelfReview(managerReview) {
  return {
    ...managerReview,
    id: buildId(),
    kind: 'self',
    reviewerId: managerReview.memberId,
    reviewerName: managerReview.memberName,
    scores: {Quality: 3, Teamwork: 4},
    comments: 'I learned a lot.',
    status: 'submitted',
    canEdit: false,
  };
}
