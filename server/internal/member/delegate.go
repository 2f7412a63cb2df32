package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// SetDelegate names who decides the actor's approval steps during their leave. A nil delegateID names nobody.
func (s *Service) SetDelegate(ctx context.Context, actor auth.Actor, delegateID *uuid.UUID) (Member, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		if err := LockHierarchy(tx, actor.OrgID); err != nil {
			return Member{}, err
		}
		if err := checkDelegate(tx, actor, delegateID); err != nil {
			return Member{}, err
		}
		if err := updateMember(tx, actor, actor.MemberID, map[string]any{"delegate_id": delegateID}); err != nil {
			return Member{}, err
		}
		if err := approval.Reroute(tx, actor, actor.MemberID); err != nil {
			return Member{}, err
		}
		return Load(tx, actor, actor.MemberID)
	})
}

func checkDelegate(tx *gorm.DB, actor auth.Actor, delegateID *uuid.UUID) error {
	if delegateID == nil {
		return nil
	}
	delegate, err := database.FetchMember(tx, actor.OrgID, *delegateID)
	if err == nil && (delegate.ID == actor.MemberID || delegate.Status != model.MemberStatusActive) {
		return errInvalidDelegate
	}
	return err
}
