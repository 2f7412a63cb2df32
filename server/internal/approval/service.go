// Package approval routes leave requests, expense claims and timesheets through their workflow's steps.
package approval

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// Subject is a kind of request. Its methods run in the transaction of the decision,
// after the permission check, and publish the request's own live event.
type Subject interface {
	// Lock takes the request's row locks, which always precede the lock on its approval row.
	Lock(tx *gorm.DB, actor auth.Actor, subjectID uuid.UUID) error
	// Advance records that the request now waits at step.
	Advance(tx *gorm.DB, actor auth.Actor, subjectID uuid.UUID, step int) error
	// Approve applies the approval of the last step. An error rolls the decision back.
	Approve(tx *gorm.DB, actor auth.Actor, subjectID uuid.UUID) error
	// Reject ends the request as rejected.
	Reject(tx *gorm.DB, actor auth.Actor, subjectID uuid.UUID) error
}

// Subjects holds the implementation of each request type.
type Subjects map[model.SubjectType]Subject

// Service serves the inbox, decisions and workflows.
type Service struct {
	db       *gorm.DB
	subjects Subjects
}

// NewService returns a Service on db that decides the given subjects.
func NewService(db *gorm.DB, subjects Subjects) *Service {
	return &Service{db: db, subjects: subjects}
}
