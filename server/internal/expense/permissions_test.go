package expense_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
)

func TestOnlyReadersGetAClaimAndItsReceipt(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	f.joinProject(colleague)
	expense := f.createExpense(nil)
	f.uploadReceipt(expense.ID, apitest.EncodeJPEG(t, 8)).RequireSuccess()

	for client, expected := range map[*apitest.Client]int{
		f.employee: 200, f.manager: 200, f.projectOwner: 200, f.AddHR(): 200,
		colleague: 404, f.AddManager(): 404, f.AddOrganization(apitest.OrganizationOptions{}).Owner: 404,
	} {
		client.Get(formatPath(expense.ID, "")).RequireStatus(expected)
		client.Get(formatPath(expense.ID, "/receipt")).RequireStatus(expected)
	}
}

func TestPastApproverReadsTheClaim(t *testing.T) {
	f := newFixture(t)
	approver := f.AddManager()
	f.SetWorkflow("expense", "manager")
	expense := f.createExpense(nil)
	approver.Approve(expense.ID)

	approver.Get(formatPath(expense.ID, "")).RequireStatus(200)
}

func TestOnlyTheClaimantChangesAClaim(t *testing.T) {
	f := newFixture(t)
	expense := f.createDraft()

	for client, expected := range map[*apitest.Client]int{f.manager: 403, f.Owner: 403, f.AddEmployee(): 404} {
		client.Put(formatPath(expense.ID, ""), f.newBody(nil)).RequireStatus(expected)
		client.Post(formatPath(expense.ID, "/submit"), nil).RequireStatus(expected)
		client.Post(formatPath(expense.ID, "/withdraw"), nil).RequireStatus(expected)
		client.Upload("PUT", formatPath(expense.ID, "/receipt"), "receipt.jpg", apitest.EncodeJPEG(t, 8)).RequireStatus(expected)
		client.Delete(formatPath(expense.ID, "/receipt")).RequireStatus(expected)
		client.Delete(formatPath(expense.ID, "")).RequireStatus(expected)
	}
}

func TestProjectListHoldsOnlyReadableClaims(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	f.joinProject(colleague)
	expense := f.createExpense(nil)
	query := "?projectId=" + f.projectID.String()

	assert.Equal(t, []uuid.UUID{expense.ID}, listExpenseIDs(f.projectOwner, query))
	assert.Empty(t, listExpenseIDs(colleague, query))
}

func TestFilterIDsOfAnotherOrganizationAreNotFound(t *testing.T) {
	f := newFixture(t)
	foreignOwner := f.AddOrganization(apitest.OrganizationOptions{}).Owner

	foreignOwner.Get("/expenses?memberId=" + f.employee.MemberID.String()).RequireStatus(404)
	foreignOwner.Get("/expenses?projectId=" + f.projectID.String()).RequireStatus(404)
}

func TestLiveEventReachesOnlyReaders(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	f.joinProject(colleague)
	ownerStream, colleagueStream := f.projectOwner.OpenEvents(), colleague.OpenEvents()

	expense := f.createExpense(nil)

	ownerStream.WaitFor(model.SubjectTypeExpense, expense.ID)
	for _, message := range colleagueStream.Drain() {
		assert.NotEqual(t, expense.ID, message.SubjectID)
	}
}
