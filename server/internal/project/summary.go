package project

import (
	"context"

	"github.com/google/uuid"

	"crewline/internal/auth"
	"crewline/internal/budget"
	"crewline/internal/projectaccess"
)

// TaskCounts counts a project's tasks by status. An archived task counts only as Archived.
type TaskCounts struct {
	Todo       int
	InProgress int
	Review     int
	Done       int
	Archived   int
}

// Summary holds the figures of a project's detail screen. Budget is nil without the owner's rights.
type Summary struct {
	TaskCounts
	MemberCount   int
	LoggedMinutes int
	Budget        *budget.Usage `gorm:"-"`
}

// GetSummary returns the figures of a readable project. LoggedMinutes covers the entries that the actor may read.
func (s *Service) GetSummary(ctx context.Context, actor auth.Actor, id uuid.UUID) (Summary, error) {
	db := s.db.WithContext(ctx)
	project, err := projectaccess.FetchProject(db, actor, id)
	if err != nil {
		return Summary{}, err
	}
	loggedMinutes := budget.SelectLoggedMinutes(db, id)
	hasOwnerRights := projectaccess.HasOwnerRights(actor, project.OwnerID)
	if !hasOwnerRights {
		loggedMinutes = loggedMinutes.Scopes(projectaccess.ReadableWork(actor, "monthly_time_totals"))
	}

	var summary Summary
	err = db.Raw(`
		SELECT count(*) FILTER (WHERE archived_at IS NULL AND status = 'todo') AS todo,
			count(*) FILTER (WHERE archived_at IS NULL AND status = 'inProgress') AS in_progress,
			count(*) FILTER (WHERE archived_at IS NULL AND status = 'review') AS review,
			count(*) FILTER (WHERE archived_at IS NULL AND status = 'done') AS done,
			count(archived_at) AS archived,
			(SELECT count(*) FROM project_members WHERE project_id = ?) AS member_count,
			(?) AS logged_minutes
		FROM tasks WHERE project_id = ?`, id, loggedMinutes, id).Scan(&summary).Error
	if err != nil || !hasOwnerRights {
		return summary, err
	}
	usage, err := budget.LoadUsage(db, project, actor.Currency)
	summary.Budget = &usage
	return summary, err
}
