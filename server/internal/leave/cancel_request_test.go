package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestCancellingPendingLeaveReleasesItsDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-03-15", "2027-03-17")

	cancelRequest(f.employee, request.ID).RequireStatus(200)

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestCancellingPendingLeaveEmptiesTheInbox(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-03-15", "2027-03-17")

	cancelRequest(f.employee, request.ID).RequireStatus(200)

	assert.Empty(t, f.manager.ListInbox())
}

func TestCancellingApprovedLeaveRefundsEachYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createApprovedRequest("2027-12-30", "2028-01-05")

	cancelRequest(f.employee, request.ID).RequireStatus(200)

	assert.Equal(t, []string{"cancellation 0 -2", "approval 0 2", "grant 10 0"}, f.describeLedger(2027))
	assert.Equal(t, []string{"cancellation 0 -3", "approval 0 3", "grant 10 0"}, f.describeLedger(2028))
}

func TestCancellingApprovedLeaveNotifiesTheManager(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	cancelRequest(f.employee, f.createApprovedRequest("2027-03-15", "2027-03-17").ID).RequireStatus(200)

	assert.Len(t, f.manager.ListNotifications("reportLeaveCancelled"), 1)
}

func TestSecondCancellationOnANegativeBalanceChangesNothing(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-02-01", "2027-02-05")
	request := f.createApprovedRequest("2027-03-15", "2027-03-17")
	f.adjustBalance(f.Owner, 2027, -5).RequireStatus(200)

	cancelRequest(f.employee, request.ID).RequireStatus(200)
	cancelRequest(f.employee, request.ID).RequireStatus(200)

	assert.Equal(t, totals{entitled: 5, used: 5}, f.getTotals(2027))
}

func TestMemberCannotCancelApprovedLeaveThatStartsToday(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createApprovedRequest("2027-03-10", "2027-03-12")

	cancelRequest(f.employee, request.ID).RequireCode(422, "leave_already_started")
}

func TestHRCancelsPastLeave(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createApprovedRequest("2027-03-01", "2027-03-02")

	cancelRequest(f.Owner, request.ID).RequireStatus(200)

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestCancellationByHRNotifiesTheMember(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	cancelRequest(f.Owner, f.createRequest("2027-03-15", "2027-03-17").ID).RequireStatus(200)

	assert.Len(t, f.employee.ListNotifications("leaveCancelled"), 1)
}

func TestRejectedRequestCannotBeCancelled(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-03-15", "2027-03-17")
	f.manager.Reject(request.ID, "Release week")

	cancelRequest(f.employee, request.ID).RequireCode(409, "leave_already_rejected")
}

func TestDeactivationCancelsLaterLeave(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	approved, pending := f.createApprovedRequest("2027-03-15", "2027-03-17"), f.createRequest("2027-04-05", "2027-04-05")

	f.Deactivate(f.employee)

	assert.Equal(t, openapi.LeaveStatusCancelled, f.GetLeaveRequest(approved.ID).Status)
	assert.Equal(t, openapi.LeaveStatusCancelled, f.GetLeaveRequest(pending.ID).Status)
	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestDeactivationShortensLeaveThatSpansTheEndDate(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createApprovedRequest("2027-03-08", "2027-03-12")

	f.Deactivate(f.employee)

	assert.Equal(t, "2027-03-10", f.GetLeaveRequest(request.ID).EndDate.String())
	assert.Equal(t, totals{entitled: 10, used: 3}, f.getTotals(2027))
}
