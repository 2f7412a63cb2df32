package project

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// statusPosition must equal the expression of the index tasks_by_project_status, and statusOrder its array.
const statusPosition = "array_position('{inProgress,review,todo,done}'::text[], tasks.status)"

// listedColumns are those that a list shows. Scanning columns is the largest cost of a page of tasks.
const listedColumns = `tasks.id, tasks.project_id, tasks.title, tasks.description, tasks.assignee_id, tasks.due_date, tasks.priority,
	tasks.estimate_hours, tasks.status, tasks.completed_at, tasks.archived_at, tasks.updated_at`

var statusOrder = []model.TaskStatus{model.TaskStatusInProgress, model.TaskStatusReview, model.TaskStatusTodo, model.TaskStatusDone}

// Task is a task with the names that its row shows and one actor's right to edit it.
type Task struct {
	model.Task
	ProjectName       string
	ProjectOwnerID    uuid.UUID
	IsProjectArchived bool
	AssigneeName      *string
	CompletedByName   *string
	IsDueDuringLeave  bool
	CanEdit           bool
}

// IsOverdue reports whether the due date of a task that is not done has passed.
func (t Task) IsOverdue(today civil.Date) bool {
	return t.Status != model.TaskStatusDone && t.DueDate != nil && t.DueDate.Before(today)
}

// IsAssigneeAway reports whether an open task is due while its assignee is on leave.
func (t Task) IsAssigneeAway() bool {
	return t.Status != model.TaskStatusDone && t.IsDueDuringLeave
}

// TaskFilter narrows ListTasks. Without a ProjectID, the tasks of archived projects are left out.
type TaskFilter struct {
	ProjectID       *uuid.UUID
	AssigneeID      *uuid.UUID
	Status          *model.TaskStatus
	IsOpen          bool
	IsArchived      bool
	DueFrom         *civil.Date
	DueTo           *civil.Date
	Search          string
	IsStatusGrouped bool
}

// ListTasks returns the readable tasks by due date, with undated ones last. It fills only the fields that a list shows.
func (s *Service) ListTasks(ctx context.Context, actor auth.Actor, filter TaskFilter, request database.PageRequest) (database.Page[Task], error) {
	keys := []database.SortKey[Task]{
		database.AscendingNullsLast("tasks.due_date", func(task Task) *civil.Date { return task.DueDate }),
		database.Ascending("tasks.id", func(task Task) uuid.UUID { return task.ID }),
	}
	if filter.IsStatusGrouped {
		getPosition := func(task Task) int { return slices.Index(statusOrder, task.Status) + 1 }
		keys = slices.Insert(keys, 0, database.Ascending(statusPosition, getPosition))
	}
	return database.FetchPage(selectTasks(s.db.WithContext(ctx), actor, listedColumns).Scopes(filter.apply), request, keys...)
}

func (f TaskFilter) apply(query *gorm.DB) *gorm.DB {
	if f.ProjectID == nil {
		query = query.Where("projects.status <> 'archived'")
	} else {
		query = query.Where("tasks.project_id = ?", *f.ProjectID)
	}
	if f.IsArchived {
		query = query.Where("tasks.archived_at IS NOT NULL")
	} else {
		query = query.Where("tasks.archived_at IS NULL")
	}
	if f.AssigneeID != nil {
		query = query.Where("tasks.assignee_id = ?", *f.AssigneeID)
	}
	if f.Status != nil {
		query = query.Where("tasks.status = ?", *f.Status)
	}
	if f.IsOpen {
		query = query.Where("tasks.status <> 'done'")
	}
	if f.DueFrom != nil {
		query = query.Where("tasks.due_date >= ?", *f.DueFrom)
	}
	if f.DueTo != nil {
		query = query.Where("tasks.due_date <= ?", *f.DueTo)
	}
	if f.Search != "" {
		query = query.Where("fold_text(tasks.title) LIKE (SELECT fold_text(?))", database.ContainsPattern(f.Search))
	}
	return query
}

// GetTask returns a readable task.
func (s *Service) GetTask(ctx context.Context, actor auth.Actor, id uuid.UUID) (Task, error) {
	return fetchTask(s.db.WithContext(ctx), actor, id)
}

func fetchTask(db *gorm.DB, actor auth.Actor, id uuid.UUID) (Task, error) {
	query := selectTasks(db, actor, "tasks.*, projects.owner_id AS project_owner_id")
	return database.FetchOne[Task](query.Where("tasks.id = ?", id), "task")
}

// selectTasks reads names by scalar subqueries, which run only for the rows of the page.
func selectTasks(db *gorm.DB, actor auth.Actor, storedColumns string) *gorm.DB {
	columns := storedColumns + `, projects.name AS project_name, projects.status = 'archived' AS is_project_archived,
		(SELECT display_name FROM members WHERE members.id = tasks.assignee_id) AS assignee_name,
		(SELECT display_name FROM members WHERE members.id = tasks.completed_by_id) AS completed_by_name,
		? AS is_due_during_leave, ? AS can_edit`
	return db.Table("tasks").
		Select(columns, buildIsDueDuringLeave(actor), projectaccess.BuildCanEditTask(actor)).
		Joins("JOIN projects ON projects.id = tasks.project_id").
		Scopes(projectaccess.ReadableTasks(actor))
}

// buildIsDueDuringLeave counts approved leave, and pending leave for those who may read the request.
func buildIsDueDuringLeave(actor auth.Actor) clause.Expr {
	return gorm.Expr(`coalesce(tasks.due_date >= ? AND EXISTS (
		SELECT FROM leave_requests
		WHERE member_id = tasks.assignee_id AND start_date <= tasks.due_date AND end_date >= tasks.due_date
			AND (status = 'approved' OR (status = 'pending'
				AND (? OR (SELECT ? IN (id, manager_id) FROM members WHERE id = member_id) OR ?)))
	), FALSE)`, actor.Today(), actor.IsHR(), actor.MemberID, approval.IsApproverOf(actor, "leave_requests.id"))
}
