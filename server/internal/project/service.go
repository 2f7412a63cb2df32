// Package project manages projects, their members, tasks and comments.
package project

import (
	"gorm.io/gorm"

	"crewline/internal/apperror"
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
