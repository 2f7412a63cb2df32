package approval_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

func listSubjectIDs(client *apitest.Client, query string) []uuid.UUID {
	var subjectIDs []uuid.UUID
	for _, approval := range apitest.Get[openapi.ApprovalList](client, "/approvals?"+query).Items {
		subjectIDs = append(subjectIDs, approval.SubjectID)
	}
	return subjectIDs
}

func TestInboxSummarizesEachTypeOldestFirst(t *testing.T) {
	f := newFixture(t)
	f.submitMixedRequests()

	var actual []openapi.RequestSummary
	for _, approval := range f.manager.ListInbox() {
		actual = append(actual, approval.Summary)
	}

	parseDate := civil.MustParseDate
	expected := []openapi.RequestSummary{
		{StartDate: parseDate("2027-04-05"), EndDate: parseDate("2027-04-05"), Title: new(leaveTypeName), Days: new(1.0)},
		{StartDate: parseDate("2027-03-02"), EndDate: parseDate("2027-03-02"), Title: new("Harbor"), Amount: new("14.50"), Currency: new("EUR")},
		{StartDate: parseDate("2027-03-01"), EndDate: parseDate("2027-03-07"), Minutes: new(90)},
	}
	require.Equal(t, expected, actual)
}

func TestFiltersNarrowInbox(t *testing.T) {
	f := newFixture(t)
	requests := f.submitMixedRequests()
	colleague := f.AddReport(f.manager)
	colleagueLeaveID := f.submitRequest(colleague)

	expectedByQuery := map[string][]uuid.UUID{
		"subjectType=leave":                          {requests.leaveID, colleagueLeaveID},
		"requesterId=" + colleague.MemberID.String(): {colleagueLeaveID},
		"projectId=" + requests.projectID.String():   {requests.expenseID, requests.timesheetID},
		"projectId=" + uuid.NewString():              nil,
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listSubjectIDs(f.manager, query), "query %q", query)
	}
}

func TestDateRangeKeepsRequestsWithADateInIt(t *testing.T) {
	f := newFixture(t)
	requests := f.submitMixedRequests()

	expectedByQuery := map[string][]uuid.UUID{
		"from=2027-04-05":               {requests.leaveID},
		"from=2027-03-07&to=2027-04-04": {requests.timesheetID},
		"from=2027-03-02&to=2027-03-02": {requests.expenseID, requests.timesheetID},
		"to=2027-02-28":                 nil,
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listSubjectIDs(f.manager, query), "query %q", query)
	}
}

func TestResubmissionStartsNewRoundAndKeepsHistory(t *testing.T) {
	f := newFixture(t)
	expenseID := f.submitMixedRequests().expenseID
	f.manager.Reject(expenseID, "No receipt")

	actual := apitest.Post[openapi.ExpenseDetail](f.employee, "/expenses/"+expenseID.String()+"/submit", nil).Approvals

	require.Len(t, actual, 2)
	require.Equal(t, []int{1, 2}, []int{actual[0].Round, actual[1].Round})
	require.Equal(t, []openapi.StepStatus{openapi.StepStatusRejected, openapi.StepStatusPending}, []openapi.StepStatus{actual[0].Status, actual[1].Status})
}

func TestCursorContinuesInbox(t *testing.T) {
	f := newFixture(t)
	f.submitRequest(f.employee)
	secondID := f.submitRequest(f.employee)

	cursor := apitest.Get[openapi.ApprovalList](f.manager, "/approvals?limit=1").NextCursor

	require.Equal(t, []uuid.UUID{secondID}, listSubjectIDs(f.manager, "cursor="+*cursor))
}

func TestCountCoversOnlyOwnPendingSteps(t *testing.T) {
	f := newFixture(t)
	f.manager.Approve(f.submitRequest(f.employee))
	f.submitRequest(f.employee)
	f.submitRequest(f.manager)

	require.Equal(t, 1, apitest.Get[openapi.ApprovalCount](f.manager, "/approvals/count").Count)
}

func TestHRListsEveryPendingStepOfOwnOrganization(t *testing.T) {
	f := newFixture(t)
	requestID := f.submitRequest(f.employee)

	require.Equal(t, []uuid.UUID{requestID}, listSubjectIDs(f.Owner, "organizationWide=true"))
	require.Empty(t, listSubjectIDs(f.AddOrganization(apitest.OrganizationOptions{}).Owner, "organizationWide=true"))
}

func TestManagerMayNotListEveryPendingStep(t *testing.T) {
	newFixture(t).manager.Get("/approvals?organizationWide=true").RequireStatus(http.StatusForbidden)
}
