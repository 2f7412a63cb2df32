package account

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/mail"
	"crewline/internal/mailaddress"
	"crewline/internal/model"
)

const (
	resetCodeLifetime = 30 * time.Minute
	// The window is no longer than a code's lifetime, so an account at the limit has a valid code in its inbox.
	maxResetEmails   = 5
	resetEmailWindow = 15 * time.Minute
)

// PasswordResetInput sets a new password with an emailed code.
type PasswordResetInput struct {
	Email    string
	Code     string
	Password string
}

// RequestPasswordReset emails a single-use code. Its result is the same for an unknown email.
func (s *Service) RequestPasswordReset(ctx context.Context, actor auth.Actor, email string) error {
	db, email := s.db.WithContext(ctx), mailaddress.Normalize(email)
	limit := auth.RateLimit{Key: "reset email to " + email, MaxAttempts: maxResetEmails, Window: resetEmailWindow}
	if err := limit.CountAttempt(db, actor.Now); err != nil {
		return err
	}
	user, err := fetchUserByEmail(db, email)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error { return sendResetCode(tx, user, actor.Now) })
}

// ResetPassword sets the password, ends every auth session and returns the token of a new one.
func (s *Service) ResetPassword(ctx context.Context, actor auth.Actor, input PasswordResetInput) (string, error) {
	email := mailaddress.Normalize(input.Email)
	codeTarget := "reset code of " + email
	if err := auth.CountResetCodeGuess(s.db.WithContext(ctx), actor, codeTarget); err != nil {
		return "", err
	}
	passwordHash, err := s.hashPassword(input.Password, "password")
	if err != nil {
		return "", err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (string, error) {
		user, err := lockUserByResetCode(tx, email, input.Code, actor.Now)
		if err != nil {
			return "", err
		}
		if err := storePassword(tx, user.ID, passwordHash, uuid.Nil); err != nil {
			return "", err
		}
		for _, target := range []string{codeTarget, getPasswordTarget(email)} {
			if err := auth.ClearGuesses(tx, actor, target); err != nil {
				return "", err
			}
		}
		return s.startSessionUnlessDeactivated(tx, actor, user)
	})
}

func sendResetCode(tx *gorm.DB, user model.User, now time.Time) error {
	code := auth.GenerateCode()
	reset := model.PasswordReset{UserID: user.ID, CodeHash: hashResetCode(code), ExpiresAt: now.Add(resetCodeLifetime)}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return err
	}
	email := mail.NewEmail(user.Email, user.Language, "email.passwordReset", i18n.Params{
		"name":    user.DisplayName,
		"code":    code,
		"minutes": int(resetCodeLifetime.Minutes()),
	})
	email.Lifetime = resetCodeLifetime
	return mail.Queue(tx, now, email)
}

// lockUserByResetCode reads the code after taking the lock, so only one of two concurrent resets finds it.
func lockUserByResetCode(tx *gorm.DB, email, typedCode string, now time.Time) (model.User, error) {
	user, err := fetchUserByEmail(tx.Scopes(database.ForUpdate), email)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return model.User{}, errInvalidResetCode
	}
	if err != nil {
		return model.User{}, err
	}
	isValid, err := database.Exists(tx.Model(&model.PasswordReset{}).
		Where("user_id = ? AND code_hash = ? AND expires_at > ?", user.ID, hashResetCode(auth.NormalizeCode(typedCode)), now))
	if err == nil && !isValid {
		return model.User{}, errInvalidResetCode
	}
	return user, err
}

func hashResetCode(code string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(code))) }
