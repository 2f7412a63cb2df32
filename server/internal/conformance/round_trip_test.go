package conformance_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

func TestFetchedRecordCanBeSavedUnchanged(t *testing.T) {
	cases := []struct {
		who  caller
		path string
		// listPath serves the record as its first item, where path has no GET.
		listPath string
	}{
		{who: hr, path: "/members/$member"},
		{who: hr, path: "/members/$invitee"},
		{who: hr, path: "/members/$deactivated"},
		{who: projectOwner, path: "/projects/$project"},
		{who: projectOwner, path: "/tasks/$task"},
		{who: member, path: "/time-entries/$timeEntry"},
		{who: member, path: "/time-entries/$timer"},
		{who: member, path: "/reviews/$draftSelfReview"},
		{who: member, path: "/notification-settings"},
		{who: hr, path: "/onboarding-templates/$template"},
		{who: hr, path: "/review-cycles/$draftCycle"},
		{who: hr, path: "/leave-types/$leaveType", listPath: "/leave-types"},
		{who: hr, path: "/holiday-calendars/$calendar", listPath: "/holiday-calendars"},
		{who: hr, path: "/workflows/leave", listPath: "/workflows"},
	}
	f := newFixture(t)
	for _, c := range cases {
		client, path := f.clients[c.who], f.expandPlaceholders(c.path)
		var expected apitest.JSON
		if c.listPath == "" {
			expected = apitest.Get[apitest.JSON](client, path)
		} else {
			expected = apitest.Get[struct{ Items []apitest.JSON }](client, c.listPath).Items[0]
		}

		response := client.Put(path, expected)

		if assert.Equal(t, http.StatusOK, response.Status, response) {
			actual := apitest.Decode[apitest.JSON](response)
			delete(expected, "updatedAt")
			delete(actual, "updatedAt")
			assert.Equal(t, expected, actual, c.path)
		}
	}
}

// Outside clients rely on these requests, so no further field may become required.
func TestSmallestBodiesCreateRecords(t *testing.T) {
	cases := []struct {
		who         caller
		route, body string
		expected    string
	}{
		{unaffiliated, "POST /organizations", `{"name": "Contoso", "timeZone": "UTC"}`, `{"currency": "USD"}`},
		{hr, "POST /invites", `{"email": "new@example.com"}`, `{"role": "employee", "status": "invited"}`},
		{manager, "POST /projects", projectBody, `{"status": "active", "progressPercent": 0, "taskCount": 0, "doneTaskCount": 0}`},
		{manager, "POST /tasks", `{"projectId": "$project", "title": "Plan", "priority": "low"}`, `{"status": "todo", "overdue": false}`},
		{teammate, "POST /time-entries", `{"id": "$newID", "projectId": "$project", "start": "2027-03-10T09:30:00+01:00"}`, `{"end": null}`},
		{hr, "POST /leave-types", `{"name": "Sick", "annualDays": null, "requiresApproval": false}`, `{"annualDays": null}`},
		{member, "POST /leave-requests", `{` + leaveFields + `, "halfDay": false, "reason": ""}`, `{"status": "pending", "days": 2, "currentStep": 1}`},
		{hr, "POST /holiday-calendars", `{"name": "Madrid", "isDefault": true}`, `{"isDefault": true}`},
		{member, "POST /expenses", expenseBody, `{"status": "submitted", "amount": "14.50", "receiptUrl": null}`},
		{hr, "POST /automation-rules", `{"trigger": "newHireAdded", "action": "assignChecklist", "target": "$template", "enabled": true}`, `{"enabled": true}`},
		{hr, "POST /onboarding-templates", templateBody, `{"name": "Remote start"}`},
		{hr, "POST /review-cycles", cycleBody, `{"status": "draft"}`},
	}
	f := newFixture(t)
	for _, c := range cases {
		response := f.tryRequest(c.who, f.buildRequest(row{route: c.route, body: c.body}))

		var expected map[string]any
		assert.NoError(t, json.Unmarshal([]byte(c.expected), &expected))
		assert.Equal(t, http.StatusCreated, response.Status, response)
		assert.Subset(t, apitest.Decode[map[string]any](response), expected, c.route)
	}
}
