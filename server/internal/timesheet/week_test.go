package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func listExpectedMinutes(week openapi.Timesheet) []int {
	var minutes []int
	for _, day := range week.Days {
		minutes = append(minutes, day.ExpectedMinutes)
	}
	return minutes
}

func TestUnsubmittedWeekIsADraftOfFiveWorkingDays(t *testing.T) {
	actual := newFixture(t).getWeek(thisWeek)

	require.Equal(t, openapi.TimesheetStatusDraft, actual.Status)
	require.Equal(t, []int{480, 480, 480, 480, 480, 0, 0}, listExpectedMinutes(actual))
}

func TestWeekStartMustBeAMonday(t *testing.T) {
	f := newFixture(t)

	f.employee.Get("/timesheets/2027-03-09").RequireFieldError("weekStart", "invalid")
	f.sendSubmission("2027-03-09").RequireFieldError("weekStart", "invalid")
}

func TestWeekTotalsMinutesByProjectWithTheLargestFirst(t *testing.T) {
	f := newFixture(t)
	shopID := f.addProject(apitest.JSON{"name": "Shop"})
	f.logTime("2027-03-08 09:00", "2027-03-08 09:45", apitest.JSON{"projectId": shopID})
	for _, date := range []string{"2027-03-08", "2027-03-09", "2027-03-10"} {
		f.logTime(date+" 10:00", date+" 10:20")
	}

	expected := []openapi.ProjectMinutes{
		{ProjectID: f.projectID, ProjectName: "Website", Minutes: 60},
		{ProjectID: shopID, ProjectName: "Shop", Minutes: 45},
	}
	require.Equal(t, expected, f.getWeek(thisWeek).Projects)
}

func TestOnlyApprovedLeaveLowersTheExpectedHours(t *testing.T) {
	f := newFixture(t)
	leaveType := apitest.Post[openapi.LeaveType](f.Owner, "/leave-types", apitest.JSON{"name": "Annual", "annualDays": 20})
	requestLeave := func(date string, isHalfDay bool) openapi.LeaveRequest {
		body := apitest.JSON{"id": model.NewID(), "leaveTypeId": leaveType.ID, "startDate": date, "endDate": date, "halfDay": isHalfDay}
		return apitest.Post[openapi.LeaveRequest](f.employee, "/leave-requests", body)
	}
	f.manager.Approve(requestLeave("2027-03-08", false).ID)
	f.manager.Approve(requestLeave("2027-03-09", true).ID)
	requestLeave("2027-03-10", false)

	require.Equal(t, []int{0, 240, 480, 480, 480, 0, 0}, listExpectedMinutes(f.getWeek(thisWeek)))
}

func TestHolidayIsNamedAndExpectsNoHours(t *testing.T) {
	f := newFixture(t)
	f.Owner.Post(f.CreateDefaultCalendar()+"/holidays", apitest.JSON{"date": thisWeek, "name": "Women's Day"}).RequireSuccess()

	actual := f.getWeek(thisWeek)

	require.Equal(t, new("Women's Day"), actual.Days[0].HolidayName)
	require.Equal(t, 4*480, actual.ExpectedMinutes)
}

func TestExpectedHoursFollowTheMembersSchedule(t *testing.T) {
	f := newFixture(t)
	schedule := apitest.JSON{"memberId": f.employee.MemberID, "effectiveFrom": "2027-03-10", "weekdays": []int{4, 6}, "hoursPerDay": 6.5}
	f.Owner.Post("/work-schedules", schedule).RequireSuccess()

	require.Equal(t, []int{480, 480, 0, 390, 0, 390, 0}, listExpectedMinutes(f.getWeek(thisWeek)))
}

func TestNoHoursAreExpectedBeforeTheHireDate(t *testing.T) {
	f := newFixture(t)
	f.employee = f.AddMember(apitest.MemberOptions{HireDate: "2027-03-10"})

	require.Equal(t, []int{0, 0, 480, 480, 480, 0, 0}, listExpectedMinutes(f.getWeek(thisWeek)))
}
