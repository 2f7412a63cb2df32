package timesheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// lockActor locks the actor's member row. A deactivation may have committed since authentication.
func lockActor(tx *gorm.DB, actor auth.Actor) error {
	member, err := database.LockMember(tx.Select("status"), actor.OrgID, actor.MemberID)
	if err == nil && member.Status != model.MemberStatusActive {
		return errDeactivated
	}
	return err
}

// lockOwnEntry locks the actor and returns their entry. Nobody changes another member's entry.
func lockOwnEntry(tx *gorm.DB, actor auth.Actor, entryID uuid.UUID) (model.TimeEntry, error) {
	if err := lockActor(tx, actor); err != nil {
		return model.TimeEntry{}, err
	}
	query := tx.Scopes(projectaccess.ReadableWork(actor, "time_entries")).Where("id = ?", entryID)
	entry, err := database.FetchOne[model.TimeEntry](query, entryResource)
	if err == nil && entry.MemberID != actor.MemberID {
		return entry, apperror.Forbidden("only its member changes a time entry")
	}
	return entry, err
}

// buildCanReadRecords returns the condition on timesheets that stands for auth.Actor.CanReadRecordsOf.
func buildCanReadRecords(actor auth.Actor) clause.Expr {
	if actor.IsHR() {
		return gorm.Expr("timesheets.org_id = ?", actor.OrgID)
	}
	// These members are all of the actor's organization. Naming it would make the planner walk its whole index.
	return gorm.Expr("timesheets.member_id = ANY (ARRAY(SELECT id FROM members WHERE id = ? OR manager_id = ?))",
		actor.MemberID, actor.MemberID)
}

// fetchReadableTimesheet returns a timesheet to its member, their manager, HR and its approvers.
func fetchReadableTimesheet(db *gorm.DB, actor auth.Actor, timesheetID uuid.UUID) (model.Timesheet, error) {
	query := db.Where("org_id = ? AND id = ? AND (? OR ?)",
		actor.OrgID, timesheetID, buildCanReadRecords(actor), approval.IsApproverOf(actor, "timesheets.id"))
	return database.FetchOne[model.Timesheet](query, "timesheet")
}
