package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/projectaccess"
)

const maxRangeDays = 20 * 366

// Filter narrows a report. A missing end of the range is the matching end of the other date's year, or of this year.
type Filter struct {
	From      *civil.Date
	To        *civil.Date
	ProjectID *uuid.UUID
	MemberID  *uuid.UUID
	Team      *string
}

// selection is a checked Filter with the actor whose rights limit the report.
type selection struct {
	Filter
	actor     auth.Actor
	firstDate civil.Date
	lastDate  civil.Date
}

func newSelection(db *gorm.DB, actor auth.Actor, filter Filter) (selection, error) {
	selected := selection{Filter: filter, actor: actor}
	selected.firstDate, selected.lastDate = resolveRange(filter, actor.Today())
	if selected.lastDate.Before(selected.firstDate) {
		return selection{}, apperror.InvalidField("to", apperror.FieldTooSmall)
	}
	if selected.firstDate.DaysUntil(selected.lastDate) >= maxRangeDays {
		return selection{}, apperror.InvalidField("to", apperror.FieldTooLarge)
	}
	if filter.MemberID != nil {
		if _, err := database.FetchMember(db, actor.OrgID, *filter.MemberID); err != nil {
			return selection{}, err
		}
	}
	if filter.ProjectID != nil {
		if err := validateProjectFilter(db, actor, *filter.ProjectID); err != nil {
			return selection{}, err
		}
	}
	return selected, nil
}

// validateProjectFilter also accepts an unreadable project that the actor's hours report has a row for:
// one that they have left, or one that only a direct report has joined.
func validateProjectFilter(db *gorm.DB, actor auth.Actor, projectID uuid.UUID) error {
	_, fetchErr := projectaccess.FetchProject(db, actor, projectID)
	if !apperror.HasKind(fetchErr, apperror.KindNotFound) {
		return fetchErr
	}
	hasEntries, err := database.Exists(db.Table("time_entries").
		Scopes(projectaccess.ReadableWork(actor, "time_entries")).Where("project_id = ?", projectID))
	if err != nil || hasEntries {
		return err
	}
	return fetchErr
}

func resolveRange(filter Filter, today civil.Date) (firstDate, lastDate civil.Date) {
	switch {
	case filter.From != nil && filter.To != nil:
		return *filter.From, *filter.To
	case filter.From != nil:
		return *filter.From, civil.NewDate(filter.From.Year(), time.December, 31)
	case filter.To != nil:
		return civil.NewDate(filter.To.Year(), time.January, 1), *filter.To
	default:
		return civil.NewDate(today.Year(), time.January, 1), civil.NewDate(today.Year(), time.December, 31)
	}
}

// queryWork selects the readable, matching rows of a table of work that is booked on projects.
func (s selection) queryWork(db *gorm.DB, table, dateColumn string) *gorm.DB {
	query := db.Table(table).
		Scopes(projectaccess.ReadableWork(s.actor, table)).
		Where(dateColumn+" BETWEEN ? AND ?", s.firstDate, s.lastDate)
	if s.ProjectID != nil {
		query = query.Where("project_id = ?", *s.ProjectID)
	}
	if s.MemberID != nil {
		query = query.Where("member_id = ?", *s.MemberID)
	}
	if s.Team != nil {
		query = query.Where("member_id IN (SELECT id FROM members WHERE org_id = ? AND team = ?)", s.actor.OrgID, *s.Team)
	}
	return query
}

// queryMembers selects the matching members whose personnel records the actor may read.
// A project filter keeps that project's members.
func (s selection) queryMembers(db *gorm.DB) *gorm.DB {
	query := db.Table("members").Where("members.org_id = ?", s.actor.OrgID)
	if !s.actor.IsHR() {
		query = query.Where("(members.id = ? OR members.manager_id = ?)", s.actor.MemberID, s.actor.MemberID)
	}
	if s.ProjectID != nil {
		query = query.Where("members.id IN (SELECT member_id FROM project_members WHERE project_id = ?)", *s.ProjectID)
	}
	if s.MemberID != nil {
		query = query.Where("members.id = ?", *s.MemberID)
	}
	if s.Team != nil {
		query = query.Where("members.team = ?", *s.Team)
	}
	return query
}
