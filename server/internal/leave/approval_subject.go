package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// ApprovalSubject applies the approval engine's decisions to leave requests.
type ApprovalSubject struct{}

// Lock implements approval.Subject.
func (ApprovalSubject) Lock(tx *gorm.DB, actor auth.Actor, requestID uuid.UUID) error {
	_, err := lockRequest(tx, actor, requestID)
	return err
}

// Advance implements approval.Subject.
func (ApprovalSubject) Advance(tx *gorm.DB, actor auth.Actor, requestID uuid.UUID, step int) error {
	return updateRequestColumn(tx, actor, requestID, "current_step", step)
}

// Reject implements approval.Subject.
func (ApprovalSubject) Reject(tx *gorm.DB, actor auth.Actor, requestID uuid.UUID) error {
	return updateRequestColumn(tx, actor, requestID, "status", model.LeaveStatusRejected)
}

// Approve implements approval.Subject. It checks no balance: the days were reserved while pending.
func (ApprovalSubject) Approve(tx *gorm.DB, actor auth.Actor, requestID uuid.UUID) error {
	request, err := fetchRequest(tx, actor, requestID)
	if err != nil {
		return err
	}
	return approveRequest(tx, actor, request)
}
