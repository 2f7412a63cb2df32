// Package planning relates absences to tasks and workload.
package planning

import "gorm.io/gorm"

// Service implements the operations on absences and workload.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
