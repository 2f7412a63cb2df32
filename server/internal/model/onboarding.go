package model

import (
	"time"

	"github.com/google/uuid"

	"crewline/internal/civil"
)

// OnboardingStep is one line of a template. DueOffsetDays counts from the hire date and may be negative.
type OnboardingStep struct {
	Title         string `json:"title"`
	OwnerRole     Role   `json:"ownerRole"`
	DueOffsetDays int    `json:"dueOffsetDays"`
}

// OnboardingTemplate is a checklist that HR assigns to new hires.
type OnboardingTemplate struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Name      string
	Steps     []OnboardingStep `gorm:"serializer:json"`
	CreatedAt time.Time        `gorm:"autoCreateTime:false"`
	UpdatedAt time.Time        `gorm:"autoUpdateTime:false"`
}

// OnboardingItem is one step of a new hire's checklist.
type OnboardingItem struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	MemberID   uuid.UUID
	TemplateID *uuid.UUID
	Position   int
	Title      string
	OwnerRole  Role
	DueDate    civil.Date
	DoneAt     *time.Time
	DoneByID   *uuid.UUID
}
