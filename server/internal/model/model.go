// Package model declares one struct per table. Any feature may read a table; only its owner writes it.
// Timestamps come from the request's clock, so GORM's automatic ones are switched off.
package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// NewID returns a time-ordered UUID, which keeps index inserts local and breaks ties between equal timestamps.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// OptionalID returns id as a nullable column, where uuid.Nil becomes NULL.
func OptionalID(id uuid.UUID) *uuid.UUID {
	if id == uuid.Nil {
		return nil
	}
	return &id
}

// IsSameValue reports whether two nullable columns are both NULL or hold equal values.
func IsSameValue[Value comparable](first, second *Value) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}

// IsSameDecimal is IsSameValue for decimals, which == would compare by representation.
func IsSameDecimal(first, second *decimal.Decimal) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(*second)
}

// SubjectType names the kind of record that a notification, approval, audit entry or live event refers to.
type SubjectType string

// Values of SubjectType.
const (
	SubjectTypeOrganization   SubjectType = "organization"
	SubjectTypeMember         SubjectType = "member"
	SubjectTypeProject        SubjectType = "project"
	SubjectTypeTask           SubjectType = "task"
	SubjectTypeLeave          SubjectType = "leave"
	SubjectTypeAbsence        SubjectType = "absence"
	SubjectTypeLeaveType      SubjectType = "leaveType"
	SubjectTypeLeaveBalance   SubjectType = "leaveBalance"
	SubjectTypeCalendar       SubjectType = "calendar"
	SubjectTypeTimeEntry      SubjectType = "timeEntry"
	SubjectTypeTimesheet      SubjectType = "timesheet"
	SubjectTypeExpense        SubjectType = "expense"
	SubjectTypeApproval       SubjectType = "approval"
	SubjectTypeWorkflow       SubjectType = "workflow"
	SubjectTypeAutomationRule SubjectType = "automationRule"
	SubjectTypeOnboarding     SubjectType = "onboarding"
	SubjectTypeReview         SubjectType = "review"
	SubjectTypeReviewCycle    SubjectType = "reviewCycle"
	SubjectTypeNotification   SubjectType = "notification"
)
