package systemtest_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// recordedResponse is the answer to one GET request. Body is decoded JSON, or the bytes of a receipt in hexadecimal.
type recordedResponse struct {
	Email string `json:"email"`
	Path  string `json:"path"`
	Body  any    `json:"body"`
}

// tablesByResource names the table whose ids fill the paths that start with a resource.
var tablesByResource = map[string]string{
	"members": "members", "projects": "projects", "tasks": "tasks", "time-entries": "time_entries",
	"submitted-timesheets": "timesheets", "holiday-calendars": "holiday_calendars", "leave-requests": "leave_requests",
	"expenses": "expenses", "notifications": "notifications", "onboarding-templates": "onboarding_templates",
	"review-cycles": "review_cycles", "reviews": "reviews",
}

// operationsWithoutRecords answer with reference data or with a socket.
var operationsWithoutRecords = []string{"listTimeZones", "listCurrencies", "listHolidayRegions", "streamEvents"}

// takeSnapshot sends every GET operation for every record, as the owner and as the employee, and returns what they may read.
func (f *fixture) takeSnapshot() []recordedResponse {
	var snapshot []recordedResponse
	for _, operation := range openapi.Operations {
		isExport := operation.IsDownload && operation.ID != "getReceipt"
		if operation.Method != http.MethodGet || isExport || slices.Contains(operationsWithoutRecords, operation.ID) {
			continue
		}
		previousCount := len(snapshot)
		for _, path := range f.listPaths(operation) {
			for _, client := range []*apitest.Client{f.Owner, f.employee} {
				if response := client.Get(path); response.Status == http.StatusOK {
					snapshot = append(snapshot, recordedResponse{Email: client.Email, Path: path, Body: decodeBody(path, response)})
				}
			}
		}
		require.Greater(f.t, len(snapshot), previousCount, "no request of operation %s succeeded", operation.ID)
	}
	return snapshot
}

func (f *fixture) listPaths(operation openapi.Operation) []string {
	if !strings.Contains(operation.Path, ":id") {
		// Each operation ignores the parameters that it does not have.
		query := fmt.Sprintf("?from=%s&to=%s&year=%d&leaveTypeId=%s", f.today.AddDays(-14), f.today.AddDays(42), f.today.Year(), f.leaveTypeID)
		return []string{strings.Replace(operation.Path, ":weekStart", f.today.WeekStart().String(), 1) + query}
	}
	table, isKnown := tablesByResource[strings.Split(operation.Path, "/")[1]]
	require.True(f.t, isKnown, "tablesByResource has no table for %s", operation.Path)
	var ids, paths []string
	require.NoError(f.t, f.DB.Table(table).Order("id").Pluck("id", &ids).Error)
	for _, id := range ids {
		paths = append(paths, strings.Replace(operation.Path, ":id", id, 1))
	}
	return paths
}

func decodeBody(path string, response *apitest.Response) any {
	if response.Header.Get("Content-Type") == "image/jpeg" {
		return fmt.Sprintf("%x", response.Body)
	}
	body := apitest.Decode[any](response)
	// A notification's text is rendered from the current translations and is not stored.
	if strings.HasPrefix(path, "/notifications") {
		deleteFields(body, "title", "body")
	}
	return body
}

func deleteFields(value any, names ...string) {
	switch value := value.(type) {
	case map[string]any:
		maps.DeleteFunc(value, func(name string, _ any) bool { return slices.Contains(names, name) })
		deleteFields(value["items"], names...)
	case []any:
		for _, item := range value {
			deleteFields(item, names...)
		}
	}
}

// assertServesSnapshot signs in with the stored passwords and repeats each reading. A response may have gained fields.
func assertServesSnapshot(t *testing.T, server *apitest.Server, snapshot []recordedResponse) {
	t.Helper()
	clientsByEmail := map[string]*apitest.Client{}
	for _, expected := range snapshot {
		if clientsByEmail[expected.Email] == nil {
			session := apitest.Post[openapi.Token](server.Anonymous(), "/auth/sign-in", apitest.JSON{"email": expected.Email, "password": apitest.Password})
			clientsByEmail[expected.Email] = server.Anonymous().WithToken(session.Token)
		}
		actual := decodeBody(expected.Path, clientsByEmail[expected.Email].Get(expected.Path).RequireSuccess())
		deleteNewFields(expected.Body, actual)
		assert.Equal(t, expected.Body, actual, "GET %s as %s", expected.Path, expected.Email)
	}
}

// deleteNewFields deletes from actual, at any depth, the fields that expected does not have.
func deleteNewFields(expected, actual any) {
	switch actual := actual.(type) {
	case map[string]any:
		expectedFields, _ := expected.(map[string]any)
		for name, value := range actual {
			if expectedValue, isKnown := expectedFields[name]; isKnown {
				deleteNewFields(expectedValue, value)
			} else {
				delete(actual, name)
			}
		}
	case []any:
		expectedItems, _ := expected.([]any)
		for index := range min(len(expectedItems), len(actual)) {
			deleteNewFields(expectedItems[index], actual[index])
		}
	}
}
