package database

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
)

// GetNextUpdatedAt returns a version after previous, also when the clock of another replica was ahead of now.
func GetNextUpdatedAt(now, previous time.Time) time.Time {
	if now.After(previous) {
		return now
	}
	return previous.Add(time.Microsecond)
}

// BuildNextUpdatedAt is GetNextUpdatedAt as an SQL expression on the updated row.
func BuildNextUpdatedAt(now time.Time) clause.Expr {
	return gorm.Expr("greatest(?, updated_at + interval '1 microsecond')", now)
}

// RequireCurrentVersion refuses an edit that was based on an older version. A nil loadedAt skips the check.
func RequireCurrentVersion(resource string, loadedAt *time.Time, updatedAt time.Time) error {
	if loadedAt != nil && !loadedAt.Equal(updatedAt) {
		return apperror.Stale(resource)
	}
	return nil
}
