package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestOnlyOneOfTwoConcurrentRequestsFitsTheBalance(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	responses := f.RunRace("leave_requests",
		func() *apitest.Response { return f.sendRequest("2027-04-05", "2027-04-12") },
		func() *apitest.Response { return f.sendRequest("2027-06-07", "2027-06-14") },
	)

	assert.Equal(t, []int{201, 422}, apitest.SortedStatuses(responses))
	assert.Equal(t, totals{entitled: 10, pending: 6}, f.getTotals(2027))
}

func TestConcurrentSendsOfOneIDCreateOneRequest(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	body := f.newRequestBody("2027-04-05", "2027-04-12")
	sendRequest := func() *apitest.Response { return f.employee.Post("/leave-requests", body) }

	assert.Equal(t, []int{200, 200, 201}, apitest.SortedStatuses(f.RunRace("leave_requests", sendRequest, sendRequest, sendRequest)))
}

func TestCancellationDuringApprovalRefundsTheDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-04-05", "2027-04-07")
	approvalID := f.manager.FindApproval(request.ID).ID

	responses := f.RunRace("leave_ledger_entries",
		func() *apitest.Response { return f.manager.Post("/approvals/"+approvalID.String()+"/approve", nil) },
		func() *apitest.Response { return cancelRequest(f.employee, request.ID) },
	)

	require.Equal(t, []int{200, 200}, apitest.SortedStatuses(responses))
	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestApprovalDuringCancellationIsRefused(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-04-05", "2027-04-07")
	approvalID := f.manager.FindApproval(request.ID).ID

	responses := f.RunRace("approvals",
		func() *apitest.Response { return cancelRequest(f.employee, request.ID) },
		func() *apitest.Response { return f.manager.Post("/approvals/"+approvalID.String()+"/approve", nil) },
	)

	responses[1].RequireCode(409, "request_withdrawn")
	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestHolidayAddedDuringARequestIsNotCharged(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	holidaysPath := f.CreateDefaultCalendar() + "/holidays"

	f.RunRace("leave_requests",
		func() *apitest.Response { return f.sendRequest("2027-04-05", "2027-04-06") },
		func() *apitest.Response {
			return f.Owner.Post(holidaysPath, apitest.JSON{"date": "2027-04-05", "name": "Holiday"})
		},
	)

	assert.Equal(t, totals{entitled: 10, pending: 1}, f.getTotals(2027))
}

func TestRequestSentDuringANewHolidayIsChargedWithoutIt(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	holidaysPath := f.CreateDefaultCalendar() + "/holidays"

	f.RunRace("holidays",
		func() *apitest.Response {
			return f.Owner.Post(holidaysPath, apitest.JSON{"date": "2027-04-05", "name": "Holiday"})
		},
		func() *apitest.Response { return f.sendRequest("2027-04-05", "2027-04-06") },
	)

	assert.Equal(t, totals{entitled: 10, pending: 1}, f.getTotals(2027))
}
