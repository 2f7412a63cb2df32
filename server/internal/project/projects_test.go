package project_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestNewProjectIsActiveAndOwnedByItsCreator(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, openapi.ProjectStatusActive, f.project.Status)
	require.Equal(t, f.manager.MemberID, f.project.OwnerID)
}

func TestInvalidProjectFieldsAreRefused(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"deadline", "2027-01-03", "deadline_before_start"},
		{"budget", "0", "too_small"},
		{"budget", "1000000000001", "too_large"},
		{"budget", "10.005", "too_many_decimals"},
		{"budget", "1e999999999", "invalid"},
		{"hourlyRate", "-1", "too_small"},
		{"ownerId", f.employee.MemberID, "owner_not_manager"},
	} {
		body := buildProjectBody(apitest.JSON{testCase.field: testCase.value})
		f.manager.Post("/projects", body).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestProgressIsTheRoundedShareOfDoneTasks(t *testing.T) {
	f := newFixture(t)
	f.createTask(nil)
	setStatus(f.manager, f.createTask(nil), "done")
	setStatus(f.manager, f.createTask(nil), "done")

	actual := apitest.Get[openapi.Project](f.manager, f.projectPath)

	require.Equal(t, []int{67, 2, 3}, []int{actual.ProgressPercent, actual.DoneTaskCount, actual.TaskCount})
}

func TestProgressLeavesOutArchivedTasks(t *testing.T) {
	f := newFixture(t)
	setStatus(f.manager, f.createTask(nil), "done")
	f.manager.Post(getTaskPath(f.createTask(nil))+"/archive", nil).RequireStatus(200)

	require.Equal(t, 100, apitest.Get[openapi.Project](f.manager, f.projectPath).ProgressPercent)
}

func TestProjectWithoutTasksHasNoProgress(t *testing.T) {
	require.Zero(t, newFixture(t).project.ProgressPercent)
}

func TestOnlyAnUnfinishedProjectPastItsDeadlineIsOverdue(t *testing.T) {
	f := newFixture(t)

	require.True(t, createProject(f.manager, apitest.JSON{"deadline": "2027-03-09"}).Overdue)
	require.False(t, createProject(f.manager, apitest.JSON{"deadline": "2027-03-10"}).Overdue)
	require.False(t, createProject(f.manager, apitest.JSON{"deadline": "2027-03-09", "status": "completed"}).Overdue)
}

func TestRestoreReturnsTheStatusFromBeforeArchiving(t *testing.T) {
	f := newFixture(t)
	path := "/projects/" + createProject(f.manager, apitest.JSON{"status": "onHold"}).ID.String()
	f.manager.Post(path+"/archive", nil).RequireStatus(200)
	f.manager.Post(path+"/archive", nil).RequireStatus(200)

	actual := apitest.Post[openapi.Project](f.manager, path+"/restore", nil)

	require.Equal(t, openapi.ProjectStatusOnHold, actual.Status)
}

func TestArchivedProjectTakesNoTaskChange(t *testing.T) {
	f := newFixture(t)
	taskPath := getTaskPath(f.createTask(nil))
	f.manager.Post(f.projectPath+"/archive", nil).RequireStatus(200)

	f.manager.Post("/tasks", f.buildTaskBody(nil)).RequireCode(422, "project_archived")
	f.manager.Put(taskPath, f.buildTaskBody(nil)).RequireCode(422, "project_archived")
	f.manager.Post(taskPath+"/status", apitest.JSON{"status": "done"}).RequireCode(422, "project_archived")
}

func TestOneOfTwoConcurrentProjectEditsIsStale(t *testing.T) {
	f := newFixture(t)
	sendEdit := func() *apitest.Response {
		return f.manager.Put(f.projectPath, buildProjectBody(apitest.JSON{"updatedAt": f.project.UpdatedAt}))
	}

	require.Equal(t, []int{200, 409}, apitest.SortedStatuses(f.RunRace("projects", sendEdit, sendEdit)))
}

func TestSummaryCountsTasksByStatus(t *testing.T) {
	f := newFixture(t)
	f.createTask(nil)
	setStatus(f.manager, f.createTask(nil), "review")
	f.manager.Post(getTaskPath(f.createTask(nil))+"/archive", nil).RequireStatus(200)

	actual := apitest.Get[openapi.ProjectSummary](f.manager, f.projectPath+"/summary")

	require.Equal(t, openapi.TaskCounts{Todo: 1, Review: 1, Archived: 1}, actual.TaskCounts)
}
