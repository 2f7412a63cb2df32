package expense_test

import (
	"testing"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// fixture is a EUR organization with a manager, their report, and a project that another manager owns.
// Today is Wednesday 2027-03-10.
type fixture struct {
	*apitest.Organization
	manager      *apitest.Client
	employee     *apitest.Client
	projectOwner *apitest.Client
	projectID    uuid.UUID
}

func newFixture(t *testing.T) fixture {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	f := fixture{Organization: org, manager: manager, employee: org.AddReport(manager), projectOwner: org.AddManager()}
	project := apitest.Post[openapi.Project](f.projectOwner, "/projects", apitest.JSON{"name": "Web shop", "startDate": "2027-01-04", "budget": "1000"})
	f.projectID = project.ID
	f.joinProject(f.employee)
	return f
}

func formatPath(expenseID uuid.UUID, action string) string {
	return "/expenses/" + expenseID.String() + action
}

func (f fixture) joinProject(member *apitest.Client) {
	f.projectOwner.Put("/projects/"+f.projectID.String()+"/members/"+member.MemberID.String(), nil).RequireSuccess()
}

func (f fixture) archiveProject() {
	f.projectOwner.Post("/projects/"+f.projectID.String()+"/archive", nil).RequireSuccess()
}

func (f fixture) newBody(overrides apitest.JSON) apitest.JSON {
	body := apitest.JSON{
		"id": uuid.New(), "projectId": f.projectID, "amount": "14.50", "currency": "EUR",
		"date": "2027-03-09", "category": "meals", "description": "Lunch",
	}
	return body.With(overrides)
}

func (f fixture) createExpense(overrides apitest.JSON) openapi.ExpenseDetail {
	return apitest.Post[openapi.ExpenseDetail](f.employee, "/expenses", f.newBody(overrides))
}

func (f fixture) createDraft() openapi.ExpenseDetail {
	return f.createExpense(apitest.JSON{"draft": true})
}

func (f fixture) createApprovedExpense(overrides apitest.JSON) openapi.ExpenseDetail {
	expense := f.createExpense(overrides)
	f.manager.Approve(expense.ID)
	return expense
}

func (f fixture) createRejectedExpense() openapi.ExpenseDetail {
	expense := f.createExpense(nil)
	f.manager.Reject(expense.ID, "Wrong amount")
	return expense
}

func (f fixture) getExpense(expenseID uuid.UUID) openapi.ExpenseDetail {
	return apitest.Get[openapi.ExpenseDetail](f.employee, formatPath(expenseID, ""))
}

func listExpenseIDs(client *apitest.Client, query string) []uuid.UUID {
	var expenseIDs []uuid.UUID
	for _, expense := range apitest.Get[openapi.ExpenseList](client, "/expenses"+query).Items {
		expenseIDs = append(expenseIDs, expense.ID)
	}
	return expenseIDs
}

func listStepStatuses(expense openapi.ExpenseDetail) []string {
	var statuses []string
	for _, step := range expense.Approvals {
		statuses = append(statuses, string(step.Status))
	}
	return statuses
}
