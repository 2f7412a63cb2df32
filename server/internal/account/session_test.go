package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/auth"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

const (
	anaEmail          = "ana@example.com"
	day               = 24 * time.Hour
	newPassword       = "another long password"
	incorrectPassword = "not the password"
)

func signUp(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/sign-up", apitest.JSON{"email": email, "password": password, "displayName": "Ana"})
}

func signIn(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/sign-in", apitest.JSON{"email": email, "password": password})
}

// startSecondSession signs client in again, as on another phone.
func startSecondSession(client *apitest.Client) *apitest.Client {
	return client.WithToken(apitest.Decode[openapi.Token](signIn(client, client.Email, apitest.Password).RequireSuccess()).Token)
}

func TestNewAccountHasNoOrganization(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	me := apitest.Get[openapi.Me](ana, "/me")

	assert.Equal(t, anaEmail, me.User.Email)
	assert.Nil(t, me.Member)
	assert.Nil(t, me.Organization)
}

func TestAccountWithoutOrganizationCannotUseFeatures(t *testing.T) {
	apitest.NewServer(t).SignUp(anaEmail).Get("/members").RequireCode(403, "no_organization")
}

func TestSignInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)

	token := apitest.Decode[openapi.Token](signIn(server.Anonymous(), " Ana@Example.com ", apitest.Password).RequireStatus(200)).Token

	assert.Equal(t, server.NewActor(ana).UserID, server.NewActor(ana.WithToken(token)).UserID)
}

func TestSecondSignUpWithSameEmailIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)

	signUp(server.Anonymous(), "Ana@Example.com", apitest.Password).RequireFieldError("email", "email_taken")
}

func TestPasswordHasEightCharactersToSeventyTwoBytes(t *testing.T) {
	client := apitest.NewServer(t).Anonymous()

	signUp(client, anaEmail, "1234567").RequireFieldError("password", "too_short")
	signUp(client, anaEmail, strings.Repeat("é", 37)).RequireFieldError("password", "too_long")
	signUp(client, anaEmail, strings.Repeat("é", 36)).RequireStatus(201)
}

func TestSignInComparesBytesPastBcryptLimit(t *testing.T) {
	client := apitest.NewServer(t).Anonymous()
	password := strings.Repeat("x", 72)
	signUp(client, anaEmail, password).RequireStatus(201)

	signIn(client, anaEmail, password+"y").RequireCode(401, "invalid_credentials")
}

func TestWrongPasswordAndUnknownEmailGetSameAnswer(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)

	expected := signIn(server.Anonymous(), anaEmail, incorrectPassword).RequireCode(401, "invalid_credentials")
	actual := signIn(server.Anonymous(), "nobody@example.com", incorrectPassword)

	assert.Equal(t, string(expected.Body), string(actual.Body))
}

func TestDeactivatedMemberCannotSignIn(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	org.Deactivate(employee)

	signIn(org.Anonymous(), employee.Email, apitest.Password).RequireCode(403, "member_deactivated")
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	phone := apitest.NewServer(t).SignUp(anaEmail)
	tablet := startSecondSession(phone)

	phone.Post("/auth/sign-out", nil).RequireStatus(204)

	phone.Get("/me").RequireCode(401, "unauthenticated")
	tablet.Get("/me").RequireStatus(200)
}

func TestSignOutClosesSocketOnAnotherReplica(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.Owner.WithServer(org.StartReplica()).OpenEvents()

	org.Owner.Post("/auth/sign-out", nil).RequireStatus(204)

	assert.Equal(t, apitest.CloseUnauthenticated, stream.WaitForClose())
}

func TestTokenWithoutServerSignatureIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)
	claims := jwt.RegisteredClaims{ID: server.NewActor(ana).SessionID.String()}
	otherSecretToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, token := range []string{"", "garbage", otherSecretToken, unsignedToken} {
		ana.WithToken(token).Get("/me").RequireCode(401, "unauthenticated")
	}
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	server := apitest.NewServer(t)
	ana := startSecondSession(server.SignUp(anaEmail))

	server.Clock.Advance(90 * day)

	ana.Get("/me").RequireStatus(401)
}

func TestUseExtendsSession(t *testing.T) {
	server := apitest.NewServer(t)
	ana := startSecondSession(server.SignUp(anaEmail))

	for range 3 {
		server.Clock.Advance(89 * day)
		ana.Get("/me").RequireStatus(200)
	}
}

func TestDeleteExpiredKeepsValidSessions(t *testing.T) {
	server := apitest.NewServer(t)
	longLived := server.SignUp(anaEmail)
	startSecondSession(longLived)
	server.Clock.Advance(90 * day)

	require.NoError(t, auth.DeleteExpired(server.DB, server.Clock.Now()))

	var sessions []model.AuthSession
	require.NoError(t, server.DB.Find(&sessions).Error)
	require.Len(t, sessions, 1)
	assert.Equal(t, server.NewActor(longLived).SessionID, sessions[0].ID)
}
