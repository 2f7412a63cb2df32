package model

import (
	"time"

	"github.com/google/uuid"

	"crewline/internal/civil"
)

// CycleStatus is the status of a ReviewCycle.
type CycleStatus string

// Values of CycleStatus.
const (
	CycleStatusDraft  CycleStatus = "draft"
	CycleStatusOpen   CycleStatus = "open"
	CycleStatusClosed CycleStatus = "closed"
)

// ReviewCycle is one round of performance reviews.
type ReviewCycle struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	Name        string
	Criteria    []string `gorm:"serializer:json"`
	PeriodStart civil.Date
	PeriodEnd   civil.Date
	Status      CycleStatus
	SharedAt    *time.Time
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}

// ReviewKind is the kind of a Review.
type ReviewKind string

// Values of ReviewKind.
const (
	ReviewKindSelf    ReviewKind = "self"
	ReviewKindManager ReviewKind = "manager"
)

// ReviewStatus is the status of a Review.
type ReviewStatus string

// Values of ReviewStatus.
const (
	ReviewStatusDraft     ReviewStatus = "draft"
	ReviewStatusSubmitted ReviewStatus = "submitted"
	ReviewStatusShared    ReviewStatus = "shared"
)

// Review is a self-review or a manager review in a cycle.
type Review struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	CycleID     uuid.UUID
	MemberID    uuid.UUID
	ReviewerID  uuid.UUID
	Kind        ReviewKind
	Scores      map[string]int `gorm:"serializer:json"`
	Comments    string
	Status      ReviewStatus
	SubmittedAt *time.Time
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}
