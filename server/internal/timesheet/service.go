// Package timesheet holds time entries, the timer and the weekly timesheets that lock them.
//
// Every write locks the member's row first, which serializes that member's timers, daily totals and submissions.
package timesheet

import (
	"gorm.io/gorm"
)

// Service holds the use cases of time tracking.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
