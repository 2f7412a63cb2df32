package project_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestEmployeeCreatesNeitherProjectsNorTasks(t *testing.T) {
	f := newFixture(t)
	f.addToProject(f.employee)

	f.employee.Post("/projects", buildProjectBody(nil)).RequireStatus(403)
	f.employee.Post("/tasks", f.buildTaskBody(nil)).RequireStatus(403)
}

func TestRightsOfEachKindOfMember(t *testing.T) {
	f := newFixture(t)
	taskPath := getTaskPath(f.createAssignedTask())
	type statuses struct{ read, editProject, editTask, setStatus, comment int }

	for _, testCase := range []struct {
		name     string
		client   *apitest.Client
		expected statuses
	}{
		{"other organization", f.AddOrganization(apitest.OrganizationOptions{}).Owner, statuses{404, 404, 404, 404, 404}},
		{"unrelated employee", f.AddEmployee(), statuses{404, 404, 404, 404, 404}},
		{"joined employee", f.addToProject(f.AddEmployee()), statuses{200, 403, 403, 403, 403}},
		{"assignee", f.employee, statuses{200, 403, 403, 200, 201}},
		{"unrelated manager", f.AddManager(), statuses{200, 403, 403, 403, 201}},
		{"joined manager", f.addToProject(f.AddManager()), statuses{200, 200, 200, 200, 201}},
		{"HR", f.AddHR(), statuses{200, 200, 200, 200, 201}},
	} {
		client := testCase.client
		actual := statuses{
			read:        client.Get(taskPath).Status,
			editProject: client.Put(f.projectPath, buildProjectBody(nil)).Status,
			editTask:    client.Put(taskPath, f.buildTaskBody(apitest.JSON{"assigneeId": f.employee.MemberID})).Status,
			setStatus:   client.Post(taskPath+"/status", apitest.JSON{"status": "review"}).Status,
			comment:     client.Post(taskPath+"/comments", apitest.JSON{"body": "Looks good"}).Status,
		}
		require.Equal(t, testCase.expected, actual, testCase.name)
		for _, path := range []string{f.projectPath, f.projectPath + "/summary", taskPath + "/comments"} {
			require.Equal(t, testCase.expected.read, client.Get(path).Status, "%s reads %s", testCase.name, path)
		}
	}
}

func TestEmployeeListsOnlyJoinedProjectsAndTheirTasks(t *testing.T) {
	f := newFixture(t)
	f.createAssignedTask()
	hidden := createProject(f.manager, apitest.JSON{"name": "Merger"})
	f.createTask(apitest.JSON{"projectId": hidden.ID, "title": "Due diligence"})

	require.Equal(t, []string{"Web shop"}, listProjectNames(f.employee, ""))
	require.Equal(t, []string{"Checkout flow"}, listTaskTitles(f.employee, ""))
	require.Empty(t, listTaskTitles(f.employee, "projectId="+hidden.ID.String()))
}

func TestIDsOfAnotherOrganizationInABodyAreNotFound(t *testing.T) {
	f := newFixture(t)
	foreignOwner := f.AddOrganization(apitest.OrganizationOptions{}).Owner

	foreignOwner.Post("/tasks", f.buildTaskBody(nil)).RequireStatus(404)
	f.manager.Post("/tasks", f.buildTaskBody(apitest.JSON{"assigneeId": foreignOwner.MemberID})).RequireStatus(404)
	f.manager.Post("/projects", buildProjectBody(apitest.JSON{"ownerId": foreignOwner.MemberID})).RequireStatus(404)
	f.manager.Put(f.getMemberPath(foreignOwner), nil).RequireStatus(404)
}

func TestBudgetAndRateAreHiddenFromMembersWhoDoNotOwnTheProject(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.addToProject(f.employee), f.addToProject(f.AddManager())} {
		for _, project := range []openapi.Project{
			apitest.Get[openapi.Project](client, f.projectPath),
			apitest.Get[openapi.ProjectList](client, "/projects").Items[0],
		} {
			require.Nil(t, project.Budget)
			require.Nil(t, project.HourlyRate)
		}
		require.Nil(t, apitest.Get[openapi.ProjectSummary](client, f.projectPath+"/summary").Budget)
	}
}

func TestSaveByAManagerWhoCannotSeeTheBudgetKeepsIt(t *testing.T) {
	f := newFixture(t)
	colleague := f.addToProject(f.AddManager())

	colleague.Put(f.projectPath, buildProjectBody(apitest.JSON{"budget": nil, "hourlyRate": "1"})).RequireStatus(200)

	actual := apitest.Get[openapi.Project](f.Owner, f.projectPath)
	require.Equal(t, []*string{new("1000.00"), new("50.00")}, []*string{actual.Budget, actual.HourlyRate})
}

func TestJoinedManagerCannotTakeTheProjectOver(t *testing.T) {
	f := newFixture(t)
	colleague := f.addToProject(f.AddManager())

	colleague.Put(f.projectPath, buildProjectBody(apitest.JSON{"ownerId": colleague.MemberID})).RequireStatus(403)
}

func TestHandingAProjectOverMovesTheBudgetRights(t *testing.T) {
	f := newFixture(t)
	successor := f.AddManager()

	saved := apitest.Put[openapi.Project](f.manager, f.projectPath, buildProjectBody(apitest.JSON{"ownerId": successor.MemberID, "budget": "1000"}))

	require.Nil(t, saved.Budget)
	require.Equal(t, new("1000.00"), apitest.Get[openapi.Project](successor, f.projectPath).Budget)
}

func TestManagerEditsTheTaskThatTheyCreatedInAnotherProject(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddManager()
	task := apitest.Post[openapi.Task](colleague, "/tasks", f.buildTaskBody(nil))

	colleague.Put(getTaskPath(task), f.buildTaskBody(apitest.JSON{"title": "Cart"})).RequireStatus(200)
}

func TestManagerCannotJoinAProjectByAssigningATaskToThemselves(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddManager()

	colleague.Post("/tasks", f.buildTaskBody(apitest.JSON{"assigneeId": colleague.MemberID})).RequireCode(422, "not_project_member")
}
