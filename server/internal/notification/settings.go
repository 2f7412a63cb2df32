package notification

import (
	"context"
	"slices"

	"gorm.io/gorm"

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
		return database.InsertRows(tx, rows)
	})
}
