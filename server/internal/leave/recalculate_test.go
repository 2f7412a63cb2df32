package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestHolidayIsNotCharged(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-26")

	assert.Equal(t, 4.0, f.createRequest("2027-03-22", "2027-03-26").Days)
}

func TestNewHolidayRefundsFutureLeave(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createApprovedRequest("2027-03-22", "2027-03-26")

	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-26")

	assert.Equal(t, 4.0, f.GetLeaveRequest(request.ID).Days)
	assert.Equal(t, []string{"recalculation 0 -1", "approval 0 5", "grant 10 0"}, f.describeLedger(2027))
}

func TestAffectedMemberIsNotified(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-03-22", "2027-03-26")

	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-26")

	assert.Len(t, f.employee.ListNotifications("leaveRecalculated"), 1)
}

func TestNewHolidayRecalculatesPendingLeaveInThePast(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createRequest("2027-03-01", "2027-03-05")

	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-05")

	assert.Equal(t, totals{entitled: 10, pending: 4}, f.getTotals(2027))
}

func TestApprovedLeaveIsRecalculatedOnlyFromToday(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	calendarPath := f.CreateDefaultCalendar()
	f.createApprovedRequest("2027-03-08", "2027-03-12")

	f.addHoliday(calendarPath, "2027-03-09")
	f.addHoliday(calendarPath, "2027-03-10")

	assert.Equal(t, totals{entitled: 10, used: 4}, f.getTotals(2027))
}

func TestUnaffectedMemberIsNotNotified(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-03-22", "2027-03-25")

	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-26")

	assert.Empty(t, f.employee.ListNotifications("leaveRecalculated"))
}

func TestRemovingAHolidayChargesItsDateAgain(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	calendarPath := f.CreateDefaultCalendar()
	f.createApprovedRequest("2027-03-26", "2027-03-26")
	holiday := f.addHoliday(calendarPath, "2027-03-26")
	require.Equal(t, totals{entitled: 10}, f.getTotals(2027))

	f.Owner.Delete(calendarPath + "/holidays/" + holiday.ID.String()).RequireStatus(204)

	assert.Equal(t, totals{entitled: 10, used: 1}, f.getTotals(2027))
}

func TestCancellationRefundsTheRecalculatedDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createApprovedRequest("2027-03-22", "2027-03-26")
	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-26")

	cancelRequest(f.employee, request.ID).RequireStatus(200)

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestMemberScheduleRecalculatesFromItsEffectiveDate(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-03-15", "2027-03-26")

	f.Owner.Post("/work-schedules", apitest.JSON{
		"memberId": f.employee.MemberID, "effectiveFrom": "2027-03-22", "weekdays": []int{1, 2, 3}, "hoursPerDay": 8,
	}).RequireStatus(200)

	assert.Equal(t, totals{entitled: 10, used: 8}, f.getTotals(2027))
}

func TestAssignedCalendarReplacesTheDefaultOne(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.addHoliday(f.CreateDefaultCalendar(), "2027-03-26")
	f.createApprovedRequest("2027-03-22", "2027-03-26")
	otherCalendar := apitest.Post[openapi.HolidayCalendar](f.Owner, "/holiday-calendars", apitest.JSON{"name": "Lisbon"})

	f.Owner.Put("/members/"+f.employee.MemberID.String()+"/holiday-calendar", apitest.JSON{"calendarId": otherCalendar.ID}).RequireStatus(204)

	assert.Equal(t, totals{entitled: 10, used: 5}, f.getTotals(2027))
}
