package timesheet

import (
	"context"

	"github.com/google/uuid"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
)

// Summary is a timesheet with the total of its latest submission.
type Summary struct {
	model.Timesheet
	MemberName string
}

// SummaryFilter narrows ListSubmittedWeeks.
type SummaryFilter struct {
	MemberID *uuid.UUID
	Status   *model.TimesheetStatus
}

// ListSubmittedWeeks returns the actor's and their reports' timesheets, or all for HR, newest week first.
func (s *Service) ListSubmittedWeeks(
	ctx context.Context, actor auth.Actor, filter SummaryFilter, page database.PageRequest,
) (database.Page[Summary], error) {
	db := s.db.WithContext(ctx)
	query := db.Table("timesheets").
		Select("timesheets.*, (SELECT display_name FROM members WHERE members.id = member_id) AS member_name").
		Where(buildCanReadRecords(actor))
	if filter.MemberID != nil {
		if _, err := memberaccess.FetchReadableMember(db, actor, *filter.MemberID); err != nil {
			return database.Page[Summary]{}, err
		}
		query = query.Where("member_id = ?", *filter.MemberID)
	}
	if filter.Status != nil {
		query = query.Where("status = ?", filter.Status)
	}
	return database.FetchPage(query, page,
		database.Descending("week_start", func(summary Summary) civil.Date { return summary.WeekStart }),
		database.Descending("id", func(summary Summary) uuid.UUID { return summary.ID }))
}
