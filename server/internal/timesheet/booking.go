package timesheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/budget"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// booking describes the project and task of an entry.
type booking struct {
	IsArchived bool
	HasBudget  bool
	HasTask    bool
	// ReadingOwnerID is the project's owner, or nil when their role no longer lets them read its entries.
	ReadingOwnerID *uuid.UUID
}

func fetchBooking(db *gorm.DB, entry model.TimeEntry) (booking, error) {
	const columns = `status = 'archived' AS is_archived, budget IS NOT NULL AS has_budget,
		EXISTS (SELECT FROM tasks WHERE tasks.id = ? AND tasks.project_id = projects.id) AS has_task,
		(SELECT id FROM members WHERE members.id = projects.owner_id AND role <> 'employee') AS reading_owner_id`
	query := db.Table("projects").Select(columns, entry.TaskID).Where("projects.id = ?", entry.ProjectID)
	entryBooking, err := database.FetchOne[booking](query, "project")
	if err == nil && entry.TaskID != nil && !entryBooking.HasTask {
		return entryBooking, apperror.NotFound("task")
	}
	return entryBooking, err
}

// fetchNewBooking is fetchBooking for a project that the entry did not have before.
func fetchNewBooking(db *gorm.DB, actor auth.Actor, entry model.TimeEntry) (booking, error) {
	entryBooking, err := fetchBooking(db.Scopes(projectaccess.ReadableProjects(actor)), entry)
	if err == nil && entryBooking.IsArchived {
		return entryBooking, errProjectArchived
	}
	return entryBooking, err
}

// announceChange publishes a change of entry to its readers, and checks the budget if it may have added cost.
func announceChange(tx *gorm.DB, actor auth.Actor, eventType live.Type, entry model.TimeEntry, entryBooking booking) error {
	audience := live.RecordReaders(entry.MemberID)
	if entryBooking.ReadingOwnerID != nil {
		audience = audience.WithMembers(*entryBooking.ReadingOwnerID)
	}
	err := live.Publish(tx, live.Event{
		OrgID: entry.OrgID, Type: eventType, SubjectType: model.SubjectTypeTimeEntry, SubjectID: entry.ID, Audience: audience,
	})
	if err != nil || !entryBooking.HasBudget || entry.EndAt == nil || eventType == live.TypeDeleted {
		return err
	}
	return budget.CheckThresholds(tx, actor, entry.ProjectID)
}

// announceStoredChange is announceChange for an entry whose booking has not been fetched.
func announceStoredChange(tx *gorm.DB, actor auth.Actor, eventType live.Type, entry model.TimeEntry) error {
	// A task may have moved to another project since the entry was stored.
	entry.TaskID = nil
	entryBooking, err := fetchBooking(tx, entry)
	if err != nil {
		return err
	}
	return announceChange(tx, actor, eventType, entry, entryBooking)
}

// fetchChangedBooking lets an entry stay on a project that was archived, or that its member left.
func fetchChangedBooking(tx *gorm.DB, actor auth.Actor, stored, entry model.TimeEntry) (booking, error) {
	if entry.ProjectID != stored.ProjectID {
		return fetchNewBooking(tx, actor, entry)
	}
	if entry.TaskID == nil || (stored.TaskID != nil && *entry.TaskID == *stored.TaskID) {
		entry.TaskID = nil
		return fetchBooking(tx, entry)
	}
	return fetchBooking(tx.Scopes(projectaccess.ReadableProjects(actor)), entry)
}
