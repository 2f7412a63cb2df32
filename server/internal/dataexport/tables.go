package dataexport

// tableExport selects the organization's rows of one table. Its condition may use @org and @actor.
type tableExport struct {
	name      string
	columns   string
	condition string
}

const (
	ofOrganization = "org_id = @org"
	ofProjects     = "project_id IN (SELECT id FROM projects WHERE org_id = @org)"
	ofCalendars    = "calendar_id IN (SELECT id FROM holiday_calendars WHERE org_id = @org)"
	// A draft belongs to its author, and nobody reads an unshared manager review of themselves.
	readableReviews = `org_id = @org AND (status <> 'draft' OR reviewer_id = @actor)
		AND (kind = 'self' OR member_id <> @actor OR status = 'shared')`
)

// tableExports names each column, so that a new column, which may hold a secret, is exported only by choice.
var tableExports = []tableExport{
	{"organizations", "id, name, time_zone, currency, created_at", "id = @org"},
	{"members", "id, display_name, email, role, status, manager_id, delegate_id, team, hire_date, end_date, created_at", ofOrganization},
	{"projects", "id, name, description, owner_id, status, start_date, deadline, budget, hourly_rate, created_at", ofOrganization},
	{"project_members", "project_id, member_id", ofProjects},
	{"tasks", `id, project_id, title, description, creator_id, assignee_id, due_date, priority, estimate_hours, status,
		completed_at, completed_by_id, archived_at, created_at`, ofOrganization},
	{"comments", "id, task_id, author_id, body, created_at", "task_id IN (SELECT id FROM tasks WHERE org_id = @org)"},
	{"time_entries", "id, member_id, project_id, task_id, work_date, start_at, end_at, minutes, note, needs_review", ofOrganization},
	{"timesheets", "id, member_id, week_start, status, total_minutes, submitted_at", ofOrganization},
	{"holiday_calendars", "id, name, is_default", ofOrganization},
	{"holidays", "id, calendar_id, date, name", ofCalendars},
	{"calendar_assignments", "member_id, calendar_id", ofCalendars},
	{"work_schedules", "id, member_id, effective_from, weekdays, hours_per_day", ofOrganization},
	{"leave_types", "id, name, annual_days, requires_approval, prorates_hire_year, carry_over_cap, archived_at", ofOrganization},
	{"leave_requests", "id, member_id, leave_type_id, start_date, end_date, half_day, days, reason, status, created_at", ofOrganization},
	{"leave_days", "request_id, date, days", "request_id IN (SELECT id FROM leave_requests WHERE org_id = @org)"},
	{"expenses", `id, member_id, project_id, amount, currency, converted_amount, converted_currency, date, category, description,
		status, reimbursed_at, created_at, receipt_path IS NOT NULL AS has_receipt`, ofOrganization},
	{"workflows", "subject_type, steps", ofOrganization},
	{"approvals", `id, subject_type, subject_id, requester_id, round, step, approver_id, approver_role, decision, comment,
		decided_at, created_at, delegator_id`, ofOrganization},
	{"automation_rules", "id, trigger, action, target, enabled", ofOrganization},
	{"onboarding_templates", "id, name, steps", ofOrganization},
	{"onboarding_items", "id, member_id, template_id, title, owner_role, due_date, done_at, done_by_id", ofOrganization},
	{"review_cycles", "id, name, criteria, period_start, period_end, status, shared_at", ofOrganization},
	{"reviews", "id, cycle_id, member_id, reviewer_id, kind, scores, comments, status, submitted_at", readableReviews},
	{"audit_entries", "id, actor_id, member_id, kind, action, subject_type, subject_id, params, created_at", ofOrganization},
}
