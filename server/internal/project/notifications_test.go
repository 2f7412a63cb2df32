package project_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestAssigneeIsNotifiedWithTheTaskAsSubject(t *testing.T) {
	f := newFixture(t)

	task := f.createAssignedTask()

	actual := f.employee.ListNotifications("")
	require.Len(t, actual, 1)
	require.Equal(t, task.ID, actual[0].SubjectID)
}

func TestNobodyIsNotifiedOfTheirOwnAssignment(t *testing.T) {
	f := newFixture(t)

	f.createTask(apitest.JSON{"assigneeId": f.manager.MemberID})

	require.Empty(t, f.manager.ListNotifications("taskAssigned"))
}

func TestReassignmentNotifiesBothAssignees(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()

	f.manager.Post(getTaskPath(f.createAssignedTask())+"/assign", apitest.JSON{"assigneeId": colleague.MemberID}).RequireStatus(200)

	require.Len(t, f.employee.ListNotifications("taskUnassigned"), 1)
	require.Len(t, colleague.ListNotifications("taskAssigned"), 1)
}

func TestProjectOwnerIsNotifiedOfAStatusChangeOnce(t *testing.T) {
	f := newFixture(t)
	task := f.createAssignedTask()

	setStatus(f.employee, task, "review")
	setStatus(f.employee, task, "review")

	require.Len(t, f.manager.ListNotifications("taskStatusChanged"), 1)
}

func TestAssigneeIsNotifiedOfDueDateChanges(t *testing.T) {
	f := newFixture(t)
	path := getTaskPath(f.createAssignedTask())

	for _, dueDate := range []any{"2027-04-01", "2027-04-01", nil} {
		f.manager.Put(path, f.buildTaskBody(apitest.JSON{"assigneeId": f.employee.MemberID, "dueDate": dueDate})).RequireStatus(200)
	}

	require.Len(t, f.employee.ListNotifications("taskDueDateChanged"), 1)
	require.Len(t, f.employee.ListNotifications("taskDueDateRemoved"), 1)
}

func TestCommentNotifiesAssigneeOwnerAndEarlierCommenters(t *testing.T) {
	f := newFixture(t)
	path, colleague := getTaskPath(f.createAssignedTask())+"/comments", f.AddManager()

	colleague.Post(path, apitest.JSON{"body": "Is this blocked?"}).RequireStatus(201)
	f.employee.Post(path, apitest.JSON{"body": "No."}).RequireStatus(201)

	for client, expectedCount := range map[*apitest.Client]int{f.employee: 1, colleague: 1, f.manager: 2} {
		require.Len(t, client.ListNotifications("taskCommented"), expectedCount, client.Name)
	}
}

func TestCommenterWhoLeftTheProjectIsNotNotified(t *testing.T) {
	f := newFixture(t)
	path := getTaskPath(f.createAssignedTask()) + "/comments"
	f.employee.Post(path, apitest.JSON{"body": "Handing over."}).RequireStatus(201)
	f.manager.Delete(f.getMemberPath(f.employee)).RequireStatus(204)

	f.manager.Post(path, apitest.JSON{"body": "Thanks."}).RequireStatus(201)

	require.Empty(t, f.employee.ListNotifications("taskCommented"))
}

func TestMemberIsNotifiedOfMembershipStatusAndDeadline(t *testing.T) {
	f := newFixture(t)
	f.addToProject(f.employee)
	f.addToProject(f.employee)
	f.manager.Put(f.projectPath, buildProjectBody(apitest.JSON{"status": "onHold", "deadline": "2027-06-30"})).RequireStatus(200)
	f.manager.Delete(f.getMemberPath(f.employee)).RequireStatus(204)

	var actual []string
	for _, notification := range f.employee.ListNotifications("") {
		actual = append(actual, notification.Type)
	}
	require.ElementsMatch(t, []string{"projectMemberAdded", "projectStatusChanged", "projectDeadlineChanged", "projectMemberRemoved"}, actual)
}

func TestTaskEventReachesOnlyReadersOfTheProject(t *testing.T) {
	f := newFixture(t)
	assigneeEvents, nonMemberEvents := f.employee.OpenEvents(), f.AddEmployee().OpenEvents()
	// The event of the non-member's own joining can arrive after their socket has opened.
	nonMemberEvents.Drain()

	task := f.createAssignedTask()

	assigneeEvents.WaitFor(model.SubjectTypeTask, task.ID)
	require.Empty(t, nonMemberEvents.Drain())
}

func TestRemovedMemberGetsTheProjectEvent(t *testing.T) {
	f := newFixture(t)
	events := f.addToProject(f.employee).OpenEvents()
	events.Drain()

	f.manager.Delete(f.getMemberPath(f.employee)).RequireStatus(204)

	events.WaitFor(model.SubjectTypeProject, f.project.ID)
}

func TestTaskCreatorIsNotifiedOfAStatusChange(t *testing.T) {
	f := newFixture(t)
	creator := f.addToProject(f.AddManager())
	task := apitest.Post[openapi.Task](creator, "/tasks", f.buildTaskBody(apitest.JSON{"assigneeId": f.employee.MemberID}))

	setStatus(f.employee, task, "done")

	require.Len(t, creator.ListNotifications("taskStatusChanged"), 1)
}
