package project_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
	"crewline/internal/project"
)

func TestAssigningATaskMakesTheAssigneeAProjectMember(t *testing.T) {
	f := newFixture(t)

	f.manager.Post(getTaskPath(f.createTask(nil))+"/assign", apitest.JSON{"assigneeId": f.employee.MemberID}).RequireStatus(200)

	f.employee.Get(f.projectPath).RequireStatus(200)
}

func TestRemovingAMemberUnassignsOnlyTheirTasksInThatProject(t *testing.T) {
	f := newFixture(t)
	f.createAssignedTask()
	otherProject := createProject(f.manager, nil)
	f.createTask(apitest.JSON{"projectId": otherProject.ID, "title": "Logo", "assigneeId": f.employee.MemberID})

	f.manager.Delete(f.getMemberPath(f.employee)).RequireStatus(204)

	require.Equal(t, []string{"Logo"}, listTaskTitles(f.manager, "assigneeId="+f.employee.MemberID.String()))
}

func TestProjectOwnerCannotBeRemoved(t *testing.T) {
	f := newFixture(t)

	f.Owner.Delete(f.getMemberPath(f.manager)).RequireCode(422, "project_owner_required")
}

func TestDeactivatedMemberIsNeitherAddedNorAssigned(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.employee)

	f.manager.Put(f.getMemberPath(f.employee), nil).RequireCode(422, "member_not_assignable")
	f.manager.Post("/tasks", f.buildTaskBody(apitest.JSON{"assigneeId": f.employee.MemberID})).RequireCode(422, "member_not_assignable")
}

func TestUnassignedDoneTaskStillShowsWhoCompletedIt(t *testing.T) {
	f := newFixture(t)
	task := setStatus(f.employee, f.createAssignedTask(), "done")

	require.NoError(t, project.UnassignTasks(f.DB, f.NewActor(f.Owner), f.employee.MemberID))

	actual := apitest.Get[openapi.Task](f.manager, getTaskPath(task))
	require.Nil(t, actual.AssigneeID)
	require.Equal(t, &f.employee.Name, actual.CompletedByName)
}

func TestRemovalThatOverlapsAnAssignmentUnassignsTheTask(t *testing.T) {
	f := newFixture(t)
	f.addToProject(f.employee)
	taskPath := getTaskPath(f.createTask(nil))
	assign := func() *apitest.Response {
		return f.manager.Post(taskPath+"/assign", apitest.JSON{"assigneeId": f.employee.MemberID})
	}
	remove := func() *apitest.Response { return f.manager.Delete(f.getMemberPath(f.employee)) }

	require.Equal(t, []int{200, 204}, apitest.SortedStatuses(f.RunRace("tasks", assign, remove)))

	require.Nil(t, apitest.Get[openapi.Task](f.manager, taskPath).AssigneeID)
}

func TestAssignmentThatOverlapsARemovalAddsTheMemberAgain(t *testing.T) {
	f := newFixture(t)
	f.addToProject(f.employee)
	taskPath := getTaskPath(f.createTask(nil))
	assign := func() *apitest.Response {
		return f.manager.Post(taskPath+"/assign", apitest.JSON{"assigneeId": f.employee.MemberID})
	}
	remove := func() *apitest.Response { return f.manager.Delete(f.getMemberPath(f.employee)) }

	require.Equal(t, []int{200, 204}, apitest.SortedStatuses(f.RunRace("tasks", remove, assign)))

	f.employee.Get(f.projectPath).RequireStatus(200)
}
