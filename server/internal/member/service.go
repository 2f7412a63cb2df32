// Package member manages an organization's people and their invitations.
package member

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// Service implements the operations on members and invitations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// updateMember writes the columns of changes and stamps updated_at.
func updateMember(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID, changes map[string]any) error {
	changes["updated_at"] = actor.Now
	return tx.Model(&model.Member{ID: memberID}).Updates(changes).Error
}
