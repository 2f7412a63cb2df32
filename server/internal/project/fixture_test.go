package project_test

import (
	"testing"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// fixture is an organization in which manager owns project, and employee has not joined it yet.
type fixture struct {
	*apitest.Organization
	manager     *apitest.Client
	employee    *apitest.Client
	project     openapi.Project
	projectPath string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	project := createProject(manager, apitest.JSON{"budget": "1000", "hourlyRate": "50"})
	return fixture{
		Organization: org, manager: manager, employee: org.AddReport(manager),
		project: project, projectPath: "/projects/" + project.ID.String(),
	}
}

func buildProjectBody(overrides apitest.JSON) apitest.JSON {
	return apitest.JSON{"name": "Web shop", "startDate": "2027-01-04"}.With(overrides)
}

func createProject(client *apitest.Client, overrides apitest.JSON) openapi.Project {
	return apitest.Post[openapi.Project](client, "/projects", buildProjectBody(overrides))
}

func (f fixture) buildTaskBody(overrides apitest.JSON) apitest.JSON {
	return apitest.JSON{"projectId": f.project.ID, "title": "Checkout flow"}.With(overrides)
}

func (f fixture) createTask(overrides apitest.JSON) openapi.Task {
	return apitest.Post[openapi.Task](f.manager, "/tasks", f.buildTaskBody(overrides))
}

func (f fixture) createAssignedTask() openapi.Task {
	return f.createTask(apitest.JSON{"assigneeId": f.employee.MemberID})
}

func (f fixture) getMemberPath(member *apitest.Client) string {
	return f.projectPath + "/members/" + member.MemberID.String()
}

func (f fixture) addToProject(member *apitest.Client) *apitest.Client {
	f.manager.Put(f.getMemberPath(member), nil).RequireStatus(204)
	return member
}

func getTaskPath(task openapi.Task) string {
	return "/tasks/" + task.ID.String()
}

func setStatus(client *apitest.Client, task openapi.Task, status string) openapi.Task {
	return apitest.Post[openapi.Task](client, getTaskPath(task)+"/status", apitest.JSON{"status": status})
}

func listProjectNames(client *apitest.Client, query string) []string {
	names := []string{}
	for _, project := range apitest.Get[openapi.ProjectList](client, "/projects?"+query).Items {
		names = append(names, project.Name)
	}
	return names
}

// listTaskTitles follows the cursor with two tasks a page, so every list test covers paging too.
func listTaskTitles(client *apitest.Client, query string) []string {
	titles, cursorParameter := []string{}, ""
	for {
		page := apitest.Get[openapi.TaskList](client, "/tasks?limit=2&"+query+cursorParameter)
		for _, task := range page.Items {
			titles = append(titles, task.Title)
		}
		if page.NextCursor == nil {
			return titles
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}
