// Package expense manages expense claims, receipts and reimbursements.
package expense

import (
	"gorm.io/gorm"

	"crewline/internal/filestore"
)

// Service implements the operations on expense claims.
type Service struct {
	db    *gorm.DB
	files *filestore.Store
}

// NewService returns a Service that works on db and keeps receipts in files.
func NewService(db *gorm.DB, files *filestore.Store) *Service {
	return &Service{db: db, files: files}
}
