package auth

import (
	"time"

	"gorm.io/gorm"

	"crewline/internal/model"
)

const (
	guessWindow          = 15 * time.Minute
	maxGuessesPerAddress = 10
	maxGuessesPerAccount = 50
	// maxResetCodeGuessesPerAccount finds one of 2^40 codes with a probability below 1 in 100 million.
	maxResetCodeGuessesPerAccount = 10_000
)

// CountGuess records a guess at the secret named by target, such as one account's password.
// One address reaches its own limit long before the limit for all addresses,
// so guessing from it does not lock out the account's owner.
func CountGuess(db *gorm.DB, actor Actor, target string) error {
	return countGuessUpTo(db, actor, target, maxGuessesPerAccount)
}

// CountResetCodeGuess is CountGuess with a far higher limit for all addresses. A reset is how
// the owner clears a blocked sign-in, so the few addresses that block sign-in must not block it too.
func CountResetCodeGuess(db *gorm.DB, actor Actor, target string) error {
	return countGuessUpTo(db, actor, target, maxResetCodeGuessesPerAccount)
}

// CountGuessOfAddress is CountGuess without the limit for all addresses.
func CountGuessOfAddress(db *gorm.DB, actor Actor, target string) error {
	return RateLimit{Key: getAddressKey(actor, target), MaxAttempts: maxGuessesPerAddress, Window: guessWindow}.CountAttempt(db, actor.Now)
}

// ClearGuesses forgets the guesses at target after a correct one.
func ClearGuesses(db *gorm.DB, actor Actor, target string) error {
	keys := []string{hashKey(getAddressKey(actor, target)), hashKey(target)}
	return db.Where("key IN ?", keys).Delete(&model.RateLimit{}).Error
}

func countGuessUpTo(db *gorm.DB, actor Actor, target string, maxPerAccount int) error {
	if err := CountGuessOfAddress(db, actor, target); err != nil {
		return err
	}
	return RateLimit{Key: target, MaxAttempts: maxPerAccount, Window: guessWindow}.CountAttempt(db, actor.Now)
}

func getAddressKey(actor Actor, target string) string {
	return target + " from " + formatNetwork(actor.ClientAddress)
}
