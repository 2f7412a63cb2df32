package systemtest_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/openapi"
)

const leaveReason = "Appointment at the cardiology clinic"

// fixture is an organization in which an employee can log time, request leave and claim expenses.
type fixture struct {
	*apitest.Organization
	t           *testing.T
	manager     *apitest.Client
	employee    *apitest.Client
	projectID   uuid.UUID
	leaveTypeID uuid.UUID
	today       civil.Date
	location    *time.Location
}

// newFixture follows the real clock, as the processes do.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	server.Clock.Set(database.Now())
	return addFixture(t, server, findMiddayZone(t, server.Clock.Now()))
}

func addFixture(t *testing.T, server *apitest.Server, timeZone string) *fixture {
	t.Helper()
	f := &fixture{Organization: server.AddOrganization(apitest.OrganizationOptions{TimeZone: timeZone}), t: t}
	f.manager = f.AddManager()
	f.employee = f.AddReport(f.manager)
	owner := f.NewActor(f.Owner)
	f.today, f.location = owner.Today(), owner.Location
	f.projectID = f.createProject("Website")
	f.addProjectMember(f.projectID, f.employee)
	f.leaveTypeID = apitest.Post[openapi.LeaveType](f.Owner, "/leave-types", apitest.JSON{"name": "Vacation", "annualDays": 200}).ID
	return f
}

// findMiddayZone returns a zone in which the daily jobs are due and the date cannot change during a test.
func findMiddayZone(t *testing.T, now time.Time) string {
	t.Helper()
	zones := []string{"Europe/London", "Asia/Dhaka", "Pacific/Auckland", "America/Chicago"}
	index := slices.IndexFunc(zones, func(zone string) bool {
		location, err := civil.LoadLocation(zone)
		require.NoError(t, err)
		return now.In(location).Hour() >= 9 && now.In(location).Hour() < 20
	})
	return zones[index]
}

func (f *fixture) startReplica(settings ...string) *process {
	f.t.Helper()
	return startReplica(f.t, f.Server, settings...)
}

func (f *fixture) createProject(name string) uuid.UUID {
	body := apitest.JSON{"name": name, "startDate": f.today.AddDays(-60), "budget": "500", "hourlyRate": "50"}
	return apitest.Post[openapi.Project](f.manager, "/projects", body).ID
}

func (f *fixture) addProjectMember(projectID uuid.UUID, member *apitest.Client) {
	f.manager.Put("/projects/"+projectID.String()+"/members/"+member.MemberID.String(), nil).RequireSuccess()
}

func (f *fixture) newTaskBody() apitest.JSON {
	return apitest.JSON{"projectId": f.projectID, "title": "Draft the home page", "assigneeId": f.employee.MemberID, "dueDate": f.today.AddDays(-2)}
}

// newLeaveBody requests the Monday and Tuesday of a later week.
func (f *fixture) newLeaveBody(weeksAhead int) apitest.JSON {
	monday := f.today.WeekStart().AddDays(7 * weeksAhead)
	return apitest.JSON{"id": uuid.New(), "leaveTypeId": f.leaveTypeID, "startDate": monday, "endDate": monday.AddDays(1), "reason": leaveReason}
}

// newTimeEntryBody logs one hour in the morning of an earlier date.
func (f *fixture) newTimeEntryBody(daysAgo int) apitest.JSON {
	start := f.today.AddDays(-daysAgo).StartIn(f.location).Add(9 * time.Hour)
	return apitest.JSON{"id": uuid.New(), "projectId": f.projectID, "start": start, "end": start.Add(time.Hour)}
}

func (f *fixture) newExpenseBody() apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "projectId": f.projectID, "amount": "42.50", "currency": "EUR", "date": f.today, "category": "travel"}
}

func (f *fixture) createExpense() uuid.UUID {
	return apitest.Post[openapi.ExpenseDetail](f.employee, "/expenses", f.newExpenseBody()).ID
}

func (f *fixture) countRows(table string) int {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func (f *fixture) executeSQL(statement string) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Exec(statement).Error)
}

// dropSchema leaves the database of server as CREATE DATABASE makes it.
func dropSchema(t *testing.T, server *apitest.Server) {
	t.Helper()
	require.NoError(t, server.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
}

func uploadReceipt(client *apitest.Client, expenseID uuid.UUID, content []byte) *apitest.Response {
	return client.Upload(http.MethodPut, formatReceiptPath(expenseID), "receipt.jpg", content)
}

func downloadReceipt(client *apitest.Client, expenseID uuid.UUID) []byte {
	return client.Get(formatReceiptPath(expenseID)).RequireSuccess().Body
}

func formatReceiptPath(expenseID uuid.UUID) string {
	return "/expenses/" + expenseID.String() + "/receipt"
}
