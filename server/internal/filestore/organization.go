package filestore

import (
	"os"

	"github.com/google/uuid"
)

// RemoveOrganization deletes every file that NewPath placed under orgID.
func (s *Store) RemoveOrganization(orgID uuid.UUID) error {
	directory, err := s.resolvePath(orgID.String())
	if err != nil {
		return err
	}
	return os.RemoveAll(directory)
}
