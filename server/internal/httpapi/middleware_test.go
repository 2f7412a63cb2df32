package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestInternalErrorIsLoggedAndNotSent(t *testing.T) {
	org := apitest.NewOrganization(t)
	require.NoError(t, org.DB.Exec("ALTER TABLE members RENAME COLUMN team TO squad").Error)

	response := org.Owner.Get("/teams").RequireCode(500, "internal_error")

	assert.NotContains(t, string(response.Body), "SQLSTATE")
	assert.Contains(t, org.ReadLog(), "SQLSTATE")
}

func TestLogHoldsNoSecretOrPersonalData(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited := apitest.Post[openapi.Member](org.Owner, "/invites", apitest.JSON{"email": "ana@example.com"})
	org.SignUp(invited.Email).Post("/invites/accept", apitest.JSON{"code": invited.InviteCode}).RequireSuccess()
	org.Owner.Get("/members?search=Brien").RequireSuccess()

	actual := org.ReadLog()

	require.Contains(t, actual, "operation=acceptInvite status=200")
	for _, secret := range []string{apitest.Password, org.Owner.Token, *invited.InviteCode, invited.Email, "Brien"} {
		assert.NotContains(t, actual, secret)
	}
}
