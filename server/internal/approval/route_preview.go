package approval

import (
	"context"

	"github.com/google/uuid"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// Approver is who decides WorkflowStep: a member, any holder of a role, or both.
type Approver struct {
	WorkflowStep model.WorkflowStep
	ApproverID   *uuid.UUID
	ApproverName *string
	ApproverRole *model.Role
	// DelegatorName is the absent approver whose delegate is ApproverID.
	DelegatorName *string
}

// RoutePreview is who would decide a member's next request of SubjectType, in order.
type RoutePreview struct {
	SubjectType model.SubjectType
	Approvers   []Approver
}

// PreviewRoutes returns who would decide each type of request of the actor today.
func (s *Service) PreviewRoutes(ctx context.Context, actor auth.Actor) ([]RoutePreview, error) {
	db := s.db.WithContext(ctx)
	workflowsByType, err := loadWorkflows(db, actor.OrgID)
	if err != nil {
		return nil, err
	}
	var allSteps []model.WorkflowStep
	for _, workflow := range workflowsByType {
		allSteps = append(allSteps, workflow.Steps...)
	}
	members, err := loadDirectory(db, actor, []uuid.UUID{actor.MemberID}, allSteps)
	if err != nil {
		return nil, err
	}
	previews := make([]RoutePreview, len(requestTypes))
	for index, subjectType := range requestTypes {
		previews[index] = RoutePreview{SubjectType: subjectType, Approvers: members.previewApprovers(workflowsByType[subjectType].Steps, actor.MemberID)}
	}
	return previews, nil
}

// previewApprovers returns who would decide each of steps if it started today.
func (d directory) previewApprovers(steps []model.WorkflowStep, requesterID uuid.UUID) []Approver {
	approvers := make([]Approver, len(steps))
	for index, step := range steps {
		stepRoute := d.routeWorkflowStep(step, requesterID)
		approvers[index].WorkflowStep = step
		if member, isNamed := d.byID[stepRoute.approverID]; isNamed {
			approvers[index].ApproverID, approvers[index].ApproverName = &member.ID, &member.DisplayName
		}
		if delegator, isDelegated := d.byID[stepRoute.delegatorID]; isDelegated {
			approvers[index].DelegatorName = &delegator.DisplayName
		}
		if stepRoute.role != "" {
			approvers[index].ApproverRole = &stepRoute.role
		}
	}
	return approvers
}
