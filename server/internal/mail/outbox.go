// Package mail queues email in the caller's transaction and delivers it in the background.
package mail

import (
	"cmp"
	"strings"
	"time"

	"gorm.io/gorm"

	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
)

const defaultLifetime = 72 * time.Hour

// Email is a plain-text message to one address.
type Email struct {
	To      string
	Subject string
	Body    string
	// Lifetime is how long delivery is retried. Zero means three days.
	Lifetime time.Duration
}

// NewEmail renders the messages "<key>.subject" and "<key>.body" in language.
func NewEmail(to string, language model.Language, key string, params i18n.Params) Email {
	return Email{
		To:      to,
		Subject: i18n.Translate(language, key+".subject", params),
		Body:    i18n.Translate(language, key+".body", params),
	}
}

// Queue stores emails in the outbox, so they are sent only if tx commits.
func Queue(tx *gorm.DB, now time.Time, emails ...Email) error {
	rows := make([]model.OutboxEmail, len(emails))
	for index, email := range emails {
		rows[index] = model.OutboxEmail{
			ID:            model.NewID(),
			Recipient:     email.To,
			Subject:       joinLines(email.Subject),
			Body:          email.Body,
			NextAttemptAt: now,
			ExpiresAt:     now.Add(cmp.Or(email.Lifetime, defaultLifetime)),
			CreatedAt:     now,
		}
	}
	return database.InsertRows(tx, rows)
}

// Discard deletes the undelivered email to address, for an account that is being erased.
func Discard(tx *gorm.DB, address string) error {
	return tx.Where("recipient = ?", address).Delete(&model.OutboxEmail{}).Error
}

// joinLines keeps a line break in users' text from ending a header.
func joinLines(text string) string { return strings.Join(strings.Fields(text), " ") }
