package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// addProjectMember adds a member of the manager's project who is not their report.
func (f fixture) addProjectMember(options apitest.MemberOptions) *apitest.Client {
	member := f.AddMember(options)
	f.createTask(friday, apitest.JSON{"assigneeId": member.MemberID})
	return member
}

func TestAvailabilityIsEstimatedOnlyForMembersWhoAreNotReports(t *testing.T) {
	f := newFixture(t)
	member := f.addProjectMember(apitest.MemberOptions{})

	assert.True(t, f.getWeekWorkload(member).IsAvailabilityEstimated)
	assert.False(t, f.getWeekWorkload(f.employee).IsAvailabilityEstimated)
}

func TestEstimateHidesTheHireDate(t *testing.T) {
	f := newFixture(t)
	newHire := f.addProjectMember(apitest.MemberOptions{HireDate: wednesday})

	assertHours(t, 40, f.getWeekWorkload(newHire).AvailableHours)
}

func TestEstimateHidesTheMembersScheduleAndHolidays(t *testing.T) {
	f := newFixture(t)
	member := f.addProjectMember(apitest.MemberOptions{})
	f.Owner.Post("/work-schedules", apitest.JSON{"memberId": member.MemberID, "weekdays": []int{1, 2}, "hoursPerDay": 6}).RequireSuccess()
	calendarID := apitest.Post[openapi.HolidayCalendar](f.Owner, "/holiday-calendars", apitest.JSON{"name": "Madrid"}).ID
	f.Owner.Post("/holiday-calendars/"+calendarID.String()+"/holidays", apitest.JSON{"date": monday, "name": "Fiesta"}).RequireSuccess()
	f.Owner.Put("/members/"+member.MemberID.String()+"/holiday-calendar", apitest.JSON{"calendarId": calendarID}).RequireSuccess()

	assertHours(t, 40, f.getWeekWorkload(member).AvailableHours)
}

func TestEstimateFollowsTheOrganizationsScheduleAndHolidays(t *testing.T) {
	f := newFixture(t)
	member := f.addProjectMember(apitest.MemberOptions{})
	f.Owner.Post("/work-schedules", apitest.JSON{"weekdays": []int{1, 2, 3, 4}, "hoursPerDay": 9}).RequireSuccess()
	f.addHoliday(monday, "Founding day")

	assertHours(t, 27, f.getWeekWorkload(member).AvailableHours)
}

func TestEstimateRemovesEveryAwayDateWhole(t *testing.T) {
	f := newFixture(t)
	member := f.addProjectMember(apitest.MemberOptions{})
	f.takeLeave(member, monday, tuesday)
	f.takeLeave(member, friday, friday, apitest.JSON{"halfDay": true})

	assertHours(t, 16, f.getWeekWorkload(member).AvailableHours)
}

func TestWorkloadHidesTheEndDateOfAMemberWhoIsNotAReport(t *testing.T) {
	f := newFixture(t)
	member := f.addProjectMember(apitest.MemberOptions{})

	f.Deactivate(member)

	assert.NotContains(t, f.listWorkloads("?from=2027-03-08&to=2027-03-14"), member.MemberID)
}
