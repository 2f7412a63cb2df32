package systemtest_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

const (
	smtpPassword = "password-of-the-mail-relay"
	newPassword  = "another long passphrase"
)

var codePattern = regexp.MustCompile(`\b[A-Z2-9]{8}\b`)

func assertLogOmits(t *testing.T, p *process, secrets ...string) {
	t.Helper()
	for _, secret := range secrets {
		assert.NotContains(t, p.readLog(), secret)
	}
}

func TestDebugLogHoldsNoSecret(t *testing.T) {
	f := newFixture(t)
	mailServer, settings := f.startMailServer()
	mailServer.IsDown.Store(true)
	replica := f.startReplica(settings...)

	invitee := replica.SignUp("ana@example.com")
	inviteCode := *apitest.Post[openapi.Member](replica.connect(f.Owner), "/invites", apitest.JSON{"email": invitee.Email}).InviteCode
	invitee.MemberID = apitest.Post[openapi.Member](invitee, "/invites/accept", apitest.JSON{"code": inviteCode}).ID
	invitee.OpenEvents().Drain()
	invitee.Post("/leave-requests", f.newLeaveBody(1)).RequireSuccess()
	invitee.Post("/auth/sign-in", apitest.JSON{"email": invitee.Email, "password": newPassword}).RequireStatus(http.StatusUnauthorized)
	invitee.Send(http.MethodPost, "/auth/sign-in", "application/json", []byte(`{"password": "`+newPassword)).RequireStatus(http.StatusBadRequest)
	replica.Anonymous().Post("/auth/request-password-reset", apitest.JSON{"email": f.employee.Email}).RequireSuccess()
	resetCode := codePattern.FindString(f.ListEmails(f.employee.Email)[0].Body)
	replica.Anonymous().Post("/auth/reset-password", apitest.JSON{"email": f.employee.Email, "code": resetCode, "password": newPassword}).RequireSuccess()
	replica.waitForLog("email not sent", 1)

	assertLogOmits(t, replica, apitest.Password, newPassword, smtpPassword, f.Config.JWTSecret, invitee.Token, f.Owner.Token, inviteCode, resetCode, leaveReason)
}

// PostgreSQL reports a violated check together with all values of the row.
func TestLoggedDatabaseErrorHoldsNoValueOfTheRow(t *testing.T) {
	f := newFixture(t)
	invited := apitest.Post[openapi.Member](f.Owner, "/invites", apitest.JSON{"email": "ana@example.com"})
	for _, table := range []string{"users", "members", "leave_requests"} {
		f.executeSQL("ALTER TABLE " + table + " ADD CONSTRAINT always_violated CHECK (false) NOT VALID")
	}
	replica := f.startReplica()

	for _, response := range []*apitest.Response{
		replica.Anonymous().Post("/auth/sign-up", apitest.JSON{"email": "ben@example.com", "password": newPassword, "displayName": "Ben"}),
		replica.connect(f.Owner).UpdateMember(invited.ID, apitest.JSON{"team": "Design"}),
		replica.connect(f.employee).Post("/leave-requests", f.newLeaveBody(1)),
	} {
		response.RequireCode(http.StatusInternalServerError, "internal_error")
	}

	require.Contains(t, replica.readLog(), "always_violated")
	const bcryptPrefix = "$2a$"
	assertLogOmits(t, replica, newPassword, bcryptPrefix, "ben@example.com", *invited.InviteCode, leaveReason, f.employee.Token)
}

func TestStartUpErrorHoldsNoPassword(t *testing.T) {
	f := newFixture(t)

	for _, setting := range []string{
		"DATABASE_URL=postgres://crewline:" + smtpPassword + "@127.0.0.1:port/crewline",
		"DATABASE_URL=postgres://crewline:" + smtpPassword + "@/crewline?host=" + t.TempDir(),
		"SMTP_URL=smtp://crewline:" + smtpPassword + "@127.0.0.1:port",
	} {
		replica := launchProcess(t, f.Server, "serve", "MAIL_FROM=crewline@example.com", setting)

		assert.Equal(t, 1, replica.waitForExit())
		assertLogOmits(t, replica, smtpPassword)
	}
}
