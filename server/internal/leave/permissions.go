package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// IsReadableBy is the SQL condition under which the actor may read a row of leave_requests with
// its type and reason: as its member, their manager, HR, or a current or past approver.
func IsReadableBy(actor auth.Actor) clause.Expr {
	if actor.IsHR() {
		return gorm.Expr("leave_requests.org_id = ?", actor.OrgID)
	}
	return gorm.Expr(
		`(leave_requests.org_id = ? AND (leave_requests.member_id = ?
			OR leave_requests.member_id IN (SELECT id FROM members WHERE manager_id = ?) OR ?))`,
		actor.OrgID, actor.MemberID, actor.MemberID, approval.IsApproverOf(actor, "leave_requests.id"),
	)
}

// FetchReadableRequest returns a request that the actor may read, or a not-found error.
func FetchReadableRequest(db *gorm.DB, actor auth.Actor, requestID uuid.UUID) (model.LeaveRequest, error) {
	return database.FetchOne[model.LeaveRequest](db.Where(IsReadableBy(actor)).Where("id = ?", requestID), "leave request")
}

// checkCancellation returns why the actor may not cancel request, or nil when they may.
// Cancelling a cancelled request is allowed and has no effect.
func checkCancellation(actor auth.Actor, request model.LeaveRequest) error {
	hasStarted := request.Status == model.LeaveStatusApproved && !request.StartDate.After(actor.Today())
	switch {
	case request.MemberID != actor.MemberID && !actor.IsHR():
		return apperror.Forbidden("only the member and HR can cancel a leave request")
	case request.Status == model.LeaveStatusRejected:
		return errAlreadyRejected
	case hasStarted && !actor.IsHR():
		return errAlreadyStarted
	}
	return nil
}
