package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

const raceRoundCount = 10

func (f *fixture) preparePost(path string, body apitest.JSON) func() *apitest.Response {
	return func() *apitest.Response { return f.employee.Post(path, body) }
}

func TestOneOfTwoConcurrentTimersKeepsRunning(t *testing.T) {
	f := newFixture(t)

	for round := range raceRoundCount {
		start := apitest.JSON{"start": f.Clock.Now().Add(time.Duration(round) * time.Minute)}
		responses := apitest.RunConcurrently(
			f.preparePost("/time-entries", f.buildBody("2027-03-10 10:00", "", start)),
			f.preparePost("/time-entries", f.buildBody("2027-03-10 10:00", "", start)))
		require.Equal(t, []int{201, 201}, apitest.SortedStatuses(responses))
	}

	runningCount := 0
	for _, entry := range listEntries(f.employee, "") {
		if entry.End == nil {
			runningCount++
		}
	}
	require.Equal(t, 1, runningCount)
}

func TestDoubleTapCreatesOneEntry(t *testing.T) {
	f := newFixture(t)
	send := f.preparePost("/time-entries", f.buildBody("2027-03-09 09:00", "2027-03-09 10:00"))

	require.Equal(t, []int{200, 201}, apitest.SortedStatuses(apitest.RunConcurrently(send, send)))
}

func TestConcurrentEntriesShareTheDayLimit(t *testing.T) {
	f := newFixture(t)

	responses := apitest.RunConcurrently(
		f.preparePost("/time-entries", f.buildBody("2027-03-09 00:00", "2027-03-09 13:00")),
		f.preparePost("/time-entries", f.buildBody("2027-03-09 10:00", "2027-03-09 23:00")))

	require.Equal(t, []int{201, 422}, apitest.SortedStatuses(responses))
}

func TestEntryThatRacesSubmissionIsCountedOrRefused(t *testing.T) {
	f := newFixture(t)

	for round := range raceRoundCount {
		weekStart := civil.MustParseDate(thisWeek).AddDays(7 * round).String()
		responses := apitest.RunConcurrently(
			f.preparePost("/time-entries", f.buildBody(weekStart+" 09:00", weekStart+" 10:00")),
			f.preparePost("/timesheets/"+weekStart+"/submit", apitest.JSON{}))

		expected := 60
		if responses[0].Status != 201 {
			responses[0].RequireCode(422, "timesheet_locked")
			expected = 0
		}
		submitted := apitest.Get[openapi.TimesheetSummaryList](f.employee, "/submitted-timesheets").Items[0]
		require.Equal(t, expected, submitted.TotalMinutes)
		require.Equal(t, expected, f.getWeek(weekStart).TotalMinutes)
	}
}

func TestReopeningThatRacesApprovalLeavesADraft(t *testing.T) {
	f := newFixture(t)
	timesheetID := f.submitWeek(thisWeek)
	approvePath := "/approvals/" + f.manager.FindApproval(timesheetID).ID.String() + "/approve"

	responses := apitest.RunConcurrently(
		func() *apitest.Response { return f.manager.Post(approvePath, nil) },
		func() *apitest.Response { return f.Owner.Post(getTimesheetPath(timesheetID)+"/reopen", nil) })

	require.Contains(t, []int{200, 409}, responses[0].Status)
	require.Equal(t, openapi.TimesheetStatusDraft, f.getWeek(thisWeek).Status)
}
