package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestResentEntryIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	body := f.buildBody("2027-03-08 22:00", "2027-03-09 02:00")
	expected := apitest.Decode[openapi.TimeEntry](f.employee.Post("/time-entries", body).RequireStatus(201))

	actual := apitest.Decode[openapi.TimeEntry](f.employee.Post("/time-entries", body).RequireStatus(200))

	require.Equal(t, expected, actual)
	require.Len(t, f.listDayParts(), 2)
}

func TestResentEntrySucceedsAfterItsWeekWasSubmitted(t *testing.T) {
	f := newFixture(t)
	body := f.buildBody("2027-03-09 09:00", "2027-03-09 10:00")
	f.employee.Post("/time-entries", body).RequireStatus(201)
	f.submitWeek(thisWeek)

	f.employee.Post("/time-entries", body).RequireStatus(200)
}

func TestResentStartDoesNotStopALaterTimer(t *testing.T) {
	f := newFixture(t)
	body := f.buildBody("2027-03-10 08:00", "")
	f.employee.Post("/time-entries", body).RequireStatus(201)
	later := f.startTimer("2027-03-10 09:00")

	f.employee.Post("/time-entries", body).RequireStatus(200)

	require.Equal(t, &later, f.getTimer().Running)
}

func TestRepeatedStopKeepsTheFirstEnd(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-08 22:00")
	f.stopTimer(timer, "2027-03-09 02:00")

	f.stopTimer(timer, "2027-03-08 23:00")

	require.Equal(t, []dayPart{{"2027-03-08", 120, false}, {"2027-03-09", 120, false}}, f.listDayParts())
}

func TestResentOvernightEditAddsNoEntry(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-08 22:00", "2027-03-08 23:00")

	f.sendEdit(entry, "2027-03-08 22:00", "2027-03-09 20:00").RequireStatus(200)
	f.sendEdit(entry, "2027-03-08 22:00", "2027-03-09 20:00").RequireStatus(200)

	require.Equal(t, []dayPart{{"2027-03-08", 120, false}, {"2027-03-09", 1200, false}}, f.listDayParts())
}

func TestResentDeletionSucceeds(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")

	f.employee.Delete(formatEntryPath(entry)).RequireStatus(204)
	f.employee.Delete(formatEntryPath(entry)).RequireStatus(204)

	require.Empty(t, f.listDayParts())
}

func TestResentEntryIsNotRestoredAfterItsDeletion(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")
	f.employee.Delete(formatEntryPath(entry)).RequireStatus(204)

	f.sendEntry("2027-03-09 09:00", "2027-03-09 10:00", apitest.JSON{"id": entry.ID}).RequireCode(409, "time_entry_deleted")
}

func TestAnotherMembersIDIsAConflict(t *testing.T) {
	f := newFixture(t)
	body := f.buildBody("2027-03-09 09:00", "2027-03-09 10:00")
	f.employee.Post("/time-entries", body).RequireStatus(201)

	f.manager.Post("/time-entries", body).RequireCode(409, "time_entry_id_in_use")
}

func TestLateStartEndsWhereTheOtherDevicesTimerBegan(t *testing.T) {
	f := newFixture(t)
	running := f.startTimer("2027-03-10 09:30")

	late := f.startTimer("2027-03-10 07:00")

	require.Equal(t, running.Start, *late.End)
	require.Equal(t, &running, f.getTimer().Running)
}

func TestLateStopShortensALateStart(t *testing.T) {
	f := newFixture(t)
	f.startTimer("2027-03-10 09:30")

	actual := f.stopTimer(f.startTimer("2027-03-10 07:00"), "2027-03-10 08:00")

	require.Equal(t, 60, actual.Minutes)
}

func TestLateStopUndoesTheCapOfAnInterruptedTimer(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-08 09:00")
	f.startTimer("2027-03-10 09:00")

	f.stopTimer(timer, "2027-03-08 17:00")

	require.Equal(t, []dayPart{{"2027-03-08", 480, false}, {"2027-03-10", 0, false}}, f.listDayParts())
}

func TestLateStopDoesNotExtendAnInterruptedTimer(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-10 07:00")
	f.startTimer("2027-03-10 08:00")

	require.Equal(t, 60, f.stopTimer(timer, "2027-03-10 09:00").Minutes)
}

func TestLateStopLeavesASubmittedWeekUnchanged(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-10 07:00")
	f.stopTimer(f.startTimer("2027-03-10 09:00"), "2027-03-10 09:30")
	f.submitWeek(thisWeek)

	require.Equal(t, 120, f.stopTimer(timer, "2027-03-10 08:00").Minutes)
}

func TestLateStopKeepsTheMembersCorrectionOfTheSecondDay(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-09 22:00")
	f.startTimer("2027-03-10 09:00")
	f.sendEdit(listEntries(f.employee, "")[1], "2027-03-10 00:00", "2027-03-10 01:00").RequireStatus(200)

	f.stopTimer(timer, "2027-03-09 23:00")

	require.Equal(t, []dayPart{{"2027-03-09", 120, false}, {"2027-03-10", 60, false}, {"2027-03-10", 0, false}}, f.listDayParts())
}

func TestLateEditOfATimerDoesNotRestartIt(t *testing.T) {
	f := newFixture(t)
	timer := f.stopTimer(f.startTimer("2027-03-10 07:00"), "2027-03-10 08:00")

	f.sendEdit(timer, "2027-03-10 07:00", "", apitest.JSON{"note": "Call"}).RequireStatus(200)

	timer.Note = "Call"
	require.Equal(t, timer, f.reloadEntry(timer))
}

func TestEditOfAllDaysShortensATimerThatRanOvernight(t *testing.T) {
	f := newFixture(t)
	timer := f.startTimer("2027-03-08 14:00")
	f.stopTimer(timer, "2027-03-09 08:00")

	f.employee.Put(formatEntryPath(timer)+"?allDays=true", f.buildBody("2027-03-08 14:00", "2027-03-08 18:00")).RequireStatus(200)

	require.Equal(t, []dayPart{{Date: "2027-03-08", Minutes: 240}}, f.listDayParts())
}

func TestDeletionOfAllDaysLeavesNoContinuation(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-08 22:00", "2027-03-09 02:00")

	f.employee.Delete(formatEntryPath(entry) + "?allDays=true").RequireStatus(204)

	require.Empty(t, f.listDayParts())
}

func TestDeletionOfAllDaysIsRefusedWhenALaterDayIsLocked(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-07 22:00", "2027-03-08 02:00")
	f.submitWeek(thisWeek)

	f.employee.Delete(formatEntryPath(entry)+"?allDays=true").RequireCode(422, "timesheet_locked")

	require.Len(t, f.listDayParts(), 2)
}
