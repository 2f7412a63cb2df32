// Package dataexport exports all of an organization's data.
package dataexport

import "gorm.io/gorm"

// Service implements the operations on data exports.
type Service struct {
	db               *gorm.DB
	storageDirectory string
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB, storageDirectory string) *Service {
	return &Service{db: db, storageDirectory: storageDirectory}
}
