package expense_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

func TestAmountKeepsTheDigitsOfItsCurrency(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct{ currency, amount, expected string }{
		{"EUR", "14.5", "14.50"},
		{"JPY", "1500", "1500"},
		{"KWD", "1.234", "1.234"},
		{"EUR", "0.01", "0.01"},
		{"EUR", "100000", "100000.00"},
	} {
		actual := f.createExpense(apitest.JSON{"currency": testCase.currency, "amount": testCase.amount}).Amount
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestInvalidFieldsAreRefused(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		overrides                   apitest.JSON
		expectedField, expectedCode string
	}{
		{apitest.JSON{"amount": "0"}, "amount", "too_small"},
		{apitest.JSON{"amount": "-5"}, "amount", "too_small"},
		{apitest.JSON{"amount": "100000.01"}, "amount", "too_large"},
		{apitest.JSON{"amount": "14,50"}, "amount", "invalid"},
		{apitest.JSON{"amount": "1e3"}, "amount", "invalid"},
		{apitest.JSON{"amount": "1500.5", "currency": "JPY"}, "amount", "too_many_decimals"},
		{apitest.JSON{"currency": "ZZZ"}, "currency", "invalid"},
		{apitest.JSON{"currency": "USD", "convertedAmount": "0"}, "convertedAmount", "too_small"},
		{apitest.JSON{"currency": "KWD", "convertedAmount": "1.234"}, "convertedAmount", "too_many_decimals"},
		{apitest.JSON{"date": "2027-03-11"}, "date", "expense_date_in_future"},
	} {
		f.employee.Post("/expenses", f.newBody(testCase.overrides)).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
	assert.Empty(t, listExpenseIDs(f.employee, ""))
}

func TestForeignClaimCarriesItsCostInTheOrganizationCurrency(t *testing.T) {
	actual := newFixture(t).createExpense(apitest.JSON{"amount": "50", "currency": "USD", "convertedAmount": "46.2"})

	assert.Equal(t, new("46.20"), actual.ConvertedAmount)
	assert.Equal(t, new("EUR"), actual.ConvertedCurrency)
}

func TestDomesticClaimIgnoresConvertedAmount(t *testing.T) {
	actual := newFixture(t).createExpense(apitest.JSON{"convertedAmount": "999"})

	assert.Nil(t, actual.ConvertedAmount)
}

func TestFutureDateIsJudgedInTheDeviceTimeZone(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(time.Date(2027, time.March, 10, 20, 0, 0, 0, time.UTC))
	body := f.newBody(apitest.JSON{"date": "2027-03-11"})

	f.employee.Post("/expenses", body).RequireCode(422, "expense_date_in_future")
	f.employee.WithHeader("X-Time-Zone", "Pacific/Auckland").Post("/expenses", body).RequireStatus(201)
}

func TestClaimNeedsAReadableProject(t *testing.T) {
	f := newFixture(t)

	f.AddEmployee().Post("/expenses", f.newBody(nil)).RequireStatus(404)
	f.AddOrganization(apitest.OrganizationOptions{}).Owner.Post("/expenses", f.newBody(nil)).RequireStatus(404)
	f.employee.Post("/expenses", f.newBody(apitest.JSON{"projectId": uuid.New()})).RequireStatus(404)
}

func TestArchivedProjectTakesNoNewClaim(t *testing.T) {
	f := newFixture(t)
	f.archiveProject()

	f.employee.Post("/expenses", f.newBody(nil)).RequireCode(422, "project_archived")
}

func TestRejectedClaimOfAnArchivedProjectCanBeResubmitted(t *testing.T) {
	f := newFixture(t)
	expense := f.createRejectedExpense()
	f.archiveProject()

	f.employee.Put(formatPath(expense.ID, ""), f.newBody(nil)).RequireStatus(200)
}
