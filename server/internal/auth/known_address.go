package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/model"
)

const knownAddressLifetime = 365 * 24 * time.Hour

// RememberAddress records that the user has proved their identity from the actor's address.
func (a *Authenticator) RememberAddress(tx *gorm.DB, actor Actor, userID uuid.UUID) error {
	address := model.KnownAddress{UserID: userID, AddressHash: a.hashAddress(actor), ExpiresAt: actor.Now.Add(knownAddressLifetime)}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&address).Error
}

// IsKnownAddress reports whether the account of email has signed in from the actor's address.
func (a *Authenticator) IsKnownAddress(db *gorm.DB, actor Actor, email string) (bool, error) {
	var matchCount int64
	err := db.Model(&model.KnownAddress{}).Where("user_id = (SELECT id FROM users WHERE email = ?)", email).
		Where("address_hash = ? AND expires_at > ?", a.hashAddress(actor), actor.Now).Count(&matchCount).Error
	return matchCount > 0, err
}

// hashAddress is keyed, since hashing every IPv4 address would reverse a plain hash.
func (a *Authenticator) hashAddress(actor Actor) string {
	mac := hmac.New(sha256.New, a.secret)
	mac.Write([]byte("address " + formatNetwork(actor.ClientAddress)))
	return hex.EncodeToString(mac.Sum(nil))
}
