package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func (f *fixture) preparePost(path string, body apitest.JSON) func() *apitest.Response {
	return func() *apitest.Response { return f.employee.Post(path, body) }
}

func TestOneOfTwoConcurrentTimersKeepsRunning(t *testing.T) {
	f := newFixture(t)

	responses := f.RunRace("time_entries",
		f.preparePost("/time-entries", f.buildBody("2027-03-10 10:00", "")),
		f.preparePost("/time-entries", f.buildBody("2027-03-10 10:00", "")))

	require.Equal(t, []int{201, 201}, apitest.SortedStatuses(responses))
	runningCount := 0
	for _, entry := range listEntries(f.employee, "") {
		if entry.End == nil {
			runningCount++
		}
	}
	require.Equal(t, 1, runningCount)
}

func TestConcurrentSendsOfOneIDCreateOneEntry(t *testing.T) {
	f := newFixture(t)
	send := f.preparePost("/time-entries", f.buildBody("2027-03-09 09:00", "2027-03-09 10:00"))

	require.Equal(t, []int{200, 201}, apitest.SortedStatuses(f.RunRace("time_entries", send, send)))
}

func TestConcurrentEntriesShareTheDayLimit(t *testing.T) {
	f := newFixture(t)

	responses := f.RunRace("time_entries",
		f.preparePost("/time-entries", f.buildBody("2027-03-09 00:00", "2027-03-09 13:00")),
		f.preparePost("/time-entries", f.buildBody("2027-03-09 10:00", "2027-03-09 23:00")))

	require.Equal(t, []int{201, 422}, apitest.SortedStatuses(responses))
}

func TestSubmissionDuringAnEntryCountsIt(t *testing.T) {
	f := newFixture(t)

	responses := f.RunRace("time_entries",
		f.preparePost("/time-entries", f.buildBody("2027-03-09 09:00", "2027-03-09 10:00")),
		f.preparePost("/timesheets/"+thisWeek+"/submit", apitest.JSON{}))

	require.Equal(t, []int{200, 201}, apitest.SortedStatuses(responses))
	require.Equal(t, 60, apitest.Get[openapi.TimesheetSummaryList](f.employee, "/submitted-timesheets").Items[0].TotalMinutes)
}

func TestEntryDuringSubmissionIsRefused(t *testing.T) {
	f := newFixture(t)

	responses := f.RunRace("approvals",
		f.preparePost("/timesheets/"+thisWeek+"/submit", apitest.JSON{}),
		f.preparePost("/time-entries", f.buildBody("2027-03-09 09:00", "2027-03-09 10:00")))

	responses[1].RequireCode(422, "timesheet_locked")
	require.Zero(t, f.getWeek(thisWeek).TotalMinutes)
}

func TestReopeningDuringApprovalLeavesADraft(t *testing.T) {
	f := newFixture(t)
	timesheetID := f.submitWeek(thisWeek)
	approvePath := "/approvals/" + f.manager.FindApproval(timesheetID).ID.String() + "/approve"

	responses := f.RunRace("timesheets",
		func() *apitest.Response { return f.manager.Post(approvePath, nil) },
		func() *apitest.Response { return f.Owner.Post(formatTimesheetPath(timesheetID)+"/reopen", nil) })

	require.Equal(t, []int{200, 200}, apitest.SortedStatuses(responses))
	require.Equal(t, openapi.TimesheetStatusDraft, f.getWeek(thisWeek).Status)
}
