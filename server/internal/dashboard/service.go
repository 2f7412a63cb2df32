// Package dashboard computes the figures of the Home screen.
package dashboard

import "gorm.io/gorm"

// Service implements the operations on the dashboard.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
