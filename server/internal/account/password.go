package account

import (
	"errors"

	"golang.org/x/crypto/bcrypt"

	"crewline/internal/apperror"
)

// maxPasswordBytes is the most that bcrypt reads. The contract's maxLength counts characters instead.
const maxPasswordBytes = 72

// hashPassword reports a password that is too long at field. It is slow, so call it outside a transaction.
func (s *Service) hashPassword(password, field string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.InvalidField(field, apperror.FieldTooLong)
	}
	return string(hash), err
}

func matchesHash(password, hash string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}

// getPasswordTarget names an account's password for the guess limits.
func getPasswordTarget(email string) string { return "password of " + email }
