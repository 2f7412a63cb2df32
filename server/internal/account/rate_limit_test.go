package account_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/config"
)

const guessesPerAddress = 10

func trustLoopbackProxy(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} }

func allowOneRequestPerMinute(settings *config.Config) { settings.AuthRateLimit = 1 }

// connectFrom returns a client whose requests appear to pass through a proxy.
func connectFrom(server *apitest.Server, forwardedFor string) *apitest.Client {
	return server.Anonymous().WithHeader("X-Forwarded-For", forwardedFor)
}

func exhaustGuesses(client *apitest.Client) {
	for range guessesPerAddress {
		signIn(client, anaEmail, incorrectPassword).RequireStatus(401)
	}
}

func exhaustAccountGuesses(server *apitest.Server) {
	for index := range 5 {
		exhaustGuesses(connectFrom(server, fmt.Sprint("192.0.2.", index)))
	}
}

func TestAddressLimitHoldsAcrossReplicas(t *testing.T) {
	server := apitest.NewServer(t, allowOneRequestPerMinute)
	signUp(server.Anonymous(), anaEmail, apitest.Password).RequireStatus(201)

	response := signIn(server.StartReplica().Anonymous(), anaEmail, apitest.Password).RequireCode(429, "rate_limited")

	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestAddressLimitEndsAfterOneMinute(t *testing.T) {
	server := apitest.NewServer(t, allowOneRequestPerMinute)
	signUp(server.Anonymous(), anaEmail, apitest.Password).RequireStatus(201)

	server.Clock.Advance(time.Minute)

	signIn(server.Anonymous(), anaEmail, apitest.Password).RequireStatus(200)
}

func TestForwardedHeaderIsIgnoredWithoutTrustedProxy(t *testing.T) {
	server := apitest.NewServer(t, allowOneRequestPerMinute)
	signUp(connectFrom(server, "192.0.2.1"), anaEmail, apitest.Password).RequireStatus(201)

	signIn(connectFrom(server, "192.0.2.2"), anaEmail, apitest.Password).RequireStatus(429)
}

func TestOnlyEntryAddedByTrustedProxyCounts(t *testing.T) {
	server := apitest.NewServer(t, allowOneRequestPerMinute, trustLoopbackProxy)
	signUp(connectFrom(server, "192.0.2.1"), anaEmail, apitest.Password).RequireStatus(201)

	signIn(connectFrom(server, "198.51.100.7, 192.0.2.1"), anaEmail, apitest.Password).RequireStatus(429)
	signIn(connectFrom(server, "192.0.2.2"), anaEmail, apitest.Password).RequireStatus(200)
}

func TestIPv6AddressesOfOneNetworkShareLimit(t *testing.T) {
	server := apitest.NewServer(t, allowOneRequestPerMinute, trustLoopbackProxy)
	signUp(connectFrom(server, "2001:db8::1"), anaEmail, apitest.Password).RequireStatus(201)

	signIn(connectFrom(server, "2001:db8::2"), anaEmail, apitest.Password).RequireStatus(429)
}

func TestFailedSignInsBlockAddressForFifteenMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)
	exhaustGuesses(ana)

	server.Clock.Advance(14 * time.Minute)
	signIn(ana, anaEmail, apitest.Password).RequireStatus(429)
	server.Clock.Advance(time.Minute)
	signIn(ana, anaEmail, apitest.Password).RequireStatus(200)
}

func TestSuccessfulSignInsAreNotCountedAsGuesses(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	for range guessesPerAddress + 1 {
		signIn(ana, anaEmail, apitest.Password).RequireStatus(200)
	}
}

func TestFailuresFromOneAddressDoNotLockOutAnother(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	server.SignUp(anaEmail)

	for range 6 * guessesPerAddress {
		signIn(connectFrom(server, "192.0.2.1"), anaEmail, incorrectPassword)
	}

	signIn(connectFrom(server, "192.0.2.2"), anaEmail, apitest.Password).RequireStatus(200)
}

func TestFailuresFromManyAddressesReachAccountLimit(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	exhaustAccountGuesses(server)

	signIn(connectFrom(server, "192.0.2.99"), anaEmail, incorrectPassword).RequireStatus(429)
}

func TestAddressOfAnEarlierSignInIsExemptFromAccountLimit(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	server.SignUp(anaEmail)
	office := connectFrom(server, "198.51.100.7")
	signIn(office, anaEmail, apitest.Password).RequireStatus(200)

	exhaustAccountGuesses(server)

	signIn(office, anaEmail, apitest.Password).RequireStatus(200)
}

func TestAddressOfAnotherAccountIsNotExemptFromAccountLimit(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	server.SignUp(anaEmail)
	ben := connectFrom(server, "198.51.100.7")
	signUp(ben, "ben@example.com", apitest.Password).RequireStatus(201)

	exhaustAccountGuesses(server)

	signIn(ben, anaEmail, apitest.Password).RequireStatus(429)
}

func TestAddressIsForgottenAYearAfterItsLastSignIn(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	ana := server.SignUp(anaEmail)
	server.Clock.Advance(365 * day)

	exhaustAccountGuesses(server)

	signIn(ana, anaEmail, apitest.Password).RequireStatus(429)
}

func TestPasswordResetClearsSignInLimit(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)
	exhaustGuesses(ana)

	resetPassword(server, anaEmail, requestResetCode(t, server, anaEmail)).RequireStatus(200)

	signIn(ana, anaEmail, newPassword).RequireStatus(200)
}

func TestAddressesThatBlockSignInDoNotBlockPasswordReset(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	server.SignUp(anaEmail)
	wrongReset := apitest.JSON{"email": anaEmail, "code": "WRONG234", "password": incorrectPassword}
	for index := range 5 {
		attacker := connectFrom(server, fmt.Sprint("192.0.2.", index))
		exhaustGuesses(attacker)
		for range guessesPerAddress {
			attacker.Post("/auth/reset-password", wrongReset).RequireStatus(422)
		}
	}

	resetPassword(server, anaEmail, requestResetCode(t, server, anaEmail)).RequireStatus(200)
}

func TestResetCodeGuessesAreLimited(t *testing.T) {
	server := apitest.NewServer(t)
	for range guessesPerAddress {
		resetPassword(server, anaEmail, "WRONG234").RequireStatus(422)
	}

	resetPassword(server, anaEmail, "WRONG234").RequireStatus(429)
}

func TestResetEmailsAreLimitedPerRecipient(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignUp(anaEmail)

	for range 6 {
		requestReset(server, anaEmail)
	}

	assert.Len(t, server.ListEmails(anaEmail), 5)
}
