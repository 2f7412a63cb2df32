package mail

import (
	"gorm.io/gorm"

	"crewline/internal/model"
)

// Discard deletes the undelivered email to address, for an account that is being erased.
func Discard(tx *gorm.DB, address string) error {
	return tx.Where("recipient = ?", address).Delete(&model.OutboxEmail{}).Error
}
