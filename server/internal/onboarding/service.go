// Package onboarding manages checklist templates and the checklists of new hires.
package onboarding

import "gorm.io/gorm"

// Service implements the operations on onboarding checklists.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
