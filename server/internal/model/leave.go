package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
)

// LeaveType is a kind of leave, uncapped when AnnualDays is nil.
type LeaveType struct {
	ID               uuid.UUID
	OrgID            uuid.UUID
	Name             string
	AnnualDays       *decimal.Decimal
	RequiresApproval bool
	ProratesHireYear bool
	CarryOverCap     *decimal.Decimal
	ArchivedAt       *time.Time
	CreatedAt        time.Time `gorm:"autoCreateTime:false"`
}

// LeaveStatus is the status of a LeaveRequest.
type LeaveStatus string

// Values of LeaveStatus.
const (
	LeaveStatusPending   LeaveStatus = "pending"
	LeaveStatusApproved  LeaveStatus = "approved"
	LeaveStatusRejected  LeaveStatus = "rejected"
	LeaveStatusCancelled LeaveStatus = "cancelled"
)

// LeaveRequest is an absence over an inclusive date range.
type LeaveRequest struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	StartDate   civil.Date
	EndDate     civil.Date
	HalfDay     bool
	Days        decimal.Decimal
	Reason      string
	Status      LeaveStatus
	CurrentStep int
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
}

// LeaveDay is one date that a leave request charges.
type LeaveDay struct {
	RequestID uuid.UUID  `gorm:"primaryKey"`
	Date      civil.Date `gorm:"primaryKey"`
	Days      decimal.Decimal
}

// LedgerKind is the kind of a LeaveLedgerEntry.
type LedgerKind string

// Values of LedgerKind.
const (
	LedgerKindGrant         LedgerKind = "grant"
	LedgerKindApproval      LedgerKind = "approval"
	LedgerKindCancellation  LedgerKind = "cancellation"
	LedgerKindAdjustment    LedgerKind = "adjustment"
	LedgerKindCarryOver     LedgerKind = "carryOver"
	LedgerKindRecalculation LedgerKind = "recalculation"
	LedgerKindImport        LedgerKind = "import"
)

// LeaveLedgerEntry is one change to a leave balance.
type LeaveLedgerEntry struct {
	ID             uuid.UUID
	OrgID          uuid.UUID
	MemberID       uuid.UUID
	LeaveTypeID    uuid.UUID
	Year           int
	Kind           LedgerKind
	EntitledChange decimal.Decimal
	UsedChange     decimal.Decimal
	RequestID      *uuid.UUID
	Reason         string
	ActorID        *uuid.UUID
	CreatedAt      time.Time `gorm:"autoCreateTime:false"`
}
