package dashboard_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// workplace is an owner with two projects. The owner's tasks in shop are due yesterday, today,
// in 7 days and in 8 days, and the one in brand has no due date.
type workplace struct {
	*apitest.Organization
	shopID  string
	brandID string
}

func newWorkplace(t *testing.T) workplace {
	t.Helper()
	org := apitest.NewOrganization(t)
	addProject := func(name string) string {
		return apitest.Post[openapi.Project](org.Owner, "/projects", apitest.JSON{"name": name, "startDate": "2027-01-04"}).ID.String()
	}
	created := workplace{Organization: org, shopID: addProject("Web shop"), brandID: addProject("Brand")}
	for _, dueDate := range []string{"2027-03-09", "2027-03-10", "2027-03-17", "2027-03-18"} {
		created.addTask(created.shopID, org.Owner, &dueDate)
	}
	created.addTask(created.brandID, org.Owner, nil)
	return created
}

func (w workplace) addTask(projectID string, assignee *apitest.Client, dueDate *string) {
	w.Owner.Post("/tasks", apitest.JSON{"projectId": projectID, "title": "Task", "assigneeId": assignee.MemberID, "dueDate": dueDate}).RequireSuccess()
}

func (w workplace) addLeaveTypes() {
	w.Owner.Post("/leave-types", apitest.JSON{"name": "Sick", "annualDays": nil}).RequireSuccess()
	w.Owner.Post("/leave-types", apitest.JSON{"name": "Annual", "annualDays": 25}).RequireSuccess()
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
	w := newWorkplace(t)

	actual := getDashboard(w.Owner, "")

	assert.Equal(t, []int{5, 1, 2}, []int{actual.OpenTaskCount, actual.OverdueTaskCount, actual.DueSoonTaskCount})
}

func TestProjectFilterKeepsOnlyThatProjectsFigures(t *testing.T) {
	w := newWorkplace(t)

	actual := getDashboard(w.Owner, "?projectId="+w.brandID)

	assert.Equal(t, []any{1, 0, []string{"Brand"}}, []any{actual.OpenTaskCount, actual.DueSoonTaskCount, listProjectNames(actual)})
}

func TestProjectFilterHidesTheLeaveBalance(t *testing.T) {
	w := newWorkplace(t)
	w.addLeaveTypes()

	assert.Nil(t, getDashboard(w.Owner, "?projectId="+w.brandID).LeaveBalance)
}

func TestProjectFilterHidesAnotherProjectsTimer(t *testing.T) {
	w := newWorkplace(t)
	w.Owner.Post("/time-entries", apitest.JSON{"id": uuid.New(), "projectId": w.shopID, "start": w.Clock.Now()}).RequireSuccess()

	assert.NotNil(t, getDashboard(w.Owner, "?projectId="+w.shopID).RunningTimer)
	assert.Nil(t, getDashboard(w.Owner, "?projectId="+w.brandID).RunningTimer)
}

func TestDateRangeKeepsTheTasksDueInIt(t *testing.T) {
	w := newWorkplace(t)

	assert.Equal(t, 2, getDashboard(w.Owner, "?from=2027-03-17&to=2027-03-31").OpenTaskCount)
}

func TestDateRangeKeepsTheApprovalsOfRequestsInIt(t *testing.T) {
	w := newWorkplace(t)
	w.AddEmployee().Post("/timesheets/2027-03-01/submit", nil).RequireSuccess()

	assert.Equal(t, 1, getDashboard(w.Owner, "?from=2027-03-07&to=2027-03-31").PendingApprovalCount)
	assert.Zero(t, getDashboard(w.Owner, "?from=2027-03-08&to=2027-03-31").PendingApprovalCount)
}

func TestArchivedProjectLeavesHome(t *testing.T) {
	w := newWorkplace(t)
	w.Owner.Post("/projects/"+w.shopID+"/archive", nil).RequireSuccess()

	actual := getDashboard(w.Owner, "")

	assert.Equal(t, []any{1, []string{"Brand"}}, []any{actual.OpenTaskCount, listProjectNames(actual)})
}

func TestLeaveCardShowsTheFirstCappedType(t *testing.T) {
	w := newWorkplace(t)
	w.addLeaveTypes()

	actual := getDashboard(w.Owner, "").LeaveBalance

	require.NotNil(t, actual)
	assert.Equal(t, "Annual", actual.LeaveTypeName)
}

func TestMemberFilterCountsOnlyTasksThatTheReaderMayRead(t *testing.T) {
	w := newWorkplace(t)
	employee := w.AddEmployee()
	w.addTask(w.brandID, employee, nil)

	assert.Equal(t, 1, getDashboard(employee, "?memberId="+w.Owner.MemberID.String()).OpenTaskCount)
}

func TestMemberFilterHidesAColleaguesLeaveBalance(t *testing.T) {
	w := newWorkplace(t)
	w.addLeaveTypes()

	assert.Nil(t, getDashboard(w.AddManager(), "?memberId="+w.Owner.MemberID.String()).LeaveBalance)
}

func TestUnreadableProjectFilterIsNotFound(t *testing.T) {
	w := newWorkplace(t)

	w.AddEmployee().Get("/dashboard?projectId=" + w.shopID).RequireStatus(404)
}
