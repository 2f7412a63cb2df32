package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/database"
	"crewline/internal/openapi"
)

func getProbeStatus(t *testing.T, server *apitest.Server, path string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+path, nil)
	require.NoError(t, err)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := apitest.LoadContract()
	require.NoError(t, err)

	assert.NoError(t, contract.Validate(t.Context()))
}

func TestOnlyReadinessDependsOnDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	require.Equal(t, 200, getProbeStatus(t, server, "/readyz"))

	require.NoError(t, database.Close(server.DB))

	assert.Equal(t, 200, getProbeStatus(t, server, "/healthz"))
	assert.Equal(t, 503, getProbeStatus(t, server, "/readyz"))
}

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
