package mail_test

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/mail"
	"crewline/internal/mail/smtptest"
	"crewline/internal/model"
)

const fromAddress = "Crewline <crewline@example.com>"

var codeEmail = mail.Email{To: "ana@example.com", Subject: "Dein Code für Crewline", Body: "Grüße, 李明: K7M2QX9P"}

type fixture struct {
	t      *testing.T
	db     *gorm.DB
	smtp   *smtptest.Server
	sender *mail.Sender
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, db: apitest.NewServer(t).DB, smtp: smtptest.StartServer(t)}
	f.useSMTPURL("smtp://" + f.smtp.Address)
	return f
}

func (f *fixture) useSMTPURL(smtpURL string) {
	sender, err := mail.NewSender(f.db, smtpURL, fromAddress)
	require.NoError(f.t, err)
	f.sender = sender
}

func (f *fixture) queueEmails(emails ...mail.Email) {
	require.NoError(f.t, mail.Queue(f.db, apitest.StartTime, emails...))
}

func (f *fixture) sendAfter(delay time.Duration) {
	require.NoError(f.t, f.sender.SendDue(f.t.Context(), apitest.StartTime.Add(delay)))
}

func (f *fixture) listQueuedRecipients() []string {
	var recipients []string
	require.NoError(f.t, f.db.Model(&model.OutboxEmail{}).Pluck("recipient", &recipients).Error)
	return recipients
}

func TestEmailArrivesWithItsTextIntact(t *testing.T) {
	f := newFixture(t)
	f.queueEmails(codeEmail)

	f.sendAfter(0)

	require.Len(t, f.smtp.ListMessages(), 1)
	message := f.smtp.ListMessages()[0]
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	require.Equal(t, []string{codeEmail.To}, message.Recipients)
	require.Equal(t, codeEmail.Subject, subject)
	require.Contains(t, string(body), codeEmail.Body)
}

func TestSentEmailLeavesOutbox(t *testing.T) {
	f := newFixture(t)
	f.queueEmails(codeEmail)

	f.sendAfter(0)

	require.Empty(t, f.listQueuedRecipients())
}

func TestEmailOfRolledBackTransactionIsNotSent(t *testing.T) {
	f := newFixture(t)
	errRollback := errors.New("roll back")
	err := f.db.Transaction(func(tx *gorm.DB) error { return errors.Join(mail.Queue(tx, apitest.StartTime, codeEmail), errRollback) })
	require.ErrorIs(t, err, errRollback)

	f.sendAfter(0)

	require.Empty(t, f.smtp.ListMessages())
}

func TestEmailIsSentOnceAfterServerComesBack(t *testing.T) {
	f := newFixture(t)
	f.smtp.IsDown.Store(true)
	f.queueEmails(codeEmail)
	f.sendAfter(0)
	f.sendAfter(time.Hour)
	require.Empty(t, f.smtp.ListMessages())

	f.smtp.IsDown.Store(false)
	f.sendAfter(2 * time.Hour)
	f.sendAfter(3 * time.Hour)

	require.Len(t, f.smtp.ListMessages(), 1)
}

func TestRetryWaitsForItsDelay(t *testing.T) {
	f := newFixture(t)
	f.smtp.IsDown.Store(true)
	f.queueEmails(codeEmail)
	f.sendAfter(0)
	f.smtp.IsDown.Store(false)

	f.sendAfter(time.Second)

	require.Empty(t, f.smtp.ListMessages())
}

func TestExpiredEmailIsDiscardedUnsent(t *testing.T) {
	f := newFixture(t)
	email := codeEmail
	email.Lifetime = 30 * time.Minute
	f.queueEmails(email)

	f.sendAfter(email.Lifetime)

	require.Empty(t, f.smtp.ListMessages())
	require.Empty(t, f.listQueuedRecipients())
}

func TestOutboxIsEmptiedWhenMailIsNotConfigured(t *testing.T) {
	f := newFixture(t)
	f.useSMTPURL("")
	f.queueEmails(codeEmail)

	f.sendAfter(0)

	require.Empty(t, f.listQueuedRecipients())
}

func TestOnlyTemporaryRefusalStaysQueued(t *testing.T) {
	f := newFixture(t)
	f.queueEmails(mail.Email{To: smtptest.UnknownMailbox}, mail.Email{To: "no address"}, mail.Email{To: smtptest.FullMailbox}, codeEmail)

	f.sendAfter(0)

	require.Len(t, f.smtp.ListMessages(), 1)
	require.Equal(t, []string{smtptest.FullMailbox}, f.listQueuedRecipients())
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	f := newFixture(t)
	f.queueEmails(mail.Email{To: "ana@example.com", Subject: "Join Acme\r\nBcc: eve@example.com"})

	f.sendAfter(0)

	header := f.smtp.ListMessages()[0].Header
	require.Equal(t, "Join Acme Bcc: eve@example.com", header.Get("Subject"))
	require.Empty(t, header.Get("Bcc"))
}

func TestConcurrentSendersSendEachEmailOnce(t *testing.T) {
	const emailCount = 70
	f := newFixture(t)
	for index := range emailCount {
		f.queueEmails(mail.Email{To: fmt.Sprintf("person%d@example.com", index)})
	}

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return f.sender.SendDue(t.Context(), apitest.StartTime) })
	}

	require.NoError(t, group.Wait())
	require.Len(t, f.smtp.ListMessages(), emailCount)
}

func TestCredentialsOfURLAreUsed(t *testing.T) {
	f := newFixture(t)
	f.useSMTPURL("smtp://mailer:p%40ss@" + f.smtp.Address)
	f.queueEmails(codeEmail)

	f.sendAfter(0)

	require.Equal(t, "mailer p@ss", f.smtp.ListMessages()[0].Credentials)
}

func TestInvalidURLIsRefusedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"http://mailer:secret@localhost", "smtp://mailer:secret@", "smtp://mailer:secret@localhost:port"} {
		_, err := mail.NewSender(nil, smtpURL, fromAddress)

		require.ErrorContains(t, err, "SMTP_URL")
		require.NotContains(t, err.Error(), "secret")
	}
}
