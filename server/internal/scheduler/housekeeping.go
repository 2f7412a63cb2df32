package scheduler

import (
	"errors"
	"time"

	"gorm.io/gorm"

	"crewline/internal/model"
	"crewline/internal/notification"
)

// deleteExpiredRows only frees space: each reader of these tables checks the expiry itself.
func deleteExpiredRows(db *gorm.DB, now time.Time) error {
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&model.AuthSession{}).Error,
		db.Where("expires_at <= ?", now).Delete(&model.PasswordReset{}).Error,
		db.Where("expires_at <= ?", now).Delete(&model.RateLimit{}).Error,
		notification.DeleteOldReminders(db, now),
	)
}
