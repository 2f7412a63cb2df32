import {buildId} from './builders';

export function buildProject(overrides) {
  return {
    id: buildId(),
    orgId: buildId(),
    name: 'Web shop',
    description: '',
    ownerId: buildId(),
    ownerName: 'Tomás Keller',
    status: 'active',
    startDate: '2027-01-04',
    deadline: null,
    overdue: false,
    budget: null,
    hourlyRate: null,
    progressPercent: 0,
    taskCount: 0,
    doneTaskCount: 0,
    canEdit: false,
    hasOwnerRights: false,
    createdAt: '2027-01-04T09:00:00Z',
    updatedAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildProjectSummary(overrides) {
  return {
    taskCounts: {todo: 0, inProgress: 0, review: 0, done: 0, archived: 0},
    memberCount: 1,
    loggedMinutes: 0,
    budget: null,
    ...overrides,
  };
}

export function buildTask(overrides) {
  return {
    id: buildId(),
    projectId: buildId(),
    projectName: 'Web shop',
    projectArchived: false,
    title: 'Checkout flow',
    description: '',
    assigneeId: null,
    assigneeName: null,
    assigneeAway: false,
    dueDate: null,
    overdue: false,
    priority: 'medium',
    estimateHours: null,
    status: 'todo',
    completedAt: null,
    completedByName: null,
    archivedAt: null,
    canEdit: false,
    canChangeStatus: false,
    canComment: false,
    updatedAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}
