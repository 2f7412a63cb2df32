// Package automation stores automation rules and runs them.
package automation

import "gorm.io/gorm"

// Service implements the operations on automation rules.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
