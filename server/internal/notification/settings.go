package notification

import (
	"context"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// ListMutedCategories returns the categories whose alerts and email the actor has turned off.
func (s *Service) ListMutedCategories(ctx context.Context, actor auth.Actor) ([]model.NotificationCategory, error) {
	var categories []model.NotificationCategory
	err := s.db.WithContext(ctx).Model(&model.MutedCategory{}).
		Where("member_id = ?", actor.MemberID).Order("category").Pluck("category", &categories).Error
	return categories, err
}

// SetMutedCategories replaces the actor's muted categories and returns them as stored.
func (s *Service) SetMutedCategories(ctx context.Context, actor auth.Actor, categories []model.NotificationCategory) ([]model.NotificationCategory, error) {
	categories = slices.Compact(slices.Sorted(slices.Values(categories)))
	rows := make([]model.MutedCategory, len(categories))
	for index, category := range categories {
		rows[index] = model.MutedCategory{MemberID: actor.MemberID, Category: category}
	}
	return categories, database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := database.LockMember(tx, actor.OrgID, actor.MemberID); err != nil {
			return err
		}
		if err := tx.Where("member_id = ?", actor.MemberID).Delete(&model.MutedCategory{}).Error; err != nil {
			return err
		}
		return tx.CreateInBatches(rows, insertBatchSize).Error
	})
}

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
