package notification

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// RegisterDeviceToken makes token the push address of the actor's auth session. A token that
// another member registered on the same phone moves to the actor.
func (s *Service) RegisterDeviceToken(ctx context.Context, actor auth.Actor, token string, platform model.Platform) error {
	row := model.DeviceToken{Token: token, MemberID: actor.MemberID, AuthSessionID: actor.SessionID, Platform: platform}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := deleteDeviceTokens(tx, actor); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
}

// UnregisterDeviceToken deletes the push address of the actor's auth session.
func (s *Service) UnregisterDeviceToken(ctx context.Context, actor auth.Actor) error {
	return deleteDeviceTokens(s.db.WithContext(ctx), actor)
}

func deleteDeviceTokens(db *gorm.DB, actor auth.Actor) error {
	return db.Where("auth_session_id = ?", actor.SessionID).Delete(&model.DeviceToken{}).Error
}
