package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
)

// HolidayCalendar is the set of holidays of one location.
type HolidayCalendar struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Name      string
	IsDefault bool
}

// Holiday is a non-working date in a holiday calendar.
type Holiday struct {
	ID         uuid.UUID
	CalendarID uuid.UUID
	Date       civil.Date
	Name       string
}

// CalendarAssignment replaces the organization's default holiday calendar for a member.
type CalendarAssignment struct {
	MemberID   uuid.UUID `gorm:"primaryKey"`
	CalendarID uuid.UUID
}

// WorkSchedule sets working weekdays and hours from a date, for the organization when MemberID is nil.
type WorkSchedule struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	MemberID      *uuid.UUID
	EffectiveFrom civil.Date
	Weekdays      []int `gorm:"serializer:json"`
	HoursPerDay   decimal.Decimal
}
