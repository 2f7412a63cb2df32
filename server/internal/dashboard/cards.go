package dashboard

import (
	"slices"

	"github.com/google/uuid"

	"crewline/internal/apperror"
	"crewline/internal/approval"
	"crewline/internal/civil"
	"crewline/internal/leave"
	"crewline/internal/project"
	"crewline/internal/projectaccess"
	"crewline/internal/timesheet"
)

const (
	dueSoonDays     = 7
	maxProjectCount = 8
)

// TaskSummary counts a member's open tasks. NextDueDate is the earliest of those due soon.
type TaskSummary struct {
	OpenCount    int
	OverdueCount int
	DueSoonCount int
	NextDueDate  *civil.Date
}

// Project is one progress bar.
type Project struct {
	ID   uuid.UUID
	Name string
	project.Progress
}

// Setup tells which first steps the organization has taken.
type Setup struct {
	HasColleagues bool
	HasLeaveTypes bool
	HasProjects   bool
}

func (l cardLoader) summarizeTasks() (TaskSummary, error) {
	query := l.db.Table("tasks").Scopes(projectaccess.ReadableTasks(l.actor), projectaccess.UnarchivedTasks).
		Where("tasks.assignee_id = ? AND tasks.status <> 'done'", l.memberID)
	if l.filter.ProjectID != nil {
		query = query.Where("tasks.project_id = ?", *l.filter.ProjectID)
	}
	if l.filter.From != nil {
		query = query.Where("tasks.due_date >= ?", *l.filter.From)
	}
	if l.filter.To != nil {
		query = query.Where("tasks.due_date <= ?", *l.filter.To)
	}
	today := l.actor.Today()
	lastDueSoonDate := today.AddDays(dueSoonDays)
	var summary TaskSummary
	err := query.Select(`count(*) AS open_count,
		count(*) FILTER (WHERE due_date < ?) AS overdue_count,
		count(*) FILTER (WHERE due_date BETWEEN ? AND ?) AS due_soon_count,
		min(due_date) FILTER (WHERE due_date BETWEEN ? AND ?) AS next_due_date`,
		today, today, lastDueSoonDate, today, lastDueSoonDate).Scan(&summary).Error
	return summary, err
}

func (l cardLoader) summarizeInbox() (approval.InboxSummary, error) {
	filter := approval.Filter{ProjectID: l.filter.ProjectID, RequesterID: l.filter.MemberID, From: l.filter.From, To: l.filter.To}
	return approval.SummarizeInbox(l.db, l.actor, filter)
}

// findLeaveBalance prefers the first leave type that has a cap, which is usually annual leave.
func (l cardLoader) findLeaveBalance() (*leave.Balance, error) {
	if l.filter.ProjectID != nil {
		return nil, nil
	}
	balances, err := leave.LoadBalances(l.db, l.actor, l.memberID, l.actor.Today().Year())
	// A project's owner may follow a colleague's tasks without the right to read their leave.
	if apperror.HasKind(err, apperror.KindNotFound) {
		return nil, nil
	}
	if err != nil || len(balances) == 0 {
		return nil, err
	}
	cappedIndex := slices.IndexFunc(balances, func(balance leave.Balance) bool { return balance.Entitled != nil })
	return &balances[max(cappedIndex, 0)], nil
}

func (l cardLoader) loadTimer() (timesheet.Timer, error) {
	if !l.showsActor() {
		return timesheet.Timer{}, nil
	}
	timer, err := timesheet.LoadTimer(l.db, l.actor)
	return timesheet.Timer{Running: l.keepMatchingEntry(timer.Running), LastEntry: l.keepMatchingEntry(timer.LastEntry)}, err
}

func (l cardLoader) keepMatchingEntry(entry *timesheet.Entry) *timesheet.Entry {
	if entry != nil && l.filter.ProjectID != nil && entry.ProjectID != *l.filter.ProjectID {
		return nil
	}
	return entry
}

// listProjects puts unfinished projects first, then those that the member has joined, then the nearest deadline.
func (l cardLoader) listProjects() ([]Project, error) {
	const isJoined = "projects.id IN (SELECT project_id FROM project_members WHERE member_id = ?)"
	const order = "is_completed, is_joined DESC, deadline, name, id"
	filter := project.Filter{MemberID: l.filter.MemberID, From: l.filter.From, To: l.filter.To}
	query := l.db.Table("projects").Scopes(projectaccess.ReadableProjects(l.actor), filter.Apply)
	if l.filter.ProjectID != nil {
		query = query.Where("projects.id = ?", *l.filter.ProjectID)
	}
	firstProjects := query.Select("id, name, deadline, status = 'completed' AS is_completed, "+isJoined+" AS is_joined", l.memberID).
		Order(order).Limit(maxProjectCount)

	var projects []Project
	err := l.db.Table("(?) AS projects", firstProjects).Scopes(project.JoinProgress).Select("id, name, progress.*").Order(order).Scan(&projects).Error
	return projects, err
}

func (l cardLoader) loadSetup() (Setup, error) {
	var setup Setup
	err := l.db.Raw(`SELECT
		EXISTS (SELECT FROM members WHERE org_id = @org AND id <> @actor) AS has_colleagues,
		EXISTS (SELECT FROM leave_types WHERE org_id = @org) AS has_leave_types,
		EXISTS (SELECT FROM projects WHERE org_id = @org) AS has_projects`,
		map[string]any{"org": l.actor.OrgID, "actor": l.actor.MemberID}).Scan(&setup).Error
	return setup, err
}
