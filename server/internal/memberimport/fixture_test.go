package memberimport_test

import (
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func readFixture(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

func joinLines(lines ...string) []byte { return []byte(strings.Join(lines, "\n")) }

func uploadFile(client *apitest.Client, query string, content []byte) *apitest.Response {
	return client.Upload(http.MethodPost, "/member-imports"+query, "people.csv", content)
}

func previewFile(client *apitest.Client, content []byte) openapi.ImportResult {
	return apitest.Decode[openapi.ImportResult](uploadFile(client, "?dryRun=true", content).RequireSuccess())
}

func importFile(client *apitest.Client, content []byte) openapi.ImportResult {
	return apitest.Decode[openapi.ImportResult](uploadFile(client, "", content).RequireSuccess())
}

// describePeople returns one line per person, sorted, without the row numbers that differ between files.
func describePeople(result openapi.ImportResult) []string {
	var lines []string
	for _, row := range result.Rows {
		fields := []string{row.Email, row.DisplayName, string(row.Role), getText(row.Team), getText(row.ManagerEmail), row.HireDate.String()}
		lines = append(lines, strings.Join(fields, "|"))
	}
	slices.Sort(lines)
	return lines
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

func listInvited(client *apitest.Client) []openapi.Member {
	return apitest.Get[openapi.MemberList](client, "/members?status=invited").Items
}
