package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestDurationIsElapsedTimeAcrossDaylightSavingChanges(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, 240, f.logTime("2027-10-31 01:00", "2027-10-31 04:00").Minutes)
	require.Equal(t, 120, f.logTime("2027-03-28 01:00", "2027-03-28 04:00").Minutes)
}

func TestEntryFallsOnTheOrganizationsDateAndWeek(t *testing.T) {
	f := newFixtureIn(t, "Pacific/Auckland")

	f.logTime("2027-03-08 08:30", "2027-03-08 09:30")

	require.Equal(t, 60, f.getWeek(thisWeek).Days[0].Minutes)
	require.Zero(t, f.getWeek(lastWeek).TotalMinutes)
}

func TestSundayBelongsToTheWeekOfThePrecedingMonday(t *testing.T) {
	f := newFixture(t)

	f.logTime("2027-03-14 09:00", "2027-03-14 10:00")

	require.Equal(t, 60, f.getWeek(thisWeek).Days[6].Minutes)
}

func TestEntryAcrossSundayMidnightCountsInBothWeeks(t *testing.T) {
	f := newFixture(t)

	f.logTime("2027-03-07 22:00", "2027-03-08 02:00")

	require.Equal(t, 120, f.getWeek(lastWeek).TotalMinutes)
	require.Equal(t, 120, f.getWeek(thisWeek).TotalMinutes)
}

func TestEntryAcrossSundayMidnightChecksBothLocks(t *testing.T) {
	for _, weekStart := range []string{lastWeek, thisWeek} {
		t.Run(weekStart, func(t *testing.T) {
			f := newFixture(t)
			f.submitWeek(weekStart)

			f.sendEntry("2027-03-07 22:00", "2027-03-08 02:00").RequireCode(422, "timesheet_locked")

			require.Empty(t, f.listDayParts())
		})
	}
}

func TestEntryThatEndsAtMidnightIsNotSplit(t *testing.T) {
	f := newFixture(t)
	f.submitWeek(thisWeek)

	f.logTime("2027-03-07 22:00", "2027-03-08 00:00")

	require.Equal(t, []dayPart{{"2027-03-07", 120, false}}, f.listDayParts())
}

func TestEndMustBeAfterStart(t *testing.T) {
	f := newFixture(t)

	f.sendEntry("2027-03-09 10:00", "2027-03-09 09:00").RequireFieldError("end", "end_not_after_start")
	f.sendEntry("2027-03-09 10:00", "2027-03-09 10:00").RequireFieldError("end", "end_not_after_start")
}

func TestEntryIsLimitedTo24HoursBeforeItIsSplit(t *testing.T) {
	f := newFixture(t)

	f.sendEntry("2027-03-08 12:00", "2027-03-09 12:01").RequireCode(422, "entry_too_long")
	f.sendEntry("2027-03-08 12:00", "2027-03-09 12:00").RequireStatus(201)
}

func TestDayTotalIsLimitedTo24Hours(t *testing.T) {
	f := newFixture(t)
	f.logTime("2027-03-09 00:00", "2027-03-09 20:00")

	response := f.sendEntry("2027-03-09 08:00", "2027-03-09 12:01").RequireCode(422, "day_total_too_long")

	require.EqualValues(t, 240, response.Problem().Params["availableMinutes"])
	f.sendEntry("2027-03-09 08:00", "2027-03-09 12:00").RequireStatus(201)
}

func TestStartOutsideTheSupportedYearsIsRefused(t *testing.T) {
	f := newFixture(t)

	f.sendEntry("2199-12-31 23:00", "").RequireStatus(422)
	f.sendEntry("0001-01-01 09:00", "0001-01-01 10:00").RequireStatus(422)
}

func TestOnlyOverlappingEntriesAreBadged(t *testing.T) {
	f := newFixture(t)
	first := f.logTime("2027-03-09 09:00", "2027-03-09 11:00")
	overlapping := f.logTime("2027-03-09 10:00", "2027-03-09 12:00")
	adjacent := f.logTime("2027-03-09 12:00", "2027-03-09 13:00")

	actual := []bool{f.reloadEntry(first).Overlaps, overlapping.Overlaps, adjacent.Overlaps}

	require.Equal(t, []bool{true, true, false}, actual)
}

