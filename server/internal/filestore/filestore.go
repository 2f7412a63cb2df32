// Package filestore keeps uploaded files in a directory that all replicas share, with one subdirectory per organization.
package filestore

import (
	"errors"
	"fmt"
	"os"
	"path"
	"path/filepath"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// Store holds immutable files. Its paths are slash-separated and relative to its directory.
type Store struct {
	directory string
}

// New returns a Store on directory, which the first write creates.
func New(directory string) *Store {
	return &Store{directory: directory}
}

// NewPath returns a path in the subdirectory of orgID that no other call returns.
func NewPath(orgID uuid.UUID, extension string) string {
	return path.Join(orgID.String(), uuid.NewString()+extension)
}

// WriteFile creates relativePath and returns once the content and its directory entries are on stable storage.
// A failed call leaves no file behind.
func (s *Store) WriteFile(relativePath string, content []byte) error {
	filePath, err := s.resolvePath(relativePath)
	if err != nil {
		return err
	}
	parent := filepath.Dir(filePath)
	if err := os.MkdirAll(parent, directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, writeErr := file.Write(content)
	if err := errors.Join(writeErr, file.Sync(), file.Close(), syncDirectory(parent), syncDirectory(s.directory)); err != nil {
		return errors.Join(err, os.Remove(filePath))
	}
	return nil
}

// ReadFile returns the content of relativePath. The error for an absent file matches fs.ErrNotExist.
func (s *Store) ReadFile(relativePath string) ([]byte, error) {
	filePath, err := s.resolvePath(relativePath)
	if err != nil {
		return nil, err
	}
	return os.ReadFile(filePath)
}

// RemoveFile deletes relativePath. An absent file is no error.
func (s *Store) RemoveFile(relativePath string) error {
	filePath, err := s.resolvePath(relativePath)
	if err != nil {
		return err
	}
	if err := os.Remove(filePath); !errors.Is(err, os.ErrNotExist) {
		return err
	}
	return nil
}

func (s *Store) resolvePath(relativePath string) (string, error) {
	localPath, err := filepath.Localize(relativePath)
	if err != nil {
		return "", fmt.Errorf("relativePath %q is outside the store: %w", relativePath, err)
	}
	return filepath.Join(s.directory, localPath), nil
}

func syncDirectory(directoryPath string) error {
	directory, err := os.Open(directoryPath)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
