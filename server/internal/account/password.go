package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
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

// ChangePassword sets a new password and ends the actor's other auth sessions.
func (s *Service) ChangePassword(ctx context.Context, actor auth.Actor, currentPassword, newPassword string) error {
	db := s.db.WithContext(ctx)
	if _, err := confirmPassword(db, actor, currentPassword, "currentPassword"); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(newPassword, "newPassword")
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error { return storePassword(tx, actor.UserID, passwordHash, actor.SessionID) })
}

// confirmPassword returns the actor's user if password is theirs, and otherwise an error at field.
// It counts guesses apart from sign-in, so someone else's failed sign-ins do not block it.
func confirmPassword(db *gorm.DB, actor auth.Actor, password, field string) (model.User, error) {
	target := "password confirmation of " + actor.UserID.String()
	if err := auth.CountGuess(db, actor, target); err != nil {
		return model.User{}, err
	}
	user, err := fetchOwnUser(db, actor)
	if err != nil {
		return model.User{}, err
	}
	if !matchesHash(password, user.PasswordHash) {
		return model.User{}, errWrongPassword.WithField(field)
	}
	return user, auth.ClearGuesses(db, actor, target)
}

// storePassword also invalidates the user's reset code and every auth session except keptSessionID.
func storePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.PasswordReset{UserID: userID}).Error; err != nil {
		return err
	}
	if err := auth.RevokeOtherSessions(tx, userID, keptSessionID); err != nil {
		return err
	}
	return live.Reauthenticate(tx, userID)
}
