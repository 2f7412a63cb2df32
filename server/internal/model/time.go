package model

import (
	"time"

	"github.com/google/uuid"

	"crewline/internal/civil"
)

// TimesheetStatus is the status of a Timesheet.
type TimesheetStatus string

// Values of TimesheetStatus.
const (
	TimesheetStatusDraft     TimesheetStatus = "draft"
	TimesheetStatusSubmitted TimesheetStatus = "submitted"
	TimesheetStatusApproved  TimesheetStatus = "approved"
	TimesheetStatusRejected  TimesheetStatus = "rejected"
)

// Timesheet is the approval state of a member's week.
type Timesheet struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	MemberID     uuid.UUID
	WeekStart    civil.Date
	Status       TimesheetStatus
	TotalMinutes int
	CurrentStep  int
	SubmittedAt  *time.Time
}

// TimeEntry is work within one day, or a running timer when EndAt is nil.
type TimeEntry struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	MemberID    uuid.UUID
	ProjectID   uuid.UUID
	TaskID      *uuid.UUID
	WorkDate    civil.Date
	StartAt     time.Time
	EndAt       *time.Time
	Minutes     int
	Note        string
	NeedsReview bool
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
}
