package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestSubmittedAndApprovedWeeksAreLocked(t *testing.T) {
	for _, status := range []string{"submitted", "approved"} {
		t.Run(status, func(t *testing.T) {
			f := newFixture(t)
			locked := f.logTime("2027-03-02 09:00", "2027-03-02 10:00")
			open := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")
			timesheetID := f.submitWeek(lastWeek)
			if status == "approved" {
				f.manager.Approve(timesheetID)
			}

			require.EqualValues(t, status, f.getWeek(lastWeek).Status)
			require.True(t, f.reloadEntry(locked).Locked)
			f.sendEntry("2027-03-03 09:00", "2027-03-03 10:00").RequireCode(422, "timesheet_locked")
			f.sendEdit(locked, "2027-03-02 09:00", "2027-03-02 11:00").RequireCode(422, "timesheet_locked")
			f.sendEdit(locked, "2027-03-08 09:00", "2027-03-08 10:00").RequireCode(422, "timesheet_locked")
			f.sendEdit(open, "2027-03-03 09:00", "2027-03-03 10:00").RequireCode(422, "timesheet_locked")
			f.employee.Delete(formatEntryPath(locked)).RequireCode(422, "timesheet_locked")
		})
	}
}

func TestRepeatedSubmissionStartsOneRound(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, f.submitWeek(thisWeek), f.submitWeek(thisWeek))

	require.Len(t, f.manager.ListNotifications("approvalRequested"), 1)
}

func TestApprovedWeekCannotBeSubmittedAgain(t *testing.T) {
	f := newFixture(t)
	f.manager.Approve(f.submitWeek(thisWeek))

	f.sendSubmission(thisWeek).RequireCode(422, "timesheet_locked")
}

func TestWeekStaysSubmittedUntilItsLastStep(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("timesheet", "directManager", "hr")

	f.manager.Approve(f.submitWeek(thisWeek))

	actual := f.getWeek(thisWeek)
	require.Equal(t, openapi.TimesheetStatusSubmitted, actual.Status)
	require.Equal(t, 2, actual.CurrentStep)
}

func TestRejectedWeekIsEditedAndResubmittedWithItsHistory(t *testing.T) {
	f := newFixture(t)
	f.manager.Reject(f.submitWeek(thisWeek), "Tuesday is missing")
	f.logTime("2027-03-09 09:00", "2027-03-09 17:00")

	f.submitWeek(thisWeek)

	require.Len(t, f.getWeek(thisWeek).Approvals, 2)
	require.Equal(t, 480, apitest.Get[openapi.TimesheetSummaryList](f.manager, "/submitted-timesheets").Items[0].TotalMinutes)
}

func TestSubmissionWaitsForTheWeeksTimer(t *testing.T) {
	f := newFixture(t)
	f.startTimer("2027-03-10 08:00")

	f.sendSubmission(thisWeek).RequireCode(422, "timer_running")
	f.sendSubmission(lastWeek).RequireStatus(200)
}

func TestSubmissionWaitsForATimerThatRanIntoTheWeek(t *testing.T) {
	f := newFixture(t)
	f.startTimer("2027-03-07 22:00")

	f.sendSubmission(thisWeek).RequireCode(422, "timer_running")
}

func TestCappedTimerBlocksSubmissionUntilItIsCorrected(t *testing.T) {
	f := newFixture(t)
	entry := f.stopTimer(f.startTimer("2027-03-08 00:00"), "2027-03-10 09:00")

	f.sendSubmission(thisWeek).RequireCode(422, "entries_need_review")

	f.sendEdit(entry, "2027-03-08 09:00", "2027-03-08 17:00").RequireStatus(200)
	f.sendSubmission(thisWeek).RequireStatus(200)
}

func TestReopeningUnlocksAnApprovedWeek(t *testing.T) {
	f := newFixture(t)
	timesheetID := f.submitWeek(thisWeek)
	f.manager.Approve(timesheetID)

	f.Owner.Post(formatTimesheetPath(timesheetID)+"/reopen", nil).RequireStatus(200)

	f.sendEntry("2027-03-09 09:00", "2027-03-09 10:00").RequireStatus(201)
}

func TestReopeningWithdrawsThePendingStep(t *testing.T) {
	f := newFixture(t)

	f.Owner.Post(formatTimesheetPath(f.submitWeek(thisWeek))+"/reopen", nil).RequireStatus(200)

	require.Empty(t, f.manager.ListInbox())
}

func TestReopeningSendsItsCommentToTheMember(t *testing.T) {
	f := newFixture(t)

	f.Owner.Post(formatTimesheetPath(f.submitWeek(thisWeek))+"/reopen", apitest.JSON{"comment": "Add Friday"}).RequireStatus(200)

	require.Contains(t, apitest.Get[openapi.NotificationList](f.employee, "/notifications").Items[0].Body, "Add Friday")
}

func TestRepeatedReopeningHasNoSecondEffect(t *testing.T) {
	f := newFixture(t)
	path := formatTimesheetPath(f.submitWeek(thisWeek)) + "/reopen"
	f.Owner.Post(path, nil).RequireStatus(200)

	f.Owner.Post(path, nil).RequireStatus(200)

	require.Len(t, f.employee.ListNotifications("timesheetReopened"), 1)
	require.Len(t, apitest.Get[openapi.AuditEntryList](f.Owner, "/audit-entries?kind=decision").Items, 1)
}
