package expense_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestServerOwnedFieldsInTheBodyAreIgnored(t *testing.T) {
	f := newFixture(t)

	actual := f.createExpense(apitest.JSON{"status": "approved", "currentStep": 9, "memberId": f.manager.MemberID})

	assert.Equal(t, openapi.ExpenseStatusSubmitted, actual.Status)
	assert.Equal(t, 1, actual.CurrentStep)
	assert.Equal(t, f.employee.MemberID, actual.MemberID)
}

func TestConcurrentRepeatsCreateOneExpenseApprovalAndNotification(t *testing.T) {
	f := newFixture(t)
	body := f.newBody(nil)
	send := func() *apitest.Response { return f.employee.Post("/expenses", body) }

	assert.Equal(t, []int{200, 201}, apitest.SortedStatuses(f.RunRace("expenses", send, send)))
	assert.Len(t, listExpenseIDs(f.employee, ""), 1)
	assert.Len(t, f.manager.ListInbox(), 1)
	assert.Len(t, f.manager.ListNotifications("approvalRequested"), 1)
}

func TestRepeatedCreationSucceedsAfterTheProjectIsArchived(t *testing.T) {
	f := newFixture(t)
	body := f.newBody(nil)
	f.employee.Post("/expenses", body).RequireStatus(201)
	f.archiveProject()

	f.employee.Post("/expenses", body).RequireStatus(200)
}

func TestIDOfAnotherMemberIsAConflict(t *testing.T) {
	f := newFixture(t)
	expense := f.createExpense(nil)

	f.manager.Post("/expenses", f.newBody(apitest.JSON{"id": expense.ID})).RequireCode(409, "expense_id_in_use")
}

func TestTwoStepClaimStaysSubmittedUntilHRApproves(t *testing.T) {
	f := newFixture(t)
	hr := f.AddHR()
	f.SetWorkflow("expense", "directManager", "hr")

	expense := f.createApprovedExpense(nil)
	afterManager := f.getExpense(expense.ID)
	assert.Equal(t, openapi.ExpenseStatusSubmitted, afterManager.Status)
	assert.Equal(t, 2, afterManager.CurrentStep)
	assert.Len(t, hr.ListNotifications("approvalRequested"), 1)

	hr.Approve(expense.ID)
	assert.Equal(t, openapi.ExpenseStatusApproved, f.getExpense(expense.ID).Status)
}

func TestApprovalAlertsTheProjectOwnerAboutTheBudget(t *testing.T) {
	f := newFixture(t)

	f.createApprovedExpense(apitest.JSON{"amount": "1500", "currency": "USD", "convertedAmount": "800"})

	assert.Len(t, f.projectOwner.ListNotifications("budgetWarning"), 1)
}

func TestDraftReachesNoApprover(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, openapi.ExpenseStatusDraft, f.createDraft().Status)
	assert.Empty(t, f.manager.ListInbox())
}

func TestSubmittingTwiceStartsOneRound(t *testing.T) {
	f := newFixture(t)
	path := formatPath(f.createDraft().ID, "/submit")
	f.employee.Post(path, nil).RequireSuccess()

	actual := apitest.Post[openapi.ExpenseDetail](f.employee, path, nil)

	assert.Equal(t, []string{"pending"}, listStepStatuses(actual))
}

func TestResubmissionStartsANewRoundAndKeepsTheHistory(t *testing.T) {
	f := newFixture(t)
	expense := f.createRejectedExpense()

	actual := apitest.Put[openapi.ExpenseDetail](f.employee, formatPath(expense.ID, ""), f.newBody(apitest.JSON{"amount": "12"}))

	assert.Equal(t, "12.00", actual.Amount)
	assert.Equal(t, openapi.ExpenseStatusSubmitted, actual.Status)
	assert.Equal(t, []string{"rejected", "pending"}, listStepStatuses(actual))
}

func TestRepeatedEditStartsNoRoundAfterARejection(t *testing.T) {
	f := newFixture(t)
	expense := f.createDraft()
	body := f.newBody(apitest.JSON{"editId": uuid.New()})
	f.employee.Put(formatPath(expense.ID, ""), body).RequireSuccess()
	f.manager.Reject(expense.ID, "No")

	actual := apitest.Put[openapi.ExpenseDetail](f.employee, formatPath(expense.ID, ""), body)

	assert.Equal(t, []string{"rejected"}, listStepStatuses(actual))
}

func TestStaleEditIsRefused(t *testing.T) {
	f := newFixture(t)
	expense := f.createDraft()
	body := f.newBody(apitest.JSON{"draft": true, "updatedAt": expense.UpdatedAt})
	f.employee.Put(formatPath(expense.ID, ""), body).RequireSuccess()

	f.employee.Put(formatPath(expense.ID, ""), body).RequireCode(409, "stale_record")
}

func TestSubmittedAndApprovedClaimsCannotBeEditedOrDeleted(t *testing.T) {
	f := newFixture(t)
	for _, expense := range []openapi.ExpenseDetail{f.createExpense(nil), f.createApprovedExpense(nil)} {
		f.employee.Put(formatPath(expense.ID, ""), f.newBody(nil)).RequireCode(409, "expense_not_editable")
		f.employee.Delete(formatPath(expense.ID, "")).RequireCode(409, "expense_not_draft")
	}
}

func TestWithdrawalReturnsTheClaimToDraft(t *testing.T) {
	f := newFixture(t)

	actual := apitest.Post[openapi.ExpenseDetail](f.employee, formatPath(f.createExpense(nil).ID, "/withdraw"), nil)

	assert.Equal(t, openapi.ExpenseStatusDraft, actual.Status)
	assert.Empty(t, f.manager.ListInbox())
}

// prepareWithdrawalAndApproval returns a submitted claim with the two requests that each end its round.
func (f fixture) prepareWithdrawalAndApproval() (expenseID uuid.UUID, withdraw, approve func() *apitest.Response) {
	expenseID = f.createExpense(nil).ID
	approvePath := "/approvals/" + f.manager.FindApproval(expenseID).ID.String() + "/approve"
	withdraw = func() *apitest.Response { return f.employee.Post(formatPath(expenseID, "/withdraw"), nil) }
	approve = func() *apitest.Response { return f.manager.Post(approvePath, nil) }
	return expenseID, withdraw, approve
}

func TestApprovalThatOverlapsAWithdrawalIsRefused(t *testing.T) {
	f := newFixture(t)
	expenseID, withdraw, approve := f.prepareWithdrawalAndApproval()

	responses := f.RunRace("expenses", withdraw, approve)

	responses[1].RequireCode(409, "request_withdrawn")
	assert.Equal(t, openapi.ExpenseStatusDraft, f.getExpense(expenseID).Status)
}

func TestWithdrawalThatOverlapsAnApprovalIsRefused(t *testing.T) {
	f := newFixture(t)
	expenseID, withdraw, approve := f.prepareWithdrawalAndApproval()

	responses := f.RunRace("expenses", approve, withdraw)

	responses[1].RequireCode(409, "expense_already_decided")
	assert.Equal(t, openapi.ExpenseStatusApproved, f.getExpense(expenseID).Status)
}

func TestWithdrawnClaimCanBeDeleted(t *testing.T) {
	f := newFixture(t)
	expense := f.createExpense(nil)
	f.employee.Post(formatPath(expense.ID, "/withdraw"), nil).RequireSuccess()

	f.employee.Delete(formatPath(expense.ID, "")).RequireStatus(204)

	f.employee.Get(formatPath(expense.ID, "")).RequireStatus(404)
}
