/** Returns the route that closes every stacked screen and shows the tab `screen`. */
export function getTabRoute(screen, params) {
  return {name: 'Tabs', params: {screen, params}, pop: true};
}

const RECORD_SCREENS = {
  expense: {name: 'ExpenseDetail', idParam: 'expenseId'},
  leave: {name: 'LeaveRequestDetail', idParam: 'requestId'},
  member: {name: 'MemberProfile', idParam: 'memberId'},
  onboarding: {name: 'OnboardingChecklist', idParam: 'memberId'},
  project: {name: 'ProjectDetail', idParam: 'projectId'},
  review: {name: 'ReviewDetail', idParam: 'reviewId'},
  reviewCycle: {name: 'ReviewCycleDetail', idParam: 'cycleId'},
  task: {name: 'TaskDetail', idParam: 'taskId'},
  timesheet: {name: 'TimesheetDetail', idParam: 'timesheetId'},
};

/**
 * Returns `{name, params, pop}` of the screen that shows the subject of a notification:
 * `navigation.navigate(name, params, {pop})`. An unknown type, as from a newer server, opens Home.
 */
export function getSubjectRoute({subjectType, subjectId}) {
  const recordScreen = RECORD_SCREENS[subjectType];
  if (recordScreen) {
    return {
      name: recordScreen.name,
      params: {[recordScreen.idParam]: subjectId},
    };
  }
  switch (subjectType) {
    case 'approval':
      return getTabRoute('Requests', {segment: 'approvals'});
    case 'calendar':
    case 'leaveBalance':
    case 'leaveType':
      return getTabRoute('Requests', {segment: 'leave'});
    case 'timeEntry':
      return getTabRoute('Time');
    case 'automationRule':
    case 'workflow':
      return {name: 'Workflows'};
    default:
      return getTabRoute('Home');
  }
}
