package project_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestTaskListFiltersAndOrder(t *testing.T) {
	f := newFixture(t)
	f.createTask(apitest.JSON{"title": "undated"})
	f.createTask(apitest.JSON{"title": "mine", "dueDate": "2027-03-20", "assigneeId": f.employee.MemberID})
	setStatus(f.manager, f.createTask(apitest.JSON{"title": "started"}), "inProgress")
	setStatus(f.manager, f.createTask(apitest.JSON{"title": "finished", "dueDate": "2027-03-01"}), "done")
	setStatus(f.manager, f.createTask(apitest.JSON{"title": "reviewed", "dueDate": "2027-03-25"}), "review")
	f.manager.Post(getTaskPath(f.createTask(apitest.JSON{"title": "dropped"}))+"/archive", nil).RequireStatus(200)

	for query, expected := range map[string][]string{
		"":                   {"finished", "mine", "reviewed", "undated", "started"},
		"groupByStatus=true": {"started", "reviewed", "mine", "undated", "finished"},
		"open=true":          {"mine", "reviewed", "undated", "started"},
		"status=review":      {"reviewed"},
		"archived=true":      {"dropped"},
		"search=ART":         {"started"},
		"search=_":           {},

		"dueFrom=2027-03-20&dueTo=2027-03-25":        {"mine", "reviewed"},
		"assigneeId=" + f.employee.MemberID.String(): {"mine"},
	} {
		require.Equal(t, expected, listTaskTitles(f.manager, query), query)
	}
}

func TestTaskSearchIgnoresAccents(t *testing.T) {
	f := newFixture(t)
	f.createTask(apitest.JSON{"title": "Revisión"})
	f.createTask(apitest.JSON{"title": "Revision"})

	for _, search := range []string{"revision", "REVISIÓN"} {
		require.Equal(t, []string{"Revisión", "Revision"}, listTaskTitles(f.manager, "search="+url.QueryEscape(search)), search)
	}
}

func TestTasksOfAnArchivedProjectAreListedOnlyUnderThatProject(t *testing.T) {
	f := newFixture(t)
	f.createAssignedTask()
	f.manager.Post(f.projectPath+"/archive", nil).RequireStatus(200)

	require.Empty(t, listTaskTitles(f.employee, "assigneeId="+f.employee.MemberID.String()))
	require.Len(t, listTaskTitles(f.employee, "projectId="+f.project.ID.String()), 1)
}

// insertLeave stores leave of the employee from 22 to 26 March.
func (f fixture) insertLeave(t *testing.T, status model.LeaveStatus) {
	t.Helper()
	leaveType := model.LeaveType{ID: model.NewID(), OrgID: f.ID, Name: "Annual"}
	require.NoError(t, f.DB.Create(&leaveType).Error)
	require.NoError(t, f.DB.Create(&model.LeaveRequest{
		ID: model.NewID(), OrgID: f.ID, MemberID: f.employee.MemberID, LeaveTypeID: leaveType.ID, Status: status,
		StartDate: civil.NewDate(2027, 3, 22), EndDate: civil.NewDate(2027, 3, 26),
	}).Error)
}

func TestTaskDueDuringApprovedLeaveIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.insertLeave(t, model.LeaveStatusApproved)

	for dueDate, expected := range map[string]bool{"2027-03-21": false, "2027-03-22": true, "2027-03-26": true, "2027-03-27": false} {
		actual := f.createTask(apitest.JSON{"assigneeId": f.employee.MemberID, "dueDate": dueDate})
		require.Equal(t, expected, actual.AssigneeAway, dueDate)
	}
}

func TestPendingLeaveIsFlaggedOnlyForThoseWhoMayReadTheRequest(t *testing.T) {
	f := newFixture(t)
	f.insertLeave(t, model.LeaveStatusPending)
	path := getTaskPath(f.createTask(apitest.JSON{"assigneeId": f.employee.MemberID, "dueDate": "2027-03-23"}))

	for client, expected := range map[*apitest.Client]bool{f.employee: true, f.manager: true, f.Owner: true, f.AddManager(): false} {
		require.Equal(t, expected, apitest.Get[openapi.Task](client, path).AssigneeAway, client.Name)
	}
}

func TestCancelledLeaveIsNotFlagged(t *testing.T) {
	f := newFixture(t)
	f.insertLeave(t, model.LeaveStatusCancelled)

	require.False(t, f.createTask(apitest.JSON{"assigneeId": f.employee.MemberID, "dueDate": "2027-03-23"}).AssigneeAway)
}

func TestPendingLeaveIsFlaggedForAnApproverWhoIsNotTheManager(t *testing.T) {
	f := newFixture(t)
	approver := f.AddManager()
	f.SetWorkflow("leave", "manager")
	leaveType := apitest.Post[openapi.LeaveType](f.Owner, "/leave-types", apitest.JSON{"name": "Annual", "annualDays": 20})
	f.employee.Post("/leave-requests", apitest.JSON{
		"id": model.NewID(), "leaveTypeId": leaveType.ID, "startDate": "2027-03-22", "endDate": "2027-03-26",
	}).RequireStatus(201)

	task := f.createTask(apitest.JSON{"assigneeId": f.employee.MemberID, "dueDate": "2027-03-23"})

	require.True(t, apitest.Get[openapi.Task](approver, getTaskPath(task)).AssigneeAway)
}
