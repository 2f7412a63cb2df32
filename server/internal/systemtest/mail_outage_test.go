package systemtest_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/mail/smtptest"
)

// startMailServer empties the outbox of the fixture's own invitations, and returns the settings of a process.
func (f *fixture) startMailServer() (*smtptest.Server, []string) {
	f.executeSQL("DELETE FROM outbox_emails")
	mailServer := smtptest.StartServer(f.t)
	return mailServer, []string{"SMTP_URL=smtp://crewline:" + smtpPassword + "@" + mailServer.Address, "MAIL_FROM=crewline@example.com"}
}

func (f *fixture) waitForRecipients(mailServer *smtptest.Server) []string {
	apitest.WaitUntil(f.t, "the outbox is empty", func() bool { return f.countRows("outbox_emails") == 0 })
	var recipients []string
	for _, message := range mailServer.ListMessages() {
		recipients = append(recipients, message.Recipients...)
	}
	return recipients
}

func TestEmailOfAMailOutageIsSentAfterItAndAfterACrash(t *testing.T) {
	f := newFixture(t)
	mailServer, settings := f.startMailServer()
	mailServer.IsDown.Store(true)
	replica := f.startReplica(settings...)

	replica.connect(f.Owner).Post("/invites", apitest.JSON{"email": "ana@example.com"}).RequireSuccess()
	replica.waitForLog("email not sent", 1)
	replica.kill()
	f.startReplica(settings...)
	mailServer.IsDown.Store(false)

	assert.Equal(t, []string{"ana@example.com"}, f.waitForRecipients(mailServer))
}

func TestTwoReplicasSendEachEmailOnce(t *testing.T) {
	f := newFixture(t)
	mailServer, settings := f.startMailServer()
	var expected []string
	for index := range 30 {
		expected = append(expected, fmt.Sprintf("invited%d@example.com", index))
		f.Owner.Post("/invites", apitest.JSON{"email": expected[index]}).RequireSuccess()
	}

	// Each replica has sent the first email of a batch, and not yet deleted it, when the barrier opens.
	barrier := f.BlockWrites("outbox_emails")
	f.startReplica(settings...)
	f.startReplica(settings...)
	barrier.WaitForBlocked(2)
	barrier.Release()

	assert.ElementsMatch(t, expected, f.waitForRecipients(mailServer))
}
