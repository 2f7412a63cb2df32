package approval

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// Reassign gives a pending step to assigneeID, where it stays when the requester's manager changes. A repeat changes nothing.
func (s *Service) Reassign(ctx context.Context, actor auth.Actor, approvalID, assigneeID uuid.UUID) (Approval, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Approval, error) {
		approval, err := lockForReassignment(tx, actor, approvalID)
		if err != nil {
			return Approval{}, err
		}
		isRepeat := model.IsSameValue(approval.AssigneeID, &assigneeID)
		approval.AssigneeID = &assigneeID
		members, err := loadDirectoryFor(tx, actor, approval)
		if err != nil {
			return Approval{}, err
		}
		if err := validateAssignee(members.byID[assigneeID], approval.RequesterID); err != nil {
			return Approval{}, err
		}
		if isRepeat {
			return fetchApproval(tx, approvalID)
		}
		previous := getRoute(approval)
		setRoute(&approval, members.resolveRoute(approval))
		if err := storeRouteChanges(tx, actor, routeChange{approval, previous}); err != nil {
			return Approval{}, err
		}
		entry := newAuditEntry(audit.ActionStepReassigned, approval)
		entry.Params["toMemberId"] = assigneeID
		if err := audit.Record(tx, actor, entry); err != nil {
			return Approval{}, err
		}
		return fetchApproval(tx, approvalID)
	})
}

func lockForReassignment(tx *gorm.DB, actor auth.Actor, approvalID uuid.UUID) (model.Approval, error) {
	if err := actor.RequireHR(); err != nil {
		return model.Approval{}, err
	}
	approval, err := database.FetchOne[model.Approval](selectApproval(tx, actor, approvalID).Scopes(database.ForUpdate), "approval")
	if err != nil {
		return approval, err
	}
	return approval, requirePending(tx, approval)
}

func validateAssignee(assignee participant, requesterID uuid.UUID) error {
	const field = "approverId"
	switch {
	case assignee.ID == uuid.Nil:
		return apperror.InvalidField(field, apperror.FieldNotFound)
	case assignee.ID == requesterID:
		return apperror.Refused("approver_is_requester", "approverId is the requester").WithField(field)
	case !assignee.IsActive:
		return apperror.Refused("approver_not_active", "approverId is not an active member").WithField(field)
	default:
		return nil
	}
}
