package filestore

import (
	"errors"
	"os"
	"path"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

// ListFilesModifiedBefore returns the paths of the files of orgID that were last written before cutoff.
func (s *Store) ListFilesModifiedBefore(orgID uuid.UUID, cutoff time.Time) ([]string, error) {
	entries, err := os.ReadDir(s.getOrganizationDirectory(orgID))
	if errors.Is(err, os.ErrNotExist) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	var relativePaths []string
	for _, entry := range entries {
		info, err := entry.Info()
		if errors.Is(err, os.ErrNotExist) {
			continue
		}
		if err != nil {
			return nil, err
		}
		if info.Mode().IsRegular() && info.ModTime().Before(cutoff) {
			relativePaths = append(relativePaths, path.Join(orgID.String(), entry.Name()))
		}
	}
	return relativePaths, nil
}

// RemoveOrganization deletes every file of orgID.
func (s *Store) RemoveOrganization(orgID uuid.UUID) error {
	return os.RemoveAll(s.getOrganizationDirectory(orgID))
}

func (s *Store) getOrganizationDirectory(orgID uuid.UUID) string {
	return filepath.Join(s.directory, orgID.String())
}
