package dashboard_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// fixture is an owner with two projects. The owner's tasks in shop are due yesterday, today,
// in 7 days and in 8 days, and the one in brand has no due date.
type fixture struct {
	*apitest.Organization
	shopID  string
	brandID string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganization(t)
	addProject := func(name string) string {
		return apitest.Post[openapi.Project](org.Owner, "/projects", apitest.JSON{"name": name, "startDate": "2027-01-04"}).ID.String()
	}
	f := fixture{Organization: org, shopID: addProject("Web shop"), brandID: addProject("Brand")}
	for _, dueDate := range []string{"2027-03-09", "2027-03-10", "2027-03-17", "2027-03-18"} {
		f.addTask(f.shopID, org.Owner, &dueDate)
	}
	f.addTask(f.brandID, org.Owner, nil)
	return f
}

func (f fixture) addTask(projectID string, assignee *apitest.Client, dueDate *string) {
	f.Owner.Post("/tasks", apitest.JSON{"projectId": projectID, "title": "Task", "assigneeId": assignee.MemberID, "dueDate": dueDate}).RequireSuccess()
}

func (f fixture) addLeaveTypes() {
	f.Owner.Post("/leave-types", apitest.JSON{"name": "Sick", "annualDays": nil}).RequireSuccess()
	f.Owner.Post("/leave-types", apitest.JSON{"name": "Annual", "annualDays": 25}).RequireSuccess()
}

func getDashboard(client *apitest.Client, query string) openapi.Dashboard {
	return apitest.Get[openapi.Dashboard](client, "/dashboard"+query)
}

func listProjectNames(dashboard openapi.Dashboard) []string {
	var names []string
	for _, project := range dashboard.Projects {
		names = append(names, project.Name)
	}
	return names
}

func TestNewOrganizationHasNothingSetUp(t *testing.T) {
	org := apitest.NewOrganization(t)

	assert.Equal(t, openapi.DashboardSetup{}, getDashboard(org.Owner, "").Setup)
}

func TestTasksAreCountedAsOpenOverdueAndDueSoon(t *testing.T) {
	f := newFixture(t)

	actual := getDashboard(f.Owner, "")

	assert.Equal(t, []int{5, 1, 2}, []int{actual.OpenTaskCount, actual.OverdueTaskCount, actual.DueSoonTaskCount})
}

func TestProjectFilterKeepsOnlyThatProjectsFigures(t *testing.T) {
	f := newFixture(t)

	actual := getDashboard(f.Owner, "?projectId="+f.brandID)

	assert.Equal(t, []any{1, 0, []string{"Brand"}}, []any{actual.OpenTaskCount, actual.DueSoonTaskCount, listProjectNames(actual)})
}

func TestProjectFilterHidesTheLeaveBalance(t *testing.T) {
	f := newFixture(t)
	f.addLeaveTypes()

	assert.Nil(t, getDashboard(f.Owner, "?projectId="+f.brandID).LeaveBalance)
}

func TestProjectFilterHidesAnotherProjectsTimer(t *testing.T) {
	f := newFixture(t)
	f.Owner.Post("/time-entries", apitest.JSON{"id": uuid.New(), "projectId": f.shopID, "start": f.Clock.Now()}).RequireSuccess()

	assert.NotNil(t, getDashboard(f.Owner, "?projectId="+f.shopID).RunningTimer)
	assert.Nil(t, getDashboard(f.Owner, "?projectId="+f.brandID).RunningTimer)
}

func TestDateRangeKeepsTheTasksDueInIt(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 2, getDashboard(f.Owner, "?from=2027-03-17&to=2027-03-31").OpenTaskCount)
}

func TestDateRangeKeepsTheApprovalsOfRequestsInIt(t *testing.T) {
	f := newFixture(t)
	f.AddEmployee().Post("/timesheets/2027-03-01/submit", nil).RequireSuccess()

	assert.Equal(t, 1, getDashboard(f.Owner, "?from=2027-03-07&to=2027-03-31").PendingApprovalCount)
	assert.Zero(t, getDashboard(f.Owner, "?from=2027-03-08&to=2027-03-31").PendingApprovalCount)
}

func TestArchivedProjectLeavesHome(t *testing.T) {
	f := newFixture(t)
	f.Owner.Post("/projects/"+f.shopID+"/archive", nil).RequireSuccess()

	actual := getDashboard(f.Owner, "")

	assert.Equal(t, []any{1, []string{"Brand"}}, []any{actual.OpenTaskCount, listProjectNames(actual)})
}

func TestLeaveCardShowsTheFirstCappedType(t *testing.T) {
	f := newFixture(t)
	f.addLeaveTypes()

	actual := getDashboard(f.Owner, "").LeaveBalance

	require.NotNil(t, actual)
	assert.Equal(t, "Annual", actual.LeaveTypeName)
}

func TestMemberFilterCountsOnlyTasksThatTheReaderMayRead(t *testing.T) {
	f := newFixture(t)
	employee := f.AddEmployee()
	f.addTask(f.brandID, employee, nil)

	assert.Equal(t, 1, getDashboard(employee, "?memberId="+f.Owner.MemberID.String()).OpenTaskCount)
}

func TestMemberFilterHidesAColleaguesLeaveBalance(t *testing.T) {
	f := newFixture(t)
	f.addLeaveTypes()

	assert.Nil(t, getDashboard(f.AddManager(), "?memberId="+f.Owner.MemberID.String()).LeaveBalance)
}

func TestUnreadableProjectFilterIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.AddEmployee().Get("/dashboard?projectId=" + f.shopID).RequireStatus(404)
}
