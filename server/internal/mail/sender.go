package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/database"
	"crewline/internal/model"
)

const (
	pollInterval = time.Second
	// sendBatchSize is the number of emails per SMTP connection, and the most that a crash can send twice.
	sendBatchSize   = 20
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 5 * time.Minute
)

// errUndeliverable marks a failure that no retry can correct.
var errUndeliverable = errors.New("the email is undeliverable")

// Sender empties the outbox. Every replica runs one; row locks give each email to a single sender.
type Sender struct {
	db *gorm.DB
	// client is nil when mail is not configured.
	client *gomail.Client
	from   *netmail.Address
}

// NewSender returns a sender that delivers through smtpURL, or discards all email when smtpURL is empty.
func NewSender(db *gorm.DB, smtpURL, from string) (*Sender, error) {
	if smtpURL == "" {
		return &Sender{db: db}, nil
	}
	client, err := newSMTPClient(smtpURL)
	if err != nil {
		return nil, err
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an email address: %w", from, err)
	}
	return &Sender{db: db, client: client, from: fromAddress}, nil
}

// Run calls SendDue until ctx ends.
func (s *Sender) Run(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := s.SendDue(ctx, database.Now()); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "process the mail outbox", "error", err)
			}
		}
	}
}

// SendDue attempts each email that is due at now. A sent or expired email is deleted, so no code stays in the table.
func (s *Sender) SendDue(ctx context.Context, now time.Time) error {
	if s.client == nil {
		return s.db.WithContext(ctx).Exec("DELETE FROM outbox_emails").Error
	}
	for ctx.Err() == nil {
		// A shutdown must not roll back the deletion of emails that the SMTP server has accepted.
		hasMore, err := database.Transact(context.WithoutCancel(ctx), s.db, func(tx *gorm.DB) (bool, error) {
			return s.sendBatch(ctx, tx, now)
		})
		if err != nil || !hasMore {
			return err
		}
	}
	return ctx.Err()
}

// sendBatch reports whether another batch is worth attempting at once.
func (s *Sender) sendBatch(ctx context.Context, tx *gorm.DB, now time.Time) (bool, error) {
	var emails []model.OutboxEmail
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("next_attempt_at <= ?", now).Order("next_attempt_at").Limit(sendBatchSize).Find(&emails).Error
	if err != nil || len(emails) == 0 {
		return false, err
	}
	connection, dialErr := s.client.DialToSMTPClientWithContext(ctx)
	if dialErr == nil {
		// The emails' results are known by then, so a failed QUIT changes nothing.
		defer func() { _ = s.client.CloseWithSMTPClient(connection) }()
	}
	for _, email := range emails {
		sendErr := dialErr
		switch {
		case ctx.Err() != nil:
			return false, nil
		case !now.Before(email.ExpiresAt):
			sendErr = fmt.Errorf("%w: it expired after %d attempts", errUndeliverable, email.AttemptCount)
		case dialErr == nil:
			sendErr = s.sendEmail(connection, email)
		}
		if err := recordAttempt(ctx, tx, email, sendErr, now); err != nil {
			return false, err
		}
	}
	return dialErr == nil && len(emails) == sendBatchSize, nil
}

func (s *Sender) sendEmail(connection *smtp.Client, email model.OutboxEmail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.Subject(email.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, email.Body)
	if err := message.To(email.Recipient); err != nil {
		return fmt.Errorf("%w: the recipient is malformed", errUndeliverable)
	}
	err := s.client.SendWithSMTPClient(connection, message)
	if isRecipientRefused(err) {
		return fmt.Errorf("%w: the mailbox does not exist", errUndeliverable)
	}
	if message.IsDelivered() {
		return nil
	}
	return err
}

func recordAttempt(ctx context.Context, tx *gorm.DB, email model.OutboxEmail, sendErr error, now time.Time) error {
	if sendErr == nil {
		return tx.Delete(&email).Error
	}
	slog.WarnContext(ctx, "email not sent", "emailId", email.ID, "error", sendErr)
	if errors.Is(sendErr, errUndeliverable) {
		return tx.Delete(&email).Error
	}
	return tx.Model(&email).Updates(map[string]any{
		"attempt_count":   email.AttemptCount + 1,
		"next_attempt_at": now.Add(getRetryDelay(email.AttemptCount)),
	}).Error
}

// getRetryDelay doubles with each earlier failure, up to maxRetryDelay.
func getRetryDelay(failureCount int) time.Duration {
	delay := firstRetryDelay
	for range failureCount {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}
