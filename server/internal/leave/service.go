// Package leave manages leave types, balances and requests.
package leave

import "gorm.io/gorm"

// Service implements the operations on leave.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
