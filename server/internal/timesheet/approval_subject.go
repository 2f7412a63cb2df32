package timesheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// ApprovalSubject applies approval decisions to timesheets.
type ApprovalSubject struct{}

// Lock implements approval.Subject. A decision never makes an editable week read-only, so it needs no lock on the member.
func (ApprovalSubject) Lock(tx *gorm.DB, actor auth.Actor, timesheetID uuid.UUID) error {
	query := tx.Scopes(database.ForUpdate).Where("org_id = ? AND id = ?", actor.OrgID, timesheetID)
	_, err := database.FetchOne[model.Timesheet](query, "timesheet")
	return err
}

// Advance implements approval.Subject.
func (ApprovalSubject) Advance(tx *gorm.DB, _ auth.Actor, timesheetID uuid.UUID, step int) error {
	return updateTimesheet(tx, timesheetID, "current_step", step)
}

// Approve implements approval.Subject.
func (ApprovalSubject) Approve(tx *gorm.DB, _ auth.Actor, timesheetID uuid.UUID) error {
	return updateTimesheet(tx, timesheetID, "status", model.TimesheetStatusApproved)
}

// Reject implements approval.Subject.
func (ApprovalSubject) Reject(tx *gorm.DB, _ auth.Actor, timesheetID uuid.UUID) error {
	return updateTimesheet(tx, timesheetID, "status", model.TimesheetStatusRejected)
}

// updateTimesheet sets one column and publishes the change.
func updateTimesheet(tx *gorm.DB, timesheetID uuid.UUID, column string, value any) error {
	timesheet := model.Timesheet{ID: timesheetID}
	if err := tx.Model(&timesheet).Clauses(clause.Returning{}).Update(column, value).Error; err != nil {
		return err
	}
	return publishTimesheet(tx, timesheet)
}

func publishTimesheet(tx *gorm.DB, timesheet model.Timesheet) error {
	audience, err := approval.LoadReaders(tx, timesheet.MemberID, timesheet.ID)
	if err != nil {
		return err
	}
	return live.Publish(tx, live.Event{
		OrgID: timesheet.OrgID, SubjectType: model.SubjectTypeTimesheet, SubjectID: timesheet.ID, Audience: audience,
	})
}
