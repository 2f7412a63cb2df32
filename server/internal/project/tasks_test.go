package project_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestNewTaskIsToDoWithMediumPriority(t *testing.T) {
	actual := newFixture(t).createTask(nil)

	require.Equal(t, openapi.TaskStatusTodo, actual.Status)
	require.Equal(t, openapi.TaskPriorityMedium, actual.Priority)
}

func TestEstimateIsRoundedToHundredthsOfAnHour(t *testing.T) {
	actual := newFixture(t).createTask(apitest.JSON{"estimateHours": 1.666})

	require.Equal(t, new(1.67), actual.EstimateHours)
}

func TestDueDateIsStoredAsSentFromAnyDeviceTimeZone(t *testing.T) {
	f := newFixture(t)
	device := f.manager.WithHeader("X-Time-Zone", "America/Sao_Paulo")

	actual := apitest.Post[openapi.Task](device, "/tasks", f.buildTaskBody(apitest.JSON{"dueDate": "2027-03-12"}))

	require.Equal(t, "2027-03-12", actual.DueDate.String())
}

func TestTaskBecomesOverdueAtMidnightOfTheOrganization(t *testing.T) {
	f := newFixture(t)
	path := getTaskPath(f.createTask(apitest.JSON{"dueDate": "2027-03-10"}))

	f.Clock.Set(time.Date(2027, 3, 10, 22, 59, 0, 0, time.UTC))
	require.False(t, apitest.Get[openapi.Task](f.manager, path).Overdue)
	f.Clock.Advance(time.Minute)
	require.True(t, apitest.Get[openapi.Task](f.manager, path).Overdue)
}

func TestDoneTaskIsNotOverdue(t *testing.T) {
	f := newFixture(t)

	require.False(t, setStatus(f.manager, f.createTask(apitest.JSON{"dueDate": "2027-03-01"}), "done").Overdue)
}

func TestStatusChangeReturnsTheStoredTask(t *testing.T) {
	f := newFixture(t)

	actual := setStatus(f.employee, f.createAssignedTask(), "done")

	require.Equal(t, apitest.Get[openapi.Task](f.employee, getTaskPath(actual)), actual)
}

func TestLeavingDoneClearsTheCompletion(t *testing.T) {
	f := newFixture(t)
	task := setStatus(f.manager, f.createTask(nil), "done")
	require.NotNil(t, task.CompletedAt)

	actual := setStatus(f.manager, task, "todo")

	require.Nil(t, actual.CompletedAt)
	require.Nil(t, actual.CompletedByName)
}

func TestRepeatedStatusKeepsTheCompletionTime(t *testing.T) {
	f := newFixture(t)
	expected := setStatus(f.manager, f.createTask(nil), "done")
	f.Clock.Advance(time.Hour)

	require.Equal(t, expected, setStatus(f.manager, expected, "done"))
}

func TestStaleTaskEditIsRefused(t *testing.T) {
	f := newFixture(t)
	task := f.createTask(nil)
	body := f.buildTaskBody(apitest.JSON{"title": "Cart", "updatedAt": task.UpdatedAt})
	f.Owner.Put(getTaskPath(task), body).RequireStatus(200)

	f.manager.Put(getTaskPath(task), body).RequireCode(409, "stale_record")
}

func TestTaskCannotMoveToAnotherProject(t *testing.T) {
	f := newFixture(t)
	body := f.buildTaskBody(apitest.JSON{"projectId": createProject(f.manager, nil).ID})

	f.manager.Put(getTaskPath(f.createTask(nil)), body).RequireFieldError("projectId", "task_project_fixed")
}

func TestArchivedTaskTakesNoChangeUntilItIsRestored(t *testing.T) {
	f := newFixture(t)
	path := getTaskPath(f.createTask(nil))
	f.manager.Post(path+"/archive", nil).RequireStatus(200)
	f.manager.Post(path+"/status", apitest.JSON{"status": "done"}).RequireCode(422, "task_archived")

	f.manager.Post(path+"/restore", nil).RequireStatus(200)

	f.manager.Post(path+"/status", apitest.JSON{"status": "done"}).RequireStatus(200)
}
