package model

import (
	"time"

	"github.com/google/uuid"
)

// Language is the language of a User.
type Language string

// Values of Language.
const (
	LanguageEn Language = "en"
	LanguageEs Language = "es"
	LanguageDe Language = "de"
)

// User is a login, which belongs to at most one organization.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	DisplayName  string
	Language     Language
	CreatedAt    time.Time `gorm:"autoCreateTime:false"`
}

// AuthSession is one sign-in; a token is valid while its row exists.
type AuthSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}

// PasswordReset is the outstanding reset code of a user.
type PasswordReset struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	CodeHash  string
	ExpiresAt time.Time
}

// KnownAddress is a client address from which a user has signed in.
type KnownAddress struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	AddressHash string    `gorm:"primaryKey"`
	ExpiresAt   time.Time
}

// RateLimit counts attempts under one key until ExpiresAt.
type RateLimit struct {
	Key          string `gorm:"primaryKey"`
	AttemptCount int
	ExpiresAt    time.Time
}

// Organization is the tenant that scopes every other record.
type Organization struct {
	ID        uuid.UUID
	Name      string
	TimeZone  string
	Currency  string
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}
