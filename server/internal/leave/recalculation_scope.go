package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/calendar"
	"crewline/internal/civil"
)

// RecalculationScope names the requests that a calendar change can affect. The zero value is all of them.
type RecalculationScope struct {
	// IsEmpty marks a change that moves no working day.
	IsEmpty  bool
	MemberID *uuid.UUID
	// CalendarID keeps the requests of the members who follow that holiday calendar.
	CalendarID *uuid.UUID
	// Date keeps the requests that cover it.
	Date *civil.Date
}

func (s RecalculationScope) applyTo(query *gorm.DB, orgID uuid.UUID) *gorm.DB {
	if s.MemberID != nil {
		query = query.Where("member_id = ?", *s.MemberID)
	}
	if s.CalendarID != nil {
		query = query.Where("member_id IN (?)", calendar.SelectFollowerIDs(query.Session(&gorm.Session{NewDB: true}), orgID, *s.CalendarID))
	}
	if s.Date != nil {
		query = query.Where("start_date <= ? AND end_date >= ?", *s.Date, *s.Date)
	}
	return query
}
