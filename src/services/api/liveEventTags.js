const TAGS_BY_SUBJECT_TYPE = {
  absence: ['Absences'],
  approval: ['Approvals'],
  automationRule: ['Automations'],
  calendar: ['Calendars', 'Leave'],
  expense: ['Expenses', 'Approvals'],
  leave: ['Leave', 'Approvals'],
  leaveBalance: ['Leave'],
  leaveType: ['LeaveTypes'],
  member: ['Members', 'Approvals'],
  notification: ['Notifications'],
  onboarding: ['Onboarding'],
  organization: ['Me'],
  project: ['Projects'],
  review: ['Reviews'],
  reviewCycle: ['Reviews'],
  task: ['Tasks', 'Comments'],
  timeEntry: ['TimeEntries'],
  timesheet: ['Timesheets', 'Approvals'],
  workflow: ['Workflows'],
};

/** Returns the cache tags that a live event invalidates; none for a subject type of a newer server. */
export function getLiveEventTags({subjectType}) {
  return TAGS_BY_SUBJECT_TYPE[subjectType] ?? [];
}