func TestServerFieldsInTheBodyAreIgnored(t *testing.T) {
	f := newFixture(t)

	entry := f.logTime("2027-03-09 09:00", "2027-03-09 10:00", apitest.JSON{"minutes": 999, "memberId": f.manager.MemberID})

	require.Equal(t, 60, entry.Minutes)
	require.Equal(t, f.employee.MemberID, entry.MemberID)
}

func TestTaskMustBelongToTheProject(t *testing.T) {
	f := newFixture(t)
	otherTaskID := f.addTask(f.addProject(apitest.JSON{"name": "Shop"}))

	f.sendEntry("2027-03-09 09:00", "2027-03-09 10:00", apitest.JSON{"taskId": otherTaskID}).RequireStatus(404)
}

func TestArchivedProjectTakesNoNewEntry(t *testing.T) {
	f := newFixture(t)
	f.archiveProject(f.projectID)

	f.sendEntry("2027-03-09 09:00", "2027-03-09 10:00").RequireCode(422, "project_archived")
}

func TestEntryOnAnArchivedProjectCanBeCorrected(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")
	f.archiveProject(f.projectID)

	f.sendEdit(entry, "2027-03-09 09:00", "2027-03-09 09:30").RequireStatus(200)

	require.Equal(t, 30, f.reloadEntry(entry).Minutes)
}

func TestEditLeavesTheEntrysOwnMinutesOutOfTheDayTotal(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-09 00:00", "2027-03-09 20:00")

	f.sendEdit(entry, "2027-03-09 00:00", "2027-03-09 22:00").RequireStatus(200)
}

func TestMovingTheFirstDayOfAnOvernightEntryKeepsTheSecond(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-08 22:00", "2027-03-09 02:00")

	f.sendEdit(entry, "2027-03-09 09:00", "2027-03-09 10:00").RequireStatus(200)

	require.Equal(t, []dayPart{{"2027-03-09", 120, false}, {"2027-03-09", 60, false}}, f.listDayParts())
}

func TestListIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	older := f.logTime("2027-03-08 09:00", "2027-03-08 10:00")
	newer := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")

	firstPage := apitest.Get[openapi.TimeEntryList](f.employee, "/time-entries?limit=1")

	require.Equal(t, []openapi.TimeEntry{newer}, firstPage.Items)
	require.Equal(t, []openapi.TimeEntry{older}, listEntries(f.employee, "limit=1&cursor="+*firstPage.NextCursor))
}

func TestListRangeIsInclusive(t *testing.T) {
	f := newFixture(t)
	f.logTime("2027-03-07 23:00", "2027-03-08 01:00")
	f.logTime("2027-03-09 23:00", "2027-03-10 01:00")

	require.Len(t, listEntries(f.employee, "from=2027-03-08&to=2027-03-09"), 2)
}

func TestLoggedTimeTriggersTheBudgetWarning(t *testing.T) {
	f := newFixture(t)
	f.projectID = f.addProject(apitest.JSON{"name": "Shop", "budget": "1000", "hourlyRate": "100"})

	f.stopTimer(f.startTimer("2027-03-09 09:00"), "2027-03-09 17:00")

	require.Len(t, f.projectOwner.ListNotifications("budgetWarning"), 1)
}

func TestEntryEventReachesOnlyItsReaders(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddManager()
	managerEvents, ownerEvents, colleagueEvents := f.manager.OpenEvents(), f.projectOwner.OpenEvents(), colleague.OpenEvents()

	entry := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")

	managerEvents.WaitFor(model.SubjectTypeTimeEntry, entry.ID)
	ownerEvents.WaitFor(model.SubjectTypeTimeEntry, entry.ID)
	require.Empty(t, colleagueEvents.Drain())
}
