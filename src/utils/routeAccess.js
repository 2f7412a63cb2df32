import {hasHrRole, hasManagerRole, hasOwnerRole} from './roles';

// A route that is not listed is open to every role. The server checks each request regardless.
export const ROLE_CHECKS_BY_ROUTE_NAME = {
  AuditLog: hasHrRole,
  AutomationRuleForm: hasHrRole,
  DataExport: hasOwnerRole,
  HolidayCalendar: hasHrRole,
  InviteForm: hasHrRole,
  LeaveSettings: hasHrRole,
  LeaveTypeForm: hasHrRole,
  MemberForm: hasHrRole,
  OnboardingTemplateForm: hasHrRole,
  OrganizationSettings: hasHrRole,
  OwedExpenses: hasHrRole,
  PendingApprovals: hasHrRole,
  PeopleImport: hasHrRole,
  ProjectForm: hasManagerRole,
  Reimbursements: hasHrRole,
  ReviewCycleDetail: hasHrRole,
  ReviewCycleForm: hasHrRole,
  TaskForm: hasManagerRole,
  WorkflowForm: hasHrRole,
  Workflows: hasHrRole,
  Workload: hasManagerRole,
  WorkScheduleForm: hasHrRole,
};

export function canOpenRoute(routeName, role) {
  return ROLE_CHECKS_BY_ROUTE_NAME[routeName]?.(role) ?? true;
}
