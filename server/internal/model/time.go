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

// IsLocked reports whether a week in this status takes no new, changed or deleted entry.
func (s TimesheetStatus) IsLocked() bool {
	return s == TimesheetStatusSubmitted || s == TimesheetStatusApproved
}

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
	// OriginID is the entry that this one continues after midnight.
	OriginID *uuid.UUID
	// IsInterrupted marks a timer that was ended by another timer and has had no stop of its own.
	IsInterrupted bool
	CreatedAt     time.Time `gorm:"autoCreateTime:false"`
}

// DeletedTimeEntry is the id of an entry that its member deleted.
type DeletedTimeEntry struct {
	ID       uuid.UUID
	MemberID uuid.UUID
}
