// Package member manages an organization's people and their invitations.
package member

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/audit"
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

func newAuditEntry(action audit.Action, memberID uuid.UUID, params audit.Params) audit.Entry {
	return audit.Entry{Action: action, MemberID: memberID, SubjectType: model.SubjectTypeMember, SubjectID: memberID, Params: params}
}
