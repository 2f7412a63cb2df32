// Package project manages projects, their members, tasks and comments.
package project

import (
	"time"

	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
)

var (
	errProjectArchived = apperror.Refused("project_archived", "the project is archived")
	errTaskArchived    = apperror.Refused("task_archived", "the task is archived")
	errMemberInactive  = apperror.Refused("member_not_assignable", "the member is deactivated")
)

// Service holds the use cases of projects and tasks.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// getNextUpdatedAt returns a version after previous, also when the clock of another replica was ahead.
func getNextUpdatedAt(actor auth.Actor, previous time.Time) time.Time {
	if actor.Now.After(previous) {
		return actor.Now
	}
	return previous.Add(time.Microsecond)
}

// requireCurrentVersion refuses an edit that was based on an older version. A nil loadedAt skips the check.
func requireCurrentVersion(resource string, loadedAt *time.Time, updatedAt time.Time) error {
	if loadedAt != nil && !loadedAt.Equal(updatedAt) {
		return apperror.Stale(resource)
	}
	return nil
}

func isSameValue[Value comparable](first, second *Value) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
