package database

import (
	"time"

	"crewline/internal/apperror"
)

// GetNextUpdatedAt returns a version after previous, also when the clock of another replica was ahead of now.
func GetNextUpdatedAt(now, previous time.Time) time.Time {
	if now.After(previous) {
		return now
	}
	return previous.Add(time.Microsecond)
}

// RequireCurrentVersion refuses an edit that was based on an older version. A nil loadedAt skips the check.
func RequireCurrentVersion(resource string, loadedAt *time.Time, updatedAt time.Time) error {
	if loadedAt != nil && !loadedAt.Equal(updatedAt) {
		return apperror.Stale(resource)
	}
	return nil
}
