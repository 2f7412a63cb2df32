package approval

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// StepStatus is the decision of a step, or StepStatusWaiting.
type StepStatus string

// StepStatusWaiting is the status of a step that has not started.
const StepStatusWaiting StepStatus = "waiting"

// Step is one line of a request's history. A waiting step names who would decide it today.
type Step struct {
	Approver
	ApprovalID     *uuid.UUID
	Round          int
	Number         int
	Status         StepStatus
	Comment        *string
	IsSelfApproved bool
	CanDecide      bool
	CanReassign    bool
	StartedAt      *time.Time
	DecidedAt      *time.Time
}

type namedApproval struct {
	model.Approval
	ApproverName  *string
	DelegatorName *string
}

// ListSteps returns every round of a request, oldest first, followed by the steps that have not started.
// The caller has checked that actor may read the request.
func ListSteps(db *gorm.DB, actor auth.Actor, subjectID uuid.UUID) ([]Step, error) {
	var approvals []namedApproval
	err := db.Table("approvals").
		Select("approvals.*, "+approverNameColumns).
		Where("org_id = ? AND subject_id = ?", actor.OrgID, subjectID).Order("round, step").Find(&approvals).Error
	if err != nil || len(approvals) == 0 {
		return nil, err
	}
	steps := make([]Step, len(approvals))
	for index, approval := range approvals {
		steps[index] = newStep(approval, actor)
	}
	waitingSteps, err := listWaitingSteps(db, actor, approvals[len(approvals)-1].Approval)
	return append(steps, waitingSteps...), err
}

func newStep(approval namedApproval, actor auth.Actor) Step {
	isPending := approval.Decision == model.DecisionPending
	return Step{
		Approver: Approver{
			WorkflowStep:  getWorkflowStep(approval.Approval),
			ApproverID:    approval.ApproverID,
			ApproverName:  approval.ApproverName,
			ApproverRole:  approval.ApproverRole,
			DelegatorName: approval.DelegatorName,
		},
		ApprovalID:     &approval.ID,
		Round:          approval.Round,
		Number:         approval.Step,
		Status:         StepStatus(approval.Decision),
		Comment:        approval.Comment,
		IsSelfApproved: approval.Decision == model.DecisionApproved && valueOrZero(approval.ApproverID) == approval.RequesterID,
		CanDecide:      isPending && isRoutedTo(approval.Approval, actor),
		CanReassign:    isPending && actor.IsHR(),
		StartedAt:      &approval.CreatedAt,
		DecidedAt:      approval.DecidedAt,
	}
}

func listWaitingSteps(db *gorm.DB, actor auth.Actor, latest model.Approval) ([]Step, error) {
	remainingSteps := latest.RoundSteps[latest.Step:]
	if latest.Decision != model.DecisionPending || len(remainingSteps) == 0 {
		return nil, nil
	}
	members, err := loadDirectory(db, actor, []uuid.UUID{latest.RequesterID}, remainingSteps)
	if err != nil {
		return nil, err
	}
	steps := make([]Step, len(remainingSteps))
	for index, approver := range members.previewApprovers(remainingSteps, latest.RequesterID) {
		steps[index] = Step{Approver: approver, Round: latest.Round, Number: latest.Step + index + 1, Status: StepStatusWaiting}
	}
	return steps, nil
}
