// Package expense manages expense claims, receipts and reimbursements.
package expense

import "gorm.io/gorm"

// Service implements the operations on expense claims.
type Service struct {
	db               *gorm.DB
	storageDirectory string
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB, storageDirectory string) *Service {
	return &Service{db: db, storageDirectory: storageDirectory}
}
