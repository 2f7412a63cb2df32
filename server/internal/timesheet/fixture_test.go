package timesheet_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

// The clock starts on Wednesday of thisWeek.
const (
	lastWeek = "2027-03-01"
	thisWeek = "2027-03-08"
	nextWeek = "2027-03-15"
)

// fixture is an employee with a manager, on a project that projectOwner owns.
type fixture struct {
	*apitest.Organization
	t            *testing.T
	location     *time.Location
	manager      *apitest.Client
	projectOwner *apitest.Client
	employee     *apitest.Client
	projectID    uuid.UUID
}

// dayPart is the date, length and review mark of a stored entry.
type dayPart struct {
	Date        string
	Minutes     int
	NeedsReview bool
}

func newFixture(t *testing.T) *fixture { return newFixtureIn(t, "Europe/Berlin") }

func newFixtureIn(t *testing.T, timeZone string) *fixture {
	location, err := time.LoadLocation(timeZone)
	require.NoError(t, err)
	org := apitest.NewServer(t).AddOrganization(apitest.OrganizationOptions{TimeZone: timeZone})
	f := &fixture{Organization: org, t: t, location: location, manager: org.AddManager(), projectOwner: org.AddManager()}
	f.employee = org.AddReport(f.manager)
	f.projectID = f.addProject(apitest.JSON{"name": "Website"})
	return f
}

// addProject creates a project of projectOwner that the employee has joined.
func (f *fixture) addProject(body apitest.JSON) uuid.UUID {
	project := apitest.Post[openapi.Project](f.projectOwner, "/projects", body.With(apitest.JSON{"startDate": "2027-01-04"}))
	f.projectOwner.Put("/projects/"+project.ID.String()+"/members/"+f.employee.MemberID.String(), nil).RequireSuccess()
	return project.ID
}

func (f *fixture) archiveProject(projectID uuid.UUID) {
	f.projectOwner.Post("/projects/"+projectID.String()+"/archive", nil).RequireSuccess()
}

func (f *fixture) addTask(projectID uuid.UUID) uuid.UUID {
	return apitest.Post[openapi.Task](f.projectOwner, "/tasks", apitest.JSON{"projectId": projectID, "title": "Header"}).ID
}

// parseTime reads "2027-03-10 09:00" in the organization's time zone.
func (f *fixture) parseTime(text string) time.Time {
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, f.location)
	require.NoError(f.t, err)
	return instant.UTC()
}

// buildBody returns an entry with a new id. An empty end makes it a timer.
func (f *fixture) buildBody(start, end string, overrides ...apitest.JSON) apitest.JSON {
	body := apitest.JSON{"id": model.NewID(), "projectId": f.projectID, "start": f.parseTime(start)}
	if end != "" {
		body["end"] = f.parseTime(end)
	}
	return body.With(overrides...)
}

func (f *fixture) sendEntry(start, end string, overrides ...apitest.JSON) *apitest.Response {
	return f.employee.Post("/time-entries", f.buildBody(start, end, overrides...))
}

func (f *fixture) logTime(start, end string, overrides ...apitest.JSON) openapi.TimeEntry {
	return apitest.Decode[openapi.TimeEntry](f.sendEntry(start, end, overrides...).RequireStatus(201))
}

func (f *fixture) startTimer(start string) openapi.TimeEntry { return f.logTime(start, "") }

func (f *fixture) stopTimer(timer openapi.TimeEntry, end string) openapi.TimeEntry {
	return apitest.Post[openapi.TimeEntry](f.employee, formatEntryPath(timer)+"/stop", apitest.JSON{"end": f.parseTime(end)})
}

func (f *fixture) sendEdit(entry openapi.TimeEntry, start, end string, overrides ...apitest.JSON) *apitest.Response {
	return f.employee.Put(formatEntryPath(entry), f.buildBody(start, end, overrides...))
}

func (f *fixture) reloadEntry(entry openapi.TimeEntry) openapi.TimeEntry {
	return apitest.Get[openapi.TimeEntry](f.employee, formatEntryPath(entry))
}

func (f *fixture) getTimer() openapi.Timer { return apitest.Get[openapi.Timer](f.employee, "/timer") }

func (f *fixture) getWeek(weekStart string) openapi.Timesheet {
	return apitest.Get[openapi.Timesheet](f.employee, "/timesheets/"+weekStart)
}

func (f *fixture) sendSubmission(weekStart string) *apitest.Response {
	return f.employee.Post("/timesheets/"+weekStart+"/submit", nil)
}

func (f *fixture) submitWeek(weekStart string) uuid.UUID {
	return *apitest.Decode[openapi.Timesheet](f.sendSubmission(weekStart).RequireStatus(200)).ID
}

// listDayParts returns the employee's entries, oldest first.
func (f *fixture) listDayParts() []dayPart {
	var parts []dayPart
	for _, entry := range slices.Backward(listEntries(f.employee, "")) {
		parts = append(parts, dayPart{entry.Date.String(), entry.Minutes, entry.NeedsReview})
	}
	return parts
}

func listEntries(client *apitest.Client, query string) []openapi.TimeEntry {
	return apitest.Get[openapi.TimeEntryList](client, "/time-entries?"+query).Items
}

func formatEntryPath(entry openapi.TimeEntry) string { return "/time-entries/" + entry.ID.String() }

func formatTimesheetPath(timesheetID uuid.UUID) string {
	return "/submitted-timesheets/" + timesheetID.String()
}
