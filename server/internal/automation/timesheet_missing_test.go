package automation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func newTimesheetFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.createNotifyRules("timesheetMissing", "member")
	return f
}

// listMissedWeeks returns the start date of each week of which client was notified.
func listMissedWeeks(client *apitest.Client) []any {
	var weekStarts []any
	for _, notification := range client.ListNotifications("timesheetMissing") {
		weekStarts = append(weekStarts, notification.Params["startDate"])
	}
	return weekStarts
}

func TestMissedWeekFiresOnce(t *testing.T) {
	f := newTimesheetFixture(t)

	f.RunDueJobs()
	f.Clock.SetDate("2027-03-11")
	f.RunDueJobs()

	assert.Equal(t, []any{"2027-03-01"}, listMissedWeeks(f.employee))
}

func TestWeeksThatEndedDuringDowntimeFire(t *testing.T) {
	f := newTimesheetFixture(t)
	f.Clock.SetDate("2027-03-22")

	f.RunDueJobs()

	assert.Equal(t, []any{"2027-03-01", "2027-03-08", "2027-03-15"}, listMissedWeeks(f.employee))
}

func TestSubmittedWeekDoesNotFire(t *testing.T) {
	f := newTimesheetFixture(t)
	entry := apitest.JSON{"id": uuid.New(), "projectId": f.project.ID, "start": "2027-03-02T09:00:00Z", "end": "2027-03-02T12:00:00Z"}
	f.projectOwner.Post("/time-entries", entry).RequireSuccess()
	f.projectOwner.Post("/timesheets/2027-03-01/submit", nil).RequireSuccess()

	f.RunJobs()

	assert.Empty(t, listMissedWeeks(f.projectOwner))
}

func TestWeekFiresOnlyWithAWorkingDayFromTheHireDateOn(t *testing.T) {
	f := newTimesheetFixture(t)
	hiredOnFriday := f.AddMember(apitest.MemberOptions{HireDate: "2027-03-05"})
	hiredOnSaturday := f.AddMember(apitest.MemberOptions{HireDate: "2027-03-06"})

	f.RunJobs()

	assert.Len(t, listMissedWeeks(hiredOnFriday), 1)
	assert.Empty(t, listMissedWeeks(hiredOnSaturday))
}

func TestWeekWhollyOnLeaveDoesNotFire(t *testing.T) {
	f := newTimesheetFixture(t)
	f.manager.Approve(f.requestLeave("2027-03-01", "2027-03-05"))

	f.RunJobs()

	assert.Empty(t, listMissedWeeks(f.employee))
}

func TestWeekPartlyOnLeaveFires(t *testing.T) {
	f := newTimesheetFixture(t)
	f.manager.Approve(f.requestLeave("2027-03-01", "2027-03-04"))

	f.RunJobs()

	assert.Len(t, listMissedWeeks(f.employee), 1)
}

func TestManagerIsToldWhoseWeekIsMissing(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("timesheetMissing", "manager")

	f.RunJobs()

	actual := listNotifications(f.manager, "timesheetMissing")
	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Body, "Jonas Lind has not submitted")
}
