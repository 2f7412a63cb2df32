package account

import (
	"context"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/mailaddress"
	"crewline/internal/model"
)

// SignUpInput describes a new account.
type SignUpInput struct {
	Email       string
	Password    string
	DisplayName string
	Language    model.Language
}

// SignUp creates an account and returns the token of its first auth session.
func (s *Service) SignUp(ctx context.Context, actor auth.Actor, input SignUpInput) (string, error) {
	passwordHash, err := s.hashPassword(input.Password, "password")
	if err != nil {
		return "", err
	}
	user := model.User{
		ID:           model.NewID(),
		Email:        mailaddress.Normalize(input.Email),
		PasswordHash: passwordHash,
		DisplayName:  strings.TrimSpace(input.DisplayName),
		Language:     input.Language,
		CreatedAt:    actor.Now,
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (string, error) {
		err := tx.Create(&user).Error
		if database.ViolatesConstraint(err, "users_email_key") {
			return "", errEmailTaken
		}
		if err != nil {
			return "", err
		}
		return s.startSession(tx, actor, user)
	})
}

// SignIn checks the credentials and returns the token of a new auth session.
func (s *Service) SignIn(ctx context.Context, actor auth.Actor, email, password string) (string, error) {
	user, err := s.verifyCredentials(s.db.WithContext(ctx), actor, mailaddress.Normalize(email), password)
	if err != nil {
		return "", err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (string, error) {
		// The share lock orders this against a password change, which must revoke every session of the old password.
		isPasswordCurrent, err := database.Exists(tx.Model(&model.User{}).
			Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash).
			Clauses(clause.Locking{Strength: clause.LockingStrengthShare}))
		if err != nil {
			return "", err
		}
		if !isPasswordCurrent {
			return "", errInvalidCredentials
		}
		return s.startSessionUnlessDeactivated(tx, actor, user)
	})
}

// SignOut ends the actor's auth session.
func (s *Service) SignOut(ctx context.Context, actor auth.Actor) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := auth.RevokeSession(tx, actor.SessionID); err != nil {
			return err
		}
		return live.Reauthenticate(tx, actor.UserID)
	})
}

// verifyCredentials takes the same time and counts a guess whether or not the account exists.
func (s *Service) verifyCredentials(db *gorm.DB, actor auth.Actor, email, password string) (model.User, error) {
	if err := s.countPasswordGuess(db, actor, email); err != nil {
		return model.User{}, err
	}
	user, err := fetchUserByEmail(db, email)
	isUnknownEmail := apperror.HasKind(err, apperror.KindNotFound)
	if isUnknownEmail {
		user.PasswordHash, err = s.getDummyHash()
	}
	if err != nil {
		return model.User{}, err
	}
	if !matchesHash(password, user.PasswordHash) || isUnknownEmail {
		return model.User{}, errInvalidCredentials
	}
	return user, auth.ClearGuesses(db, actor, getPasswordTarget(email))
}

// countPasswordGuess exempts an address from which the account has signed in from the limit for all addresses,
// so that guessing from many others does not lock out the account's owner.
func (s *Service) countPasswordGuess(db *gorm.DB, actor auth.Actor, email string) error {
	isKnownAddress, err := s.authenticator.IsKnownAddress(db, actor, email)
	if err != nil {
		return err
	}
	if isKnownAddress {
		return auth.CountGuessOfAddress(db, actor, getPasswordTarget(email))
	}
	return auth.CountGuess(db, actor, getPasswordTarget(email))
}

func (s *Service) startSession(tx *gorm.DB, actor auth.Actor, user model.User) (string, error) {
	if err := s.authenticator.RememberAddress(tx, actor, user.ID); err != nil {
		return "", err
	}
	return s.authenticator.StartSession(tx, user.ID, actor.Now)
}

func (s *Service) startSessionUnlessDeactivated(tx *gorm.DB, actor auth.Actor, user model.User) (string, error) {
	isDeactivated, err := database.Exists(tx.Model(&model.Member{}).
		Where("user_id = ? AND status = ?", user.ID, model.MemberStatusDeactivated))
	if err != nil {
		return "", err
	}
	if isDeactivated {
		return "", errMemberDeactivated
	}
	return s.startSession(tx, actor, user)
}

func fetchUserByEmail(db *gorm.DB, email string) (model.User, error) {
	return database.FetchOne[model.User](db.Where("email = ?", email), "user")
}

func fetchOwnUser(db *gorm.DB, actor auth.Actor) (model.User, error) {
	return database.FetchOne[model.User](db.Where("id = ?", actor.UserID), "user")
}
