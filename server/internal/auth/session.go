package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/model"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval keeps the renewal of an active session to one write a day.
	sessionRenewalInterval = 24 * time.Hour
)

// CodeMemberDeactivated refuses the token and the sign-in of a deactivated member.
const CodeMemberDeactivated = "member_deactivated"

var errUnauthenticated = apperror.New(apperror.KindUnauthenticated, apperror.CodeUnauthenticated, "the bearer token is missing, invalid or revoked")

const actorQuery = `
	SELECT auth_sessions.expires_at, users.id, users.language, coalesce(members.display_name, users.display_name),
		members.id, members.org_id, coalesce(members.role, ''), coalesce(members.status, ''),
		coalesce(organizations.currency, ''), coalesce(organizations.time_zone, 'UTC')
	FROM auth_sessions
	JOIN users ON users.id = auth_sessions.user_id
	LEFT JOIN members ON members.user_id = users.id
	LEFT JOIN organizations ON organizations.id = members.org_id
	WHERE auth_sessions.id = ? AND auth_sessions.expires_at > ?`

// Authenticator issues and checks bearer tokens. A token only names an auth session:
// the stored row decides whether it is valid, so a revocation takes effect at once.
type Authenticator struct {
	db     *gorm.DB
	secret []byte
	parser *jwt.Parser
}

// NewAuthenticator returns an Authenticator that signs tokens with secret.
func NewAuthenticator(db *gorm.DB, secret string) *Authenticator {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	return &Authenticator{db: db, secret: []byte(secret), parser: parser}
}

// StartSession stores a new auth session for the user and returns its token.
func (a *Authenticator) StartSession(tx *gorm.DB, userID uuid.UUID, now time.Time) (string, error) {
	session := model.AuthSession{ID: model.NewID(), UserID: userID, ExpiresAt: now.Add(sessionLifetime), CreatedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create auth session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: userID.String(), IssuedAt: jwt.NewNumericDate(now)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(a.secret)
}

// Authenticate returns the actor of token with their current role, and extends the auth session.
func (a *Authenticator) Authenticate(ctx context.Context, token string, now time.Time) (Actor, error) {
	sessionID, err := a.parseSessionID(token)
	if err != nil {
		return Actor{}, errUnauthenticated
	}

	db := a.db.WithContext(ctx)
	actor := Actor{SessionID: sessionID, Now: now}
	var expiresAt time.Time
	var status model.MemberStatus
	var timeZone string
	err = db.Raw(actorQuery, sessionID, now).Row().Scan(&expiresAt, &actor.UserID, &actor.Language, &actor.DisplayName,
		&actor.MemberID, &actor.OrgID, &actor.Role, &status, &actor.Currency, &timeZone)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Actor{}, errUnauthenticated
	case err != nil:
		return Actor{}, fmt.Errorf("load auth session: %w", err)
	case status == model.MemberStatusDeactivated:
		return Actor{}, apperror.New(apperror.KindUnauthenticated, CodeMemberDeactivated, "the member is deactivated")
	}
	actor.Location = loadLocationOrUTC(timeZone)
	actor.DeviceLocation = actor.Location

	if renewedExpiry := now.Add(sessionLifetime); renewedExpiry.Sub(expiresAt) > sessionRenewalInterval {
		if err := db.Model(&model.AuthSession{ID: sessionID}).Update("expires_at", renewedExpiry).Error; err != nil {
			return Actor{}, fmt.Errorf("renew auth session: %w", err)
		}
	}
	return actor, nil
}

func (a *Authenticator) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	if _, err := a.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return a.secret, nil }); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// RevokeSession ends one auth session.
func RevokeSession(tx *gorm.DB, sessionID uuid.UUID) error {
	return tx.Where("id = ?", sessionID).Delete(&model.AuthSession{}).Error
}

// RevokeOtherSessions ends the user's auth sessions except keptSessionID. With uuid.Nil it ends them all.
func RevokeOtherSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	return tx.Where("user_id = ? AND id <> ?", userID, keptSessionID).Delete(&model.AuthSession{}).Error
}
