package report_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// newOrganizationWithClaims has approved claims of EUR 100 and USD 50, and a submitted one of EUR 7.50.
func newOrganizationWithClaims(t *testing.T) *apitest.Organization {
	t.Helper()
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	projectID := addProject(org.Owner, "Web shop", employee)
	submitClaim := func(amount, currency string) uuid.UUID {
		claim := apitest.JSON{"id": uuid.New(), "projectId": projectID, "amount": amount, "currency": currency, "date": "2027-03-01", "category": "travel"}
		return apitest.Post[openapi.Expense](employee, "/expenses", claim).ID
	}
	org.Owner.Approve(submitClaim("100", "EUR"))
	org.Owner.Approve(submitClaim("50", "USD"))
	submitClaim("7.5", "EUR")
	return org
}

func getExpenses(client *apitest.Client) openapi.ExpenseReport {
	return apitest.Get[openapi.ExpenseReport](client, "/reports/expenses"+march)
}

func TestCurrenciesAreTotalledApart(t *testing.T) {
	org := newOrganizationWithClaims(t)

	expected := []openapi.MoneyTotal{{Currency: "EUR", Amount: "100.00"}, {Currency: "USD", Amount: "50.00"}}
	assert.Equal(t, expected, getExpenses(org.Owner).Totals)
}

func TestSubmittedClaimsAreShownApart(t *testing.T) {
	org := newOrganizationWithClaims(t)

	actual := getCSVLines(org.Owner, "/reports/expenses/csv"+march)

	assert.Equal(t, []string{"Category,Currency,Approved,Approved claims,Submitted", "Travel,EUR,100.00,1,7.50", "Travel,USD,50.00,1,0.00"}, actual)
}

func TestUnrelatedManagerSeesNoClaims(t *testing.T) {
	org := newOrganizationWithClaims(t)

	assert.Empty(t, getExpenses(org.AddManager()).Rows)
}
