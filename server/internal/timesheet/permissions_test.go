package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestEntryIsReadByTheManagerTheProjectOwnerAndHR(t *testing.T) {
	f := newFixture(t)
	entry := f.logTime("2027-03-09 09:00", "2027-03-09 10:00")

	for _, reader := range []*apitest.Client{f.manager, f.projectOwner, f.AddHR()} {
		require.Equal(t, entry, apitest.Get[openapi.TimeEntry](reader, formatEntryPath(entry)))
		require.Len(t, listEntries(reader, "projectId="+f.projectID.String()), 1)
	}
}

func TestEntryIsAbsentForEveryoneElse(t *testing.T) {
	f := newFixture(t)
	entry := f.startTimer("2027-03-09 09:00")
	body := f.buildBody("2027-03-09 09:00", "2027-03-09 10:00")

	for _, client := range []*apitest.Client{f.AddEmployee(), f.AddManager(), f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Get(formatEntryPath(entry)).RequireStatus(404)
		client.Put(formatEntryPath(entry), body).RequireStatus(404)
		client.Post(formatEntryPath(entry)+"/stop", body).RequireStatus(404)
		client.Delete(formatEntryPath(entry)).RequireStatus(404)
	}
}

func TestReadersCannotChangeAnEntry(t *testing.T) {
	f := newFixture(t)
	entry := f.startTimer("2027-03-09 09:00")
	body := f.buildBody("2027-03-09 09:00", "2027-03-09 10:00")

	for _, reader := range []*apitest.Client{f.manager, f.projectOwner, f.Owner} {
		reader.Put(formatEntryPath(entry), body).RequireStatus(403)
		reader.Post(formatEntryPath(entry)+"/stop", body).RequireStatus(403)
		reader.Delete(formatEntryPath(entry)).RequireStatus(403)
	}
}

func TestListWithoutAFilterHoldsOnlyOwnEntries(t *testing.T) {
	f := newFixture(t)
	f.logTime("2027-03-09 09:00", "2027-03-09 10:00")

	require.Empty(t, listEntries(f.Owner, ""))
}

func TestProjectOwnerReadsNoEntryOfOtherProjects(t *testing.T) {
	f := newFixture(t)
	f.logTime("2027-03-09 09:00", "2027-03-09 10:00")
	formerOwner := f.projectOwner
	f.projectOwner = f.AddManager()
	f.logTime("2027-03-09 10:00", "2027-03-09 11:00", apitest.JSON{"projectId": f.addProject(apitest.JSON{"name": "Shop"})})

	require.Len(t, listEntries(formerOwner, "memberId="+f.employee.MemberID.String()), 1)
}

func TestUnreadableIDsInFiltersAreNotFound(t *testing.T) {
	f := newFixture(t)
	queries := []string{
		"memberId=" + f.employee.MemberID.String(),
		"projectId=" + f.projectID.String(),
		"taskId=" + f.addTask(f.projectID).String(),
		"timesheetId=" + f.submitWeek(thisWeek).String(),
	}

	for _, client := range []*apitest.Client{f.AddEmployee(), f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		for _, query := range queries {
			client.Get("/time-entries?" + query).RequireStatus(404)
		}
	}
}

func TestTimeIsBookedOnlyOnReadableProjects(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.AddEmployee(), f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Post("/time-entries", f.buildBody("2027-03-09 09:00", "")).RequireStatus(404)
	}
}

func TestApproverReadsTheSubmittedWeekAndNoOther(t *testing.T) {
	f := newFixture(t)
	approver := f.AddManager()
	f.SetWorkflow("timesheet", "manager")
	f.logTime("2027-03-02 09:00", "2027-03-02 10:00")
	f.logTime("2027-03-09 09:00", "2027-03-09 10:00")
	timesheetID := f.submitWeek(lastWeek)

	require.Equal(t, 60, apitest.Get[openapi.Timesheet](approver, formatTimesheetPath(timesheetID)).TotalMinutes)
	require.Len(t, listEntries(approver, "timesheetId="+timesheetID.String()), 1)
}

func TestTimesheetIsAbsentForAnUnrelatedManager(t *testing.T) {
	f := newFixture(t)
	timesheetID := f.submitWeek(thisWeek)

	f.projectOwner.Get(formatTimesheetPath(timesheetID)).RequireStatus(404)
	require.Empty(t, apitest.Get[openapi.TimesheetSummaryList](f.projectOwner, "/submitted-timesheets").Items)
}

func TestHRListsNoTimesheetOfAnotherOrganization(t *testing.T) {
	f := newFixture(t)
	f.submitWeek(thisWeek)
	otherOwner := f.AddOrganization(apitest.OrganizationOptions{}).Owner

	require.Empty(t, apitest.Get[openapi.TimesheetSummaryList](otherOwner, "/submitted-timesheets").Items)
}

func TestOnlyHRReopensAWeek(t *testing.T) {
	f := newFixture(t)
	path := formatTimesheetPath(f.submitWeek(thisWeek)) + "/reopen"

	f.employee.Post(path, nil).RequireStatus(403)
	f.manager.Post(path, nil).RequireStatus(403)
	f.AddOrganization(apitest.OrganizationOptions{}).Owner.Post(path, nil).RequireStatus(404)
}
