// Package report computes the hours, leave, expense and headcount reports.
package report

import "gorm.io/gorm"

// Service implements the operations on reports.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
