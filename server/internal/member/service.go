// Package member manages an organization's people and their invitations.
package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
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

// updateMember writes the columns of changes and announces the change.
func updateMember(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID, changes map[string]any) error {
	changes["updated_at"] = database.BuildNextUpdatedAt(actor.Now)
	if err := tx.Model(&model.Member{ID: memberID}).Updates(changes).Error; err != nil {
		return err
	}
	return publishChange(tx, actor, memberID, live.TypeUpdated)
}

// publishChange addresses everyone, since everyone reads the directory.
func publishChange(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID, eventType live.Type) error {
	return live.Publish(tx, live.Event{
		OrgID:       actor.OrgID,
		Type:        eventType,
		SubjectType: model.SubjectTypeMember,
		SubjectID:   memberID,
		Audience:    live.Everyone(),
	})
}

// changeMember runs change on the locked member if the actor administers the member's role.
func (s *Service) changeMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID, change func(*gorm.DB, auth.Actor, model.Member) error) (Member, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		member, err := lockAdministeredMember(tx, actor, memberID)
		if err != nil {
			return Member{}, err
		}
		if err := change(tx, actor, member); err != nil {
			return Member{}, err
		}
		return Load(tx, actor, memberID)
	})
}

func reauthenticateMember(tx *gorm.DB, member model.Member) error {
	if member.UserID == nil {
		return nil
	}
	return live.Reauthenticate(tx, *member.UserID)
}
