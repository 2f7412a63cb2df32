package approval

import (
	"slices"

	"github.com/google/uuid"

	"crewline/internal/model"
)

// route says who may decide a pending step: the member approverID, any holder of role, or both.
type route struct {
	approverID uuid.UUID
	role       model.Role
	// delegatorID is the absent approver whose delegate is approverID.
	delegatorID uuid.UUID
	// isUnattended means that every approver is on leave and no delegate can take over.
	isUnattended bool
}

func getRoute(approval model.Approval) route {
	return route{
		approverID:   valueOrZero(approval.ApproverID),
		role:         valueOrZero(approval.ApproverRole),
		delegatorID:  valueOrZero(approval.DelegatorID),
		isUnattended: approval.IsUnattended,
	}
}

func setRoute(approval *model.Approval, newRoute route) {
	approval.ApproverID = model.OptionalID(newRoute.approverID)
	approval.DelegatorID = model.OptionalID(newRoute.delegatorID)
	approval.ApproverRole = nil
	if newRoute.role != "" {
		approval.ApproverRole = &newRoute.role
	}
	approval.IsUnattended = newRoute.isUnattended
}

func getWorkflowStep(approval model.Approval) model.WorkflowStep {
	return approval.RoundSteps[approval.Step-1]
}

// listHolderRoles returns the member roles that may decide a step of stepRole. Owners hold hr.
func listHolderRoles(stepRole model.Role) []model.Role {
	switch stepRole {
	case "":
		return nil
	case model.RoleHR:
		return []model.Role{model.RoleHR, model.RoleOwner}
	default:
		return []model.Role{stepRole}
	}
}

// resolveRoute returns who decides a pending approval today.
func (d directory) resolveRoute(approval model.Approval) route {
	if approval.AssigneeID != nil {
		return d.routeToMember(*approval.AssigneeID, approval.RequesterID)
	}
	return d.routeWorkflowStep(getWorkflowStep(approval), approval.RequesterID)
}

func (d directory) routeWorkflowStep(step model.WorkflowStep, requesterID uuid.UUID) route {
	if step == model.WorkflowStepDirectManager {
		return d.routeToMember(d.byID[requesterID].ManagerID, requesterID)
	}
	return d.routeToRole(model.Role(step), requesterID)
}

func (d directory) routeToMember(memberID, requesterID uuid.UUID) route {
	member := d.byID[memberID]
	switch {
	case !member.isEligible(requesterID):
		return d.routeToRole(model.RoleHR, requesterID)
	case !member.IsAway:
		return route{approverID: member.ID}
	case d.byID[member.DelegateID].isAvailable(requesterID):
		return route{approverID: member.DelegateID, delegatorID: member.ID}
	default:
		return route{approverID: member.ID, isUnattended: true}
	}
}

// routeToRole falls back to HR, and from there to the requester, who is then the sole owner.
func (d directory) routeToRole(role model.Role, requesterID uuid.UUID) route {
	holders := d.holdersByRole[role]
	if slices.ContainsFunc(holders, func(holder participant) bool { return holder.isAvailable(requesterID) }) {
		return route{role: role}
	}
	hasEligibleHolder := false
	for _, holder := range holders {
		if !holder.isEligible(requesterID) {
			continue
		}
		if d.byID[holder.DelegateID].isAvailable(requesterID) {
			return route{role: role, approverID: holder.DelegateID, delegatorID: holder.ID}
		}
		hasEligibleHolder = true
	}
	switch {
	case hasEligibleHolder:
		// HR needs no warning about a step that is in its own inbox.
		return route{role: role, isUnattended: role != model.RoleHR}
	case role != model.RoleHR:
		return d.routeToRole(model.RoleHR, requesterID)
	default:
		return route{approverID: requesterID}
	}
}

func valueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
