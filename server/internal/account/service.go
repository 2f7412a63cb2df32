// Package account manages logins, passwords and organizations.
package account

import (
	"sync"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/filestore"
)

// Service implements the operations on accounts and organizations.
type Service struct {
	db            *gorm.DB
	authenticator *auth.Authenticator
	bcryptCost    int
	files         *filestore.Store
	getDummyHash  func() (string, error)
}

// NewService returns a Service that works on db and hashes passwords at bcryptCost.
func NewService(db *gorm.DB, authenticator *auth.Authenticator, bcryptCost int, files *filestore.Store) *Service {
	s := &Service{db: db, authenticator: authenticator, bcryptCost: bcryptCost, files: files}
	s.getDummyHash = sync.OnceValues(func() (string, error) { return s.hashPassword(auth.GenerateCode(), "password") })
	return s
}
