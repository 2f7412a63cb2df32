package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestPendingRequestReservesItsWorkingDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	request := f.createRequest("2027-03-12", "2027-03-16")

	assert.Equal(t, openapi.LeaveStatusPending, request.Status)
	assert.Equal(t, totals{entitled: 10, pending: 3}, f.getTotals(2027))
}

func TestApprovalMovesDaysFromPendingToUsed(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	request := f.createApprovedRequest("2027-03-15", "2027-03-17")

	assert.Equal(t, openapi.LeaveStatusApproved, f.GetLeaveRequest(request.ID).Status)
	assert.Equal(t, totals{entitled: 10, used: 3}, f.getTotals(2027))
}

func TestFirstOfTwoApprovalsUsesNoDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.SetWorkflow("leave", "directManager", "hr")

	request := f.createApprovedRequest("2027-03-15", "2027-03-17")

	assert.Equal(t, 2, f.GetLeaveRequest(request.ID).CurrentStep)
	assert.Equal(t, totals{entitled: 10, pending: 3}, f.getTotals(2027))
}

func TestRejectionReleasesDaysAndDates(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.manager.Reject(f.createRequest("2027-03-15", "2027-03-26").ID, "Release week")

	f.sendRequest("2027-03-15", "2027-03-26").RequireStatus(201)
}

func TestRequestAboveTheRemainingDaysIsRefused(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-04-05", "2027-04-14")

	response := f.sendRequest("2027-03-15", "2027-03-17")

	response.RequireCode(422, "insufficient_balance")
	assert.Equal(t, map[string]any{"year": 2027.0, "requestedDays": 3.0, "availableDays": 2.0}, response.Problem().Params)
}

func TestPendingDaysCountAgainstTheBalance(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createRequest("2027-04-05", "2027-04-12")

	f.sendRequest("2027-03-15", "2027-03-19").RequireCode(422, "insufficient_balance")
	f.sendRequest("2027-03-15", "2027-03-18").RequireStatus(201)
}

func TestRequestAcrossNewYearIsChargedPerYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	request := f.createApprovedRequest("2026-12-30", "2027-01-05")

	assert.Equal(t, []openapi.LeaveYearCharge{{Year: 2026, Days: 2, Available: new(8.0)}, {Year: 2027, Days: 3, Available: new(7.0)}}, request.Years)
	assert.Equal(t, totals{entitled: 10, used: 2}, f.getTotals(2026))
	assert.Equal(t, totals{entitled: 10, used: 3}, f.getTotals(2027))
}

func TestRequestAcrossNewYearIsCheckedPerYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createRequest("2026-06-01", "2026-06-11")

	f.sendRequest("2026-12-30", "2027-01-05").RequireCode(422, "insufficient_balance")
}

func TestNextYearCanBeRequestedWhenThisYearIsUsedUp(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 20})
	f.Clock.SetDate("2026-12-14")
	f.createApprovedRequest("2026-06-01", "2026-06-26")

	request := f.createRequest("2027-01-04", "2027-01-05")

	assert.Equal(t, []openapi.LeaveYearCharge{{Year: 2027, Days: 2, Available: new(18.0)}}, request.Years)
}

func TestLateApprovalChargesTheYearOfTheLeave(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.Clock.SetDate("2026-12-28")
	request := f.createRequest("2026-12-30", "2026-12-30")
	f.Clock.SetDate("2027-01-04")

	f.manager.Approve(request.ID)

	assert.Equal(t, totals{entitled: 10, used: 1}, f.getTotals(2026))
	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestHalfDayChargesHalf(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	assert.Equal(t, 0.5, f.createRequest("2027-03-15", "2027-03-15", apitest.JSON{"halfDay": true}).Days)
}

func TestInvalidDatesAreRefused(t *testing.T) {
	cases := []struct {
		name, startDate, endDate string
		halfDay                  bool
		expectedCode             string
	}{
		{"half day on a Saturday", "2027-03-06", "2027-03-06", true, "no_working_days"},
		{"weekend only", "2027-03-06", "2027-03-07", false, "no_working_days"},
		{"end before start", "2027-03-16", "2027-03-15", false, "leave_end_before_start"},
		{"half day over two dates", "2027-03-15", "2027-03-16", true, "half_day_range"},
		{"367 dates", "2027-03-15", "2028-03-15", false, "leave_too_long"},
		{"year 1999", "1999-03-15", "1999-03-15", false, "year_out_of_range"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t, apitest.JSON{"annualDays": 10})

			f.sendRequest(testCase.startDate, testCase.endDate, apitest.JSON{"halfDay": testCase.halfDay}).RequireCode(422, testCase.expectedCode)
		})
	}
}

