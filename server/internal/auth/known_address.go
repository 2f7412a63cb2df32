package auth

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/model"
)

const knownAddressLifetime = 365 * 24 * time.Hour

// RememberAddress records that the user has proved their identity from the actor's address.
func RememberAddress(tx *gorm.DB, actor Actor, userID uuid.UUID) error {
	address := model.KnownAddress{UserID: userID, AddressHash: hashAddress(actor), ExpiresAt: actor.Now.Add(knownAddressLifetime)}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&address).Error
}

// IsKnownAddress reports whether the account of email has signed in from the actor's address.
func IsKnownAddress(db *gorm.DB, actor Actor, email string) (bool, error) {
	var matchCount int64
	err := db.Model(&model.KnownAddress{}).Where("user_id = (SELECT id FROM users WHERE email = ?)", email).
		Where("address_hash = ? AND expires_at > ?", hashAddress(actor), actor.Now).Count(&matchCount).Error
	return matchCount > 0, err
}

func hashAddress(actor Actor) string { return hashKey(formatNetwork(actor.ClientAddress)) }
