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

// SupersededLeavePolicy holds the values that an edit of a LeaveType replaced.
type SupersededLeavePolicy struct {
	ID               int64
	LeaveTypeID      uuid.UUID
	AnnualDays       *decimal.Decimal
	ProratesHireYear bool
	CarryOverCap     *decimal.Decimal
	ActorID          *uuid.UUID
	SupersededAt     time.Time
}

// SupersededHireDate holds the hire date that an edit of a Member replaced. A trigger writes it.
type SupersededHireDate struct {
	ID           int64
	MemberID     uuid.UUID
	HireDate     civil.Date
	SupersededAt time.Time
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

// Values of LedgerKind whose entries are stored.
const (
	LedgerKindApproval      LedgerKind = "approval"
	LedgerKindCancellation  LedgerKind = "cancellation"
	LedgerKindAdjustment    LedgerKind = "adjustment"
	LedgerKindRecalculation LedgerKind = "recalculation"
	LedgerKindImport        LedgerKind = "import"
)

// Values of LedgerKind whose entries are derived when a ledger is read.
const (
	LedgerKindGrant          LedgerKind = "grant"
	LedgerKindPolicyChange   LedgerKind = "policyChange"
	LedgerKindHireDateChange LedgerKind = "hireDateChange"
	LedgerKindCarryOver      LedgerKind = "carryOver"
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