func TestHalfDayOnAPendingDateOverlaps(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createRequest("2027-03-15", "2027-03-15")

	f.sendRequest("2027-03-15", "2027-03-15", apitest.JSON{"halfDay": true}).RequireCode(422, "leave_overlap")
}

func TestUncappedTypeAcceptsAnyNumberOfDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": nil})

	f.sendRequest("2027-01-01", "2027-12-31").RequireStatus(201)

	assert.Nil(t, f.listBalances(2027)[0].Entitled)
}

func TestTypeWithoutApprovalIsApprovedAtOnce(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "requiresApproval": false})

	request := f.createRequest("2027-03-10", "2027-03-11")

	assert.Equal(t, openapi.LeaveStatusApproved, request.Status)
	assert.Equal(t, totals{entitled: 10, used: 2}, f.getTotals(2027))
}

func TestTypeWithoutApprovalNotifiesTheManager(t *testing.T) {
	f := newFixture(t, apitest.JSON{"requiresApproval": false})

	f.createRequest("2027-03-10", "2027-03-11")

	assert.Len(t, f.manager.ListNotifications("leaveBooked"), 1)
}

func TestTypeWithoutApprovalNotifiesHRWhenTheManagerIsMissing(t *testing.T) {
	f := newFixture(t, apitest.JSON{"requiresApproval": false})
	f.Deactivate(f.manager)

	f.createRequest("2027-03-10", "2027-03-11")

	assert.Len(t, f.Owner.ListNotifications("leaveBooked"), 1)
}

func TestArchivedTypeTakesNoRequest(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.updateType(apitest.JSON{"annualDays": 10, "archived": true})

	f.sendRequest("2027-03-15", "2027-03-15").RequireCode(422, "leave_type_archived")
}

func TestServerSetFieldsInTheBodyAreIgnored(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.createRequest("2027-03-15", "2027-03-17", apitest.JSON{"status": "approved", "days": 1, "memberId": f.manager.MemberID})

	assert.Equal(t, totals{entitled: 10, pending: 3}, f.getTotals(2027))
}

func TestRepeatedIDHasNoSecondEffect(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-03-15", "2027-03-26")

	f.sendRequest("2027-03-15", "2027-03-26", apitest.JSON{"id": request.ID}).RequireStatus(200)

	assert.Equal(t, totals{entitled: 10, pending: 10}, f.getTotals(2027))
	assert.Len(t, f.manager.ListNotifications("approvalRequested"), 1)
}

func TestIDOfAnotherMembersRequestIsAConflict(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-03-15", "2027-03-15")

	response := f.manager.Post("/leave-requests", f.newRequestBody("2027-03-15", "2027-03-15", apitest.JSON{"id": request.ID}))

	response.RequireCode(409, "leave_id_in_use")
}

func (f fixture) enterLeaveAsHR(startDate, endDate string) {
	f.Owner.Post("/leave-requests", f.newRequestBody(startDate, endDate, apitest.JSON{"onBehalfOfId": f.employee.MemberID})).RequireStatus(201)
}

func TestLeaveThatHREntersIsChargedToTheMember(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.enterLeaveAsHR("2027-03-01", "2027-03-02")

	assert.Equal(t, totals{entitled: 10, pending: 2}, f.getTotals(2027))
}

func TestLeaveThatHREntersNotifiesTheMember(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.enterLeaveAsHR("2027-03-01", "2027-03-02")

	assert.Len(t, f.employee.ListNotifications("leaveEntered"), 1)
}
