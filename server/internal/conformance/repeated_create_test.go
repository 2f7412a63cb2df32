package conformance_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

// clientIDCreates take an optional client-generated id. recordName is the fixture's record of the same type.
var clientIDCreates = []struct{ route, body, table, recordName string }{
	{"POST /projects", projectBody, "projects", "project"},
	{"POST /tasks", taskBody, "tasks", "task"},
	{"POST /tasks/$task/comments", `{"body": "Noted"}`, "comments", "comment"},
	{"POST /onboarding-templates", templateBody, "onboarding_templates", "template"},
	{"POST /review-cycles", cycleBody, "review_cycles", "cycle"},
}

func (f *fixture) buildCreateRequest(route, body, id string) request {
	return f.buildRequest(row{route: route, body: body}).withProperty("id", encodeJSON(id))
}

// A client repeats a request whose response it did not receive.
func TestNoRepeatedPostAddsARecord(t *testing.T) {
	// A repeat of these starts another session, or sends another email or reminder, as it is meant to.
	repeatableOperations := []string{"signIn", "requestPasswordReset", "resendInvite", "remindReviewers"}
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		request := f.buildRequest(r)
		if request.method != http.MethodPost || slices.Contains(repeatableOperations, request.operation.OperationID) {
			continue
		}
		if listBodyProperties(request.operation)["id"] != nil {
			request = request.withProperty("id", encodeJSON(uuid.New()))
		}
		f.sendRequest(r.chooseCaller(), request).RequireSuccess()
		expected := f.snapshot.countRows()

		assertHandled(t, f.sendRequest(r.chooseCaller(), request))

		assert.Equal(t, expected, f.snapshot.countRows(), r.route)
		f.snapshot.restore()
	}
}

func TestRepeatedClientIDReturnsTheStoredRecord(t *testing.T) {
	f := newFixture(t)
	for _, create := range clientIDCreates {
		id := uuid.NewString()
		request := f.buildCreateRequest(create.route, create.body, id)
		expected := f.sendRequest(hr, request).RequireStatus(http.StatusCreated)

		actual := f.sendRequest(hr, request).RequireStatus(http.StatusOK)

		assert.Equal(t, id, apitest.Decode[record](actual).ID.String(), create.route)
		assert.JSONEq(t, string(expected.Body), string(actual.Body), create.route)
	}
}

func TestRepeatThatOverlapsTheFirstSendGetsItsRecord(t *testing.T) {
	f := newFixture(t)
	for _, create := range clientIDCreates {
		request := f.buildCreateRequest(create.route, create.body, uuid.NewString())
		send := func() *apitest.Response { return f.sendRequest(hr, request) }

		actual := apitest.SortedStatuses(f.org.RunRace(create.table, send, send))

		assert.Equal(t, []int{http.StatusOK, http.StatusCreated}, actual, create.route)
	}
}

func TestClientIDOfAnotherOrganizationsRecordIsAConflict(t *testing.T) {
	f := newFixture(t)
	for _, create := range clientIDCreates {
		request := f.buildCreateRequest(create.route, create.body, f.values[create.recordName])

		f.sendRequest(foreignOwner, request).RequireCode(http.StatusConflict, "id_in_use")
	}
}

func TestClientCannotReuseTheIDOfAnotherTypeOfRequest(t *testing.T) {
	leaveRow := row{route: "POST /leave-requests", body: `{` + leaveFields + `}`}
	expenseRow := row{route: "POST /expenses", body: expenseBody}
	f := newFixture(t)
	for _, name := range []string{"leave", "approvedLeave", "expense", "draftExpense", "timesheet"} {
		f.sendRequest(teammate, f.buildRequestWith(leaveRow, "newID", f.values[name])).RequireCode(http.StatusConflict, "leave_id_in_use")
		f.sendRequest(teammate, f.buildRequestWith(expenseRow, "newID", f.values[name])).RequireCode(http.StatusConflict, "expense_id_in_use")
	}
}

func TestOneOfTwoConcurrentRequestsGetsASharedID(t *testing.T) {
	f := newFixture(t)
	leaveRequest := f.buildRequest(row{route: "POST /leave-requests", body: `{` + leaveFields + `}`})
	expenseRequest := f.buildRequest(row{route: "POST /expenses", body: expenseBody})

	responses := f.org.RunRace("approvals",
		func() *apitest.Response { return f.sendRequest(colleague, leaveRequest) },
		func() *apitest.Response { return f.sendRequest(teammate, expenseRequest) },
	)

	assert.Equal(t, []int{http.StatusCreated, http.StatusConflict}, apitest.SortedStatuses(responses))
}

func TestNilUUIDIsRefusedAsAClientID(t *testing.T) {
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		request := f.buildRequest(r)
		if request.method != http.MethodPost || listBodyProperties(request.operation)["id"] == nil {
			continue
		}

		response := f.sendRequest(r.chooseCaller(), request.withProperty("id", encodeJSON(uuid.Nil)))

		assert.Equal(t, http.StatusUnprocessableEntity, response.Status, r.route)
		f.snapshot.restore()
	}
}
