package expense_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func reimburseExpenses(client *apitest.Client, expenseIDs ...uuid.UUID) *apitest.Response {
	return client.Post("/reimbursements", apitest.JSON{"expenseIds": expenseIDs})
}

func TestOwedTotalsSumApprovedClaimsPerCurrency(t *testing.T) {
	f := newFixture(t)
	first := f.createApprovedExpense(apitest.JSON{"amount": "60.10", "date": "2027-03-01"})
	second := f.createApprovedExpense(apitest.JSON{"amount": "39.90"})
	foreign := f.createApprovedExpense(apitest.JSON{"amount": "50", "currency": "USD", "convertedAmount": "46"})
	f.createExpense(nil)

	actual := apitest.Get[openapi.OwedTotalList](f.Owner, "/reimbursements")

	assert.Equal(t, []openapi.OwedTotal{
		{MemberID: f.employee.MemberID, MemberName: f.employee.Name, Currency: "EUR", Amount: "100.00", ExpenseIds: []uuid.UUID{first.ID, second.ID}},
		{MemberID: f.employee.MemberID, MemberName: f.employee.Name, Currency: "USD", Amount: "50.00", ExpenseIds: []uuid.UUID{foreign.ID}},
	}, actual.Items)
	assert.Equal(t, []openapi.MoneyTotal{{Currency: "EUR", Amount: "100.00"}, {Currency: "USD", Amount: "50.00"}}, actual.Totals)
}

func TestOwedTotalsArePaged(t *testing.T) {
	f := newFixture(t)
	f.createApprovedExpense(nil)
	f.createApprovedExpense(apitest.JSON{"currency": "USD"})
	firstPage := apitest.Get[openapi.OwedTotalList](f.Owner, "/reimbursements?limit=1")

	actual := apitest.Get[openapi.OwedTotalList](f.Owner, "/reimbursements?cursor="+*firstPage.NextCursor)

	require.Len(t, actual.Items, 1)
	assert.Equal(t, "USD", actual.Items[0].Currency)
}

func TestUnpaidClaimOfADeactivatedMemberStaysOwed(t *testing.T) {
	f := newFixture(t)
	f.createApprovedExpense(nil)
	f.Deactivate(f.employee)

	assert.Len(t, apitest.Get[openapi.OwedTotalList](f.Owner, "/reimbursements").Items, 1)
}

func TestReimbursementMarksEveryClaim(t *testing.T) {
	f := newFixture(t)
	first, second := f.createApprovedExpense(nil), f.createApprovedExpense(nil)

	actual := apitest.Decode[openapi.ReimbursementResult](reimburseExpenses(f.Owner, first.ID, second.ID, first.ID).RequireSuccess())

	assert.Equal(t, 2, actual.ReimbursedCount)
	assert.ElementsMatch(t, []uuid.UUID{first.ID, second.ID}, listExpenseIDs(f.employee, "?status=reimbursed"))
}

func TestConcurrentReimbursementsNotifyAndAuditOnce(t *testing.T) {
	f := newFixture(t)
	expense := f.createApprovedExpense(nil)
	send := func() *apitest.Response { return reimburseExpenses(f.Owner, expense.ID) }

	assert.Equal(t, []int{200, 200}, apitest.SortedStatuses(f.RunRace("expenses", send, send)))

	var auditCount int64
	require.NoError(t, f.DB.Table("audit_entries").Where("action = 'expenseReimbursed'").Count(&auditCount).Error)
	assert.EqualValues(t, 1, auditCount)
	assert.Len(t, f.employee.ListNotifications("expenseReimbursed"), 1)
}

func TestReimbursementNotificationNamesTheAmount(t *testing.T) {
	f := newFixture(t)
	reimburseExpenses(f.Owner, f.createApprovedExpense(nil).ID).RequireSuccess()

	actual := apitest.Get[openapi.NotificationList](f.employee, "/notifications").Items[0].Body

	assert.Equal(t, "Your claim for €14.50 was marked as reimbursed.", actual)
}

func TestUnapprovedClaimFailsTheWholeReimbursement(t *testing.T) {
	f := newFixture(t)
	approved := f.createApprovedExpense(nil)

	reimburseExpenses(f.Owner, approved.ID, f.createExpense(nil).ID).RequireCode(409, "expense_not_approved")

	assert.Equal(t, openapi.ExpenseStatusApproved, f.getExpense(approved.ID).Status)
}

func TestOnlyHROfTheOrganizationReimburses(t *testing.T) {
	f := newFixture(t)
	expense := f.createApprovedExpense(nil)

	f.manager.Get("/reimbursements").RequireStatus(403)
	reimburseExpenses(f.manager, expense.ID).RequireStatus(403)
	reimburseExpenses(f.AddOrganization(apitest.OrganizationOptions{}).Owner, expense.ID).RequireStatus(404)
}

func TestTotalOfThousandsOfClaimsIsReimbursedInBatches(t *testing.T) {
	const claimCount, maxBatchSize = 2500, 1000
	f := newFixture(t)
	f.createApprovedExpense(nil)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO expenses
		SELECT (jsonb_populate_record(expenses, jsonb_build_object('id', gen_random_uuid()))).*
		FROM expenses, generate_series(2, ?)`, claimCount).Error)
	total := apitest.Get[openapi.OwedTotalList](f.Owner, "/reimbursements").Items[0]
	require.Len(t, total.ExpenseIds, claimCount)

	for batch := range slices.Chunk(total.ExpenseIds, maxBatchSize) {
		reimburseExpenses(f.Owner, batch...).RequireSuccess()
	}

	assert.Empty(t, apitest.Get[openapi.OwedTotalList](f.Owner, "/reimbursements").Items)
}
