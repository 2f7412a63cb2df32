package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/automation"
	"crewline/internal/database"
	"crewline/internal/model"
)

func updateRequestColumn(tx *gorm.DB, actor auth.Actor, requestID uuid.UUID, column string, value any) error {
	request, err := fetchRequest(tx, actor, requestID)
	if err != nil {
		return err
	}
	if err := tx.Model(&request).Update(column, value).Error; err != nil {
		return err
	}
	return publishRequest(tx, request)
}

func approveRequest(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	if err := updateRequestColumn(tx, actor, request.ID, "status", model.LeaveStatusApproved); err != nil {
		return err
	}
	charge, err := loadCharge(tx, request.ID)
	if err != nil {
		return err
	}
	if err := database.InsertRows(tx, newUsageEntries(actor, model.LedgerKindApproval, request, charge)); err != nil {
		return err
	}
	if err := automation.RunLeaveApproved(tx, actor, request); err != nil {
		return err
	}
	return applyAbsenceChange(tx, actor, request)
}

// applyAbsenceChange follows the approval or cancellation of leave. When the leave covers today,
// it moves the steps that the member decides to or from their delegate.
func applyAbsenceChange(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	if err := publishAbsence(tx, request); err != nil {
		return err
	}
	if today := actor.Today(); request.StartDate.After(today) || request.EndDate.Before(today) {
		return nil
	}
	return approval.Reroute(tx, actor, request.MemberID)
}
