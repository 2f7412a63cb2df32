package model

import (
	"time"

	"github.com/google/uuid"
)

// AuditKind is the kind of an AuditEntry.
type AuditKind string

// Values of AuditKind.
const (
	AuditKindRole     AuditKind = "role"
	AuditKindManager  AuditKind = "manager"
	AuditKindStatus   AuditKind = "status"
	AuditKindBalance  AuditKind = "balance"
	AuditKindWorkflow AuditKind = "workflow"
	AuditKindDecision AuditKind = "decision"
)

// AuditEntry records that ActorID changed something about MemberID or the organization.
type AuditEntry struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	ActorID     *uuid.UUID
	MemberID    *uuid.UUID
	Kind        AuditKind
	Action      string
	SubjectType SubjectType
	SubjectID   uuid.UUID
	Params      map[string]any `gorm:"serializer:json"`
	CreatedAt   time.Time      `gorm:"autoCreateTime:false"`
}
