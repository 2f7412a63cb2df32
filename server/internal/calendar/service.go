// Package calendar holds holidays and work schedules, and tells on which dates a member works.
//
// A change to either must recalculate leave in the same transaction. The functions that write
// therefore take a transaction and check no role: planning.Service wraps them and does both.
package calendar

import "gorm.io/gorm"

// Service reads holiday calendars and work schedules.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that reads from db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }
