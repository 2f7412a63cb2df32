package account_test

import (
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

var codeLinePattern = regexp.MustCompile(`(?m)^[2-9A-HJ-NP-Z]{8}$`)

func requestReset(server *apitest.Server, email string) *apitest.Response {
	return server.Anonymous().Post("/auth/request-password-reset", apitest.JSON{"email": email})
}

func requestResetCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	requestReset(server, email).RequireStatus(204)
	emails := server.ListEmails(email)
	require.NotEmpty(t, emails)
	return codeLinePattern.FindString(emails[len(emails)-1].Body)
}

func resetPassword(server *apitest.Server, email, code string) *apitest.Response {
	return server.Anonymous().Post("/auth/reset-password", apitest.JSON{"email": email, "code": code, "password": newPassword})
}

func changePassword(client *apitest.Client, currentPassword string) *apitest.Response {
	return client.Post("/auth/change-password", apitest.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestResetReplacesPassword(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)

	resetPassword(server, anaEmail, strings.ToLower(requestResetCode(t, server, anaEmail))).RequireStatus(200)

	signIn(ana, anaEmail, apitest.Password).RequireStatus(401)
	signIn(ana, anaEmail, newPassword).RequireStatus(200)
}

func TestResetEndsEarlierSessionsAndStartsOne(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.Owner.OpenEvents()

	response := resetPassword(org.Server, org.Owner.Email, requestResetCode(t, org.Server, org.Owner.Email))

	org.Owner.Get("/me").RequireStatus(401)
	assert.Equal(t, apitest.CloseUnauthenticated, stream.WaitForClose())
	org.Owner.WithToken(apitest.Decode[openapi.Token](response).Token).Get("/me").RequireStatus(200)
}

func TestResetRequestForUnknownEmailSucceedsWithoutMail(t *testing.T) {
	server := apitest.NewServer(t)

	requestReset(server, anaEmail).RequireStatus(204)

	assert.Empty(t, server.ListEmails(anaEmail))
}

func TestResetEmailIsInAccountLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail).Put("/me", apitest.JSON{"displayName": "Ana", "language": "de"}).RequireSuccess()

	requestResetCode(t, server, anaEmail)

	assert.Equal(t, "Dein Code für ein neues Crewline-Passwort", server.ListEmails(anaEmail)[0].Subject)
}

func TestResetCodeWorksOnceUnderConcurrency(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)
	code := requestResetCode(t, server, anaEmail)
	reset := func() *apitest.Response { return resetPassword(server, anaEmail, code) }

	assert.Equal(t, []int{200, 422}, apitest.SortedStatuses(server.RunRace("users", reset, reset)))
}

func TestResetCodeExpiresAfterThirtyMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)
	code := requestResetCode(t, server, anaEmail)

	server.Clock.Advance(30 * time.Minute)

	resetPassword(server, anaEmail, code).RequireFieldError("code", "invalid_reset_code")
}

func TestNewResetCodeReplacesEarlierOne(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)
	earlierCode, laterCode := requestResetCode(t, server, anaEmail), requestResetCode(t, server, anaEmail)

	resetPassword(server, anaEmail, earlierCode).RequireCode(422, "invalid_reset_code")
	resetPassword(server, anaEmail, laterCode).RequireStatus(200)
}

func TestResetCodeIsInvalidForAnotherAccount(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)
	ben := server.SignUp("ben@example.com")

	resetPassword(server, ben.Email, requestResetCode(t, server, anaEmail)).RequireCode(422, "invalid_reset_code")
}

func TestResetDoesNotSignInDeactivatedMember(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	org.Deactivate(employee)

	resetPassword(org.Server, employee.Email, requestResetCode(t, org.Server, employee.Email)).RequireCode(403, "member_deactivated")
}

func TestChangePasswordEndsOnlyOtherSessions(t *testing.T) {
	phone := apitest.NewOrganization(t).Owner
	tablet := startSecondSession(phone)
	tabletStream := tablet.OpenEvents()

	changePassword(phone, apitest.Password).RequireStatus(204)

	phone.Get("/me").RequireStatus(200)
	tablet.Get("/me").RequireStatus(401)
	assert.Equal(t, apitest.CloseUnauthenticated, tabletStream.WaitForClose())
}

func TestChangePasswordNeedsCurrentPassword(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	changePassword(ana, incorrectPassword).RequireFieldError("currentPassword", "wrong_password")

	signIn(ana, anaEmail, apitest.Password).RequireStatus(200)
}

func TestChangePasswordInvalidatesResetCode(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)
	code := requestResetCode(t, server, anaEmail)

	changePassword(ana, apitest.Password).RequireStatus(204)

	resetPassword(server, anaEmail, code).RequireCode(422, "invalid_reset_code")
}
