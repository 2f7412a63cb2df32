package budget_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/budget"
	"crewline/internal/civil"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

// fixture is a project with a budget of EUR 1,000 at EUR 60 an hour, so a minute costs one euro.
type fixture struct {
	*apitest.Organization
	t       *testing.T
	manager *apitest.Client
	project openapi.Project
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	project := apitest.Post[openapi.Project](manager, "/projects", buildProjectBody("1000"))
	return fixture{Organization: org, t: t, manager: manager, project: project}
}

func buildProjectBody(amount string) apitest.JSON {
	return apitest.JSON{"name": "Web shop", "startDate": "2027-01-04", "budget": amount, "hourlyRate": "60"}
}

func (f fixture) setBudget(amount string) {
	f.manager.Put("/projects/"+f.project.ID.String(), buildProjectBody(amount)).RequireStatus(200)
}

func (f fixture) insertEntry(member *apitest.Client, minutes int, needsReview bool) error {
	actor := f.NewActor(member)
	return f.DB.Transaction(func(tx *gorm.DB) error {
		err := tx.Create(&model.TimeEntry{
			ID: model.NewID(), OrgID: f.ID, MemberID: member.MemberID, ProjectID: f.project.ID, WorkDate: actor.Today(),
			StartAt: actor.Now, EndAt: &actor.Now, Minutes: minutes, NeedsReview: needsReview,
		}).Error
		if err != nil {
			return err
		}
		return budget.CheckThresholds(tx, actor, f.project.ID)
	})
}

func (f fixture) logMinutes(minutes int) {
	require.NoError(f.t, f.insertEntry(f.manager, minutes, false))
}

func (f fixture) insertExpense(status model.ExpenseStatus, currency string, amount int64, convertedAmount *decimal.Decimal) {
	expense := model.Expense{
		ID: model.NewID(), OrgID: f.ID, MemberID: f.manager.MemberID, ProjectID: f.project.ID, Status: status,
		Amount: decimal.NewFromInt(amount), Currency: currency, Date: civil.NewDate(2027, 3, 1), Category: model.ExpenseCategoryOther,
	}
	if convertedAmount != nil {
		expense.ConvertedAmount, expense.ConvertedCurrency = convertedAmount, new("EUR")
	}
	require.NoError(f.t, f.DB.Create(&expense).Error)
}

func (f fixture) getSummary(client *apitest.Client) openapi.ProjectSummary {
	return apitest.Get[openapi.ProjectSummary](client, "/projects/"+f.project.ID.String()+"/summary")
}

func (f fixture) listAlertTypes() []string {
	types := []string{}
	for _, notification := range f.manager.ListNotifications("") {
		types = append(types, notification.Type)
	}
	return types
}

func TestCostIsLaborPlusApprovedExpensesWithOtherClaimsApart(t *testing.T) {
	f := newFixture(t)
	f.logMinutes(90)
	f.insertExpense(model.ExpenseStatusApproved, "EUR", 100, nil)
	f.insertExpense(model.ExpenseStatusReimbursed, "USD", 50, new(decimal.RequireFromString("45.5")))
	f.insertExpense(model.ExpenseStatusApproved, "JPY", 1500, nil)
	f.insertExpense(model.ExpenseStatusSubmitted, "EUR", 20, nil)
	f.insertExpense(model.ExpenseStatusSubmitted, "USD", 30, nil)
	f.insertExpense(model.ExpenseStatusRejected, "EUR", 400, nil)
	f.insertExpense(model.ExpenseStatusDraft, "EUR", 400, nil)

	expected := &openapi.ProjectBudget{
		Currency: "EUR", Budget: new("1000.00"), HourlyRate: new("60.00"),
		LaborCost: "90.00", ExpenseCost: "145.50", TotalCost: "235.50", UsedPercent: new(23),
		PendingExpenses:     []openapi.MoneyTotal{{Currency: "EUR", Amount: "20.00"}, {Currency: "USD", Amount: "30.00"}},
		UnconvertedExpenses: []openapi.MoneyTotal{{Currency: "JPY", Amount: "1500"}},
	}
	require.Equal(t, expected, f.getSummary(f.manager).Budget)
}

func TestEntryThatNeedsReviewCostsNothing(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.insertEntry(f.manager, 1440, true))

	require.Equal(t, "0.00", f.getSummary(f.manager).Budget.TotalCost)
}

func TestLoggedMinutesCoverOnlyReadableEntries(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddManager()
	f.logMinutes(60)
	require.NoError(t, f.insertEntry(f.AddReport(colleague), 15, false))

	require.Equal(t, 75, f.getSummary(f.manager).LoggedMinutes)
	require.Equal(t, 15, f.getSummary(colleague).LoggedMinutes)
}

func TestOwnerIsAlertedOnceAtEachThreshold(t *testing.T) {
	f := newFixture(t)
	for _, step := range []struct {
		minutes  int
		expected []string
	}{
		{799, []string{}},
		{1, []string{"budgetWarning"}},
		{199, []string{"budgetWarning"}},
		{1, []string{"budgetWarning", "budgetSpent"}},
		{100, []string{"budgetWarning", "budgetSpent"}},
	} {
		f.logMinutes(step.minutes)
		require.Equal(t, step.expected, f.listAlertTypes())
	}
}

func TestCostThatPassesBothThresholdsSendsOneAlert(t *testing.T) {
	f := newFixture(t)

	f.logMinutes(1200)

	require.Equal(t, []string{"budgetSpent"}, f.listAlertTypes())
}

func TestLoweringTheBudgetAlertsAtOnce(t *testing.T) {
	f := newFixture(t)
	f.logMinutes(400)

	f.setBudget("500")

	require.Equal(t, []string{"budgetWarning"}, f.listAlertTypes())
}

func TestRaisedBudgetAlertsAgainAtItsOwnThreshold(t *testing.T) {
	f := newFixture(t)
	f.logMinutes(800)
	f.setBudget("2000")

	f.logMinutes(800)

	require.Equal(t, []string{"budgetWarning", "budgetWarning"}, f.listAlertTypes())
}

func TestConcurrentEntriesThatTogetherReachAThresholdAlertOnce(t *testing.T) {
	f := newFixture(t)
	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return f.insertEntry(f.manager, 200, false) })
	}

	require.NoError(t, group.Wait())
	require.Equal(t, []string{"budgetWarning"}, f.listAlertTypes())
}
