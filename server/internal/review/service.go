// Package review runs performance review cycles.
//
// Writes take their locks in the order organization, cycle, review.
package review

import (
	"gorm.io/gorm"
)

const (
	cycleResource  = "review cycle"
	reviewResource = "review"
)

// Service implements the operations on review cycles and reviews.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
