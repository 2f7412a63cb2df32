package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/database"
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

func TestOnlyReadinessDependsOnDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	require.Equal(t, 200, getProbeStatus(t, server, "/readyz"))

	require.NoError(t, database.Close(server.DB))

	assert.Equal(t, 200, getProbeStatus(t, server, "/healthz"))
	assert.Equal(t, 503, getProbeStatus(t, server, "/readyz"))
}
