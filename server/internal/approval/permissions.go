package approval

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// IsApproverOf returns the SQL condition that actor is a current or past approver of the request
// whose id is in subjectIDColumn, a qualified column name that never comes from user input.
func IsApproverOf(actor auth.Actor, subjectIDColumn string) clause.Expr {
	return gorm.Expr(`EXISTS (
		SELECT FROM approvals steps
		WHERE steps.subject_id = `+subjectIDColumn+` AND steps.org_id = ?
			AND (steps.approver_id = ? OR (steps.decision = 'pending' AND steps.approver_role IN ?)))`,
		actor.OrgID, actor.MemberID, listHeldRoles(actor.Role))
}

// LoadReaders returns the audience of a request: its requester, their manager, HR and its approvers.
func LoadReaders(tx *gorm.DB, requesterID, subjectID uuid.UUID) (live.Audience, error) {
	var approvals []model.Approval
	err := tx.Where("subject_id = ? AND requester_id = ?", subjectID, requesterID).Find(&approvals).Error
	audience := live.RecordReaders(requesterID)
	for _, approval := range approvals {
		approvers := getRoute(approval)
		if approval.Decision != model.DecisionPending {
			approvers.role = ""
		}
		audience = addApprovers(audience, approvers)
	}
	return audience, err
}

func addApprovers(audience live.Audience, approvers route) live.Audience {
	if approvers.approverID != uuid.Nil {
		audience = audience.WithMembers(approvers.approverID)
	}
	return audience.WithRoles(listHolderRoles(approvers.role)...)
}

// isRoutedTo reports whether approval names actor or, unless it is their own request, their role.
func isRoutedTo(approval model.Approval, actor auth.Actor) bool {
	approvers := getRoute(approval)
	holdsRole := slices.Contains(listHolderRoles(approvers.role), actor.Role)
	return valueOrZero(approval.ApproverID) == actor.MemberID || (holdsRole && approval.RequesterID != actor.MemberID)
}

// whereRoutedTo is isRoutedTo as a condition on the approvals table.
func whereRoutedTo(query *gorm.DB, actor auth.Actor) *gorm.DB {
	return query.Where("approvals.approver_id = ? OR (approvals.approver_role IN ? AND approvals.requester_id <> ?)",
		actor.MemberID, listHeldRoles(actor.Role), actor.MemberID)
}

// requireDecider returns nil if actor may decide approval now. Otherwise it returns not found for
// a request that actor may not read, a conflict for a step that has ended, or forbidden.
func requireDecider(tx *gorm.DB, actor auth.Actor, approval model.Approval) error {
	isApprover := isRoutedTo(approval, actor)
	if !isApprover {
		if err := requireReader(tx, actor, approval); err != nil {
			return err
		}
	}
	if err := requirePending(tx, approval); err != nil {
		return err
	}
	if !isApprover {
		return apperror.Forbidden("the caller is not an approver of the current step")
	}
	return nil
}

func requireReader(tx *gorm.DB, actor auth.Actor, approval model.Approval) error {
	requester, err := database.FetchMember(tx, actor.OrgID, approval.RequesterID)
	if err != nil || actor.CanReadRecordsOf(requester) {
		return err
	}
	query := tx.Where("id = ? AND ?", approval.ID, IsApproverOf(actor, "approvals.subject_id"))
	_, err = database.FetchOne[model.Approval](query, "approval")
	return err
}

func requirePending(tx *gorm.DB, approval model.Approval) error {
	if approval.Decision == model.DecisionPending {
		return nil
	}
	if approval.Decision == model.DecisionWithdrawn {
		return apperror.Conflict("request_withdrawn", "the request was withdrawn before the decision")
	}
	decider, err := database.FetchMember(tx, approval.OrgID, valueOrZero(approval.ApproverID))
	if err != nil {
		return err
	}
	return apperror.Conflict("already_decided", "the step was already "+string(approval.Decision)+" by "+decider.DisplayName).
		WithParams(apperror.Params{"decidedBy": decider.DisplayName, "decision": approval.Decision})
}
