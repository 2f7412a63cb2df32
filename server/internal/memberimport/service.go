// Package memberimport imports people from CSV and xlsx files.
package memberimport

import "gorm.io/gorm"

// Service implements the operations on people imports.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
