package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"crewline/internal/model"
)

// DeleteExpired removes the auth sessions, reset codes, known addresses and rate-limit counters that have expired by now.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	for _, table := range []any{&model.AuthSession{}, &model.PasswordReset{}, &model.KnownAddress{}, &model.RateLimit{}} {
		if err := db.Where("expires_at <= ?", now).Delete(table).Error; err != nil {
			return fmt.Errorf("delete expired %T rows: %w", table, err)
		}
	}
	return nil
}
