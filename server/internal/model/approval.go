package model

import (
	"time"

	"github.com/google/uuid"
)

// WorkflowStep names who decides a step: the direct manager or any holder of a role.
type WorkflowStep string

// Values of WorkflowStep.
const (
	WorkflowStepDirectManager WorkflowStep = "directManager"
	WorkflowStepManager       WorkflowStep = "manager"
	WorkflowStepHR            WorkflowStep = "hr"
	WorkflowStepOwner         WorkflowStep = "owner"
)

// Workflow is the ordered list of approvers for one request type.
type Workflow struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	SubjectType SubjectType
	Steps       []WorkflowStep `gorm:"serializer:json"`
}

// Decision is the decision of an Approval.
type Decision string

// Values of Decision.
const (
	DecisionPending   Decision = "pending"
	DecisionApproved  Decision = "approved"
	DecisionRejected  Decision = "rejected"
	DecisionWithdrawn Decision = "withdrawn"
)

// Approval is one step of one round of a request.
type Approval struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	SubjectType  SubjectType
	SubjectID    uuid.UUID
	RequesterID  uuid.UUID
	Round        int
	RoundSteps   []WorkflowStep `gorm:"serializer:json"`
	Step         int
	ApproverID   *uuid.UUID
	ApproverRole *Role
	DelegatorID  *uuid.UUID
	AssigneeID   *uuid.UUID
	IsUnattended bool
	Decision     Decision
	Comment      *string
	DecidedAt    *time.Time
	CreatedAt    time.Time `gorm:"autoCreateTime:false"`
}
