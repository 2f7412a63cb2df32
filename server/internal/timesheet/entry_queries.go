package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

const entryResource = "time entry"

// Entry is a time entry with what its row shows.
type Entry struct {
	ID          uuid.UUID
	MemberID    uuid.UUID
	MemberName  string
	ProjectID   uuid.UUID
	ProjectName string
	TaskID      *uuid.UUID
	TaskTitle   *string
	WorkDate    civil.Date
	StartAt     time.Time
	EndAt       *time.Time
	Minutes     int
	Note        string
	NeedsReview bool
	HasOverlap  bool
	TimesheetID *uuid.UUID
	IsLocked    bool
}

// EntryFilter narrows ListEntries. Without any id it selects the actor's own entries.
type EntryFilter struct {
	From        *civil.Date
	To          *civil.Date
	MemberID    *uuid.UUID
	ProjectID   *uuid.UUID
	TaskID      *uuid.UUID
	TimesheetID *uuid.UUID
}

// GetEntry returns an entry that the actor may read.
func (s *Service) GetEntry(ctx context.Context, actor auth.Actor, entryID uuid.UUID) (Entry, error) {
	return fetchEntry(s.db.WithContext(ctx).Scopes(projectaccess.ReadableWork(actor, "time_entries")), entryID)
}

// ListEntries returns the matching entries that the actor may read, newest first.
func (s *Service) ListEntries(
	ctx context.Context, actor auth.Actor, filter EntryFilter, page database.PageRequest,
) (database.Page[Entry], error) {
	db := s.db.WithContext(ctx)
	if err := validateFilter(db, actor, filter); err != nil {
		return database.Page[Entry]{}, err
	}
	query, err := selectReadableEntries(db, actor, filter)
	if err != nil {
		return database.Page[Entry]{}, err
	}
	return database.FetchPage(applyFilter(query, filter), page,
		database.Descending("time_entries.work_date", func(entry Entry) civil.Date { return entry.WorkDate }),
		database.Descending("time_entries.start_at", func(entry Entry) time.Time { return entry.StartAt }),
		database.Descending("time_entries.id", func(entry Entry) uuid.UUID { return entry.ID }))
}

// validateFilter refuses a reversed range, and ids of records that the actor may not read.
func validateFilter(db *gorm.DB, actor auth.Actor, filter EntryFilter) error {
	if filter.From != nil && filter.To != nil && filter.To.Before(*filter.From) {
		return apperror.InvalidField("to", apperror.FieldTooSmall)
	}
	if filter.MemberID != nil && *filter.MemberID != actor.MemberID {
		member, err := database.FetchMember(db, actor.OrgID, *filter.MemberID)
		if err != nil {
			return err
		}
		// A manager may also read what any member booked on the manager's own projects.
		if !actor.CanReadRecordsOf(member) && !actor.IsManagerOrAbove() {
			return apperror.NotFound("member")
		}
	}
	if filter.ProjectID != nil {
		if _, err := projectaccess.FetchProject(db, actor, *filter.ProjectID); err != nil {
			return err
		}
	}
	if filter.TaskID != nil {
		query := db.Scopes(projectaccess.ReadableTasks(actor)).Select("id").Where("id = ?", filter.TaskID)
		if _, err := database.FetchOne[model.Task](query, "task"); err != nil {
			return err
		}
	}
	return nil
}

func selectReadableEntries(db *gorm.DB, actor auth.Actor, filter EntryFilter) (*gorm.DB, error) {
	switch {
	case filter.TimesheetID != nil:
		// An approver reads all entries of the week, including those that ReadableWork leaves out.
		timesheet, err := fetchReadableTimesheet(db, actor, *filter.TimesheetID)
		return selectEntries(db).Scopes(inWeek(timesheet.MemberID, timesheet.WeekStart)), err
	case filter.MemberID == nil && filter.ProjectID == nil && filter.TaskID == nil:
		return selectEntries(db).Where("time_entries.member_id = ?", actor.MemberID), nil
	default:
		return selectEntries(db).Scopes(projectaccess.ReadableWork(actor, "time_entries")), nil
	}
}

func applyFilter(query *gorm.DB, filter EntryFilter) *gorm.DB {
	if filter.From != nil {
		query = query.Where("time_entries.work_date >= ?", filter.From)
	}
	if filter.To != nil {
		query = query.Where("time_entries.work_date <= ?", filter.To)
	}
	if filter.MemberID != nil {
		query = query.Where("time_entries.member_id = ?", filter.MemberID)
	}
	if filter.ProjectID != nil {
		query = query.Where("time_entries.project_id = ?", filter.ProjectID)
	}
	if filter.TaskID != nil {
		query = query.Where("time_entries.task_id = ?", filter.TaskID)
	}
	return query
}

// inWeek is a scope on time_entries.
func inWeek(memberID uuid.UUID, weekStart civil.Date) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("time_entries.member_id = ? AND time_entries.work_date BETWEEN ? AND ?",
			memberID, weekStart, weekStart.WeekEnd())
	}
}

// selectEntries reads the names by scalar subqueries, which run only for the rows of the page.
func selectEntries(db *gorm.DB) *gorm.DB {
	const columns = `time_entries.id, time_entries.member_id, time_entries.project_id, time_entries.task_id,
		work_date, start_at, end_at, minutes, note, needs_review,
		(SELECT display_name FROM members WHERE members.id = time_entries.member_id) AS member_name,
		(SELECT name FROM projects WHERE projects.id = time_entries.project_id) AS project_name,
		(SELECT title FROM tasks WHERE tasks.id = time_entries.task_id) AS task_title,
		minutes > 0 AND EXISTS (
			SELECT FROM time_entries others
			WHERE others.member_id = time_entries.member_id AND others.work_date = time_entries.work_date
				AND others.start_at < time_entries.end_at AND others.end_at > time_entries.start_at
				AND others.id <> time_entries.id AND others.minutes > 0
		) AS has_overlap,
		timesheets.id AS timesheet_id, coalesce(timesheets.status IN ('submitted', 'approved'), false) AS is_locked`
	return db.Table("time_entries").Select(columns).Joins(`LEFT JOIN timesheets ON timesheets.member_id = time_entries.member_id
		AND timesheets.week_start = date_trunc('week', work_date::timestamp)::date`)
}

func fetchEntry(db *gorm.DB, entryID uuid.UUID) (Entry, error) {
	return database.FetchOne[Entry](selectEntries(db).Where("time_entries.id = ?", entryID), entryResource)
}
