// Package budget computes a project's cost against its budget.
package budget

import "gorm.io/gorm"

// Service implements the operations on project budgets.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
