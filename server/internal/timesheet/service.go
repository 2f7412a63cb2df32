// Package timesheet records time entries, timers and weekly timesheets.
package timesheet

import "gorm.io/gorm"

// Service implements the operations on time entries and timesheets.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
