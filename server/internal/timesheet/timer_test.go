package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestStartingATimerEndsTheRunningOneAtThatMoment(t *testing.T) {
	f := newFixture(t)
	first := f.startTimer("2027-03-10 08:00")

	second := f.startTimer("2027-03-10 09:15")

	require.Equal(t, second.Start, *f.reloadEntry(first).End)
	require.Equal(t, &second, f.getTimer().Running)
}

func TestTimerFromASlightlySlowClockReplacesTheRunningOne(t *testing.T) {
	f := newFixture(t)
	f.startTimer("2027-03-10 09:01")

	second := f.startTimer("2027-03-10 09:00")

	require.Equal(t, &second, f.getTimer().Running)
}

func TestTimerFromAFastClockCanBeReplaced(t *testing.T) {
	f := newFixture(t)
	f.startTimer("2027-03-10 11:00")

	second := f.logTime("2027-03-10 10:00", "", apitest.JSON{"start": f.Clock.Now()})

	require.Equal(t, &second, f.getTimer().Running)
}

func TestStopBeforeTheStartEndsTheTimerWithNoMinutes(t *testing.T) {
	f := newFixture(t)

	actual := f.stopTimer(f.startTimer("2027-03-10 09:00"), "2027-03-10 08:59")

	require.Equal(t, actual.Start, *actual.End)
}

func TestTimerStoppedAfter60HoursIsCappedAndNeedsReview(t *testing.T) {
	f := newFixture(t)

	f.stopTimer(f.startTimer("2027-03-08 09:00"), "2027-03-10 21:00")

	require.Equal(t, []dayPart{{"2027-03-08", 900, true}, {"2027-03-09", 540, true}}, f.listDayParts())
}

func TestNewTimerStartsWhileACappedOneNeedsReview(t *testing.T) {
	f := newFixture(t)
	f.stopTimer(f.startTimer("2027-03-08 09:00"), "2027-03-10 21:00")

	f.sendEntry("2027-03-10 21:00", "").RequireStatus(201)
}

func TestTimerIsCappedAtTheDayTotal(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-09 09:00")
	f.logTime("2027-03-09 00:00", "2027-03-09 22:00")

	f.stopTimer(timer, "2027-03-09 17:00")

	require.Equal(t, []dayPart{{"2027-03-09", 1320, false}, {"2027-03-09", 120, true}}, f.listDayParts())
}

func TestTimerEndsWhereALockedWeekBegins(t *testing.T) {
	f := newFixture(t)
	f.submitWeek(nextWeek)

	f.stopTimer(f.startTimer("2027-03-14 22:00"), "2027-03-15 02:00")

	require.Equal(t, []dayPart{{"2027-03-14", 120, true}}, f.listDayParts())
}

func TestTimerKeepsItsWeekAfterATimeZoneChange(t *testing.T) {
	f := newFixture(t)
	f.submitWeek(lastWeek)
	timer := f.startTimer("2027-03-08 01:00")
	f.Owner.Put("/organization", apitest.JSON{"name": "Acme", "timeZone": "America/New_York"}).RequireSuccess()

	f.stopTimer(timer, "2027-03-08 08:00")

	require.Equal(t, []dayPart{{"2027-03-08", 420, false}}, f.listDayParts())
}

func TestRefusedStartKeepsTheRunningTimer(t *testing.T) {
	f := newFixture(t)
	f.submitWeek(nextWeek)
	running := f.startTimer("2027-03-10 08:00")

	f.sendEntry("2027-03-15 09:00", "").RequireCode(422, "timesheet_locked")

	require.Equal(t, &running, f.getTimer().Running)
}

func TestEditWithoutEndKeepsTheTimerRunning(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-10 09:00")

	f.sendEdit(timer, "2027-03-10 08:30", "").RequireStatus(200)

	require.Equal(t, f.parseTime("2027-03-10 08:30"), f.getTimer().Running.Start)
}

func TestLastEntrySkipsArchivedProjects(t *testing.T) {
	f := newFixture(t)
	expected := f.logTime("2027-03-08 09:00", "2027-03-08 10:00")
	archivedID := f.addProject(apitest.JSON{"name": "Shop"})
	f.logTime("2027-03-09 09:00", "2027-03-09 10:00", apitest.JSON{"projectId": archivedID})
	f.archiveProject(archivedID)

	require.Equal(t, &expected, f.getTimer().LastEntry)
}

func TestLastEntrySkipsFutureEntries(t *testing.T) {
	f := newFixture(t)
	expected := f.logTime("2027-03-10 07:00", "2027-03-10 08:00")
	f.logTime("2027-03-10 15:00", "2027-03-10 16:00")
	f.logTime("2027-03-12 09:00", "2027-03-12 10:00")

	require.Equal(t, &expected, f.getTimer().LastEntry)
}

func TestDeactivationStopsTheTimer(t *testing.T) {
	f := newFixture(t)
	f.startTimer("2027-03-10 08:00")

	f.Deactivate(f.employee)

	actual := listEntries(f.Owner, "memberId="+f.employee.MemberID.String())[0].End
	require.Equal(t, new(f.Clock.Now()), actual)
}

func TestNoReminderGoesOutBefore10Hours(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-10 10:00")

	f.Clock.Set(timer.Start.Add(10*time.Hour - time.Minute))
	f.RunDueJobs()

	require.Empty(t, f.employee.ListNotifications("timerStillRunning"))
}

func TestReminderGoesOutOncePerTimer(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-10 10:00")

	f.Clock.Set(timer.Start.Add(10 * time.Hour))
	f.RunDueJobs()
	require.Len(t, f.employee.ListNotifications("timerStillRunning"), 1)

	f.Clock.Advance(24 * time.Hour)
	f.RunJobs()
	require.Len(t, f.employee.ListNotifications("timerStillRunning"), 1)
}
