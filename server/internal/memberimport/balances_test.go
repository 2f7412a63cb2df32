package memberimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/memberimport"
	"crewline/internal/openapi"
)

var balanceFile = joinLines("Email;Annual leave (entitled);Used annual leave", "zoe@example.com;27,5;4.5 days")

func newOrganizationWithLeaveTypes(t *testing.T) *apitest.Organization {
	t.Helper()
	org := apitest.NewOrganization(t)
	org.Owner.Post("/leave-types", apitest.JSON{"name": "Annual leave", "annualDays": 25}).RequireSuccess()
	org.Owner.Post("/leave-types", apitest.JSON{"name": "Sick leave", "annualDays": nil}).RequireSuccess()
	return org
}

func getImportedBalance(org *apitest.Organization) []float64 {
	memberID := listInvited(org.Owner)[0].ID
	balance := apitest.Get[openapi.LeaveBalanceList](org.Owner, "/leave-balances?memberId="+memberID.String()).Items[0]
	return []float64{*balance.Entitled, balance.Used}
}

func TestImportSetsEntitledAndUsedDays(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)

	importFile(org.Owner, balanceFile)

	assert.Equal(t, []float64{27.5, 4.5}, getImportedBalance(org))
}

func TestImportingBalancesTwiceAddsNothing(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	importFile(org.Owner, balanceFile)

	result := importFile(org.Owner, balanceFile)

	assert.Equal(t, 1, result.UnchangedCount)
	assert.Equal(t, []float64{27.5, 4.5}, getImportedBalance(org))
}

func TestPreviewShowsAChangedBalance(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	importFile(org.Owner, balanceFile)

	result := previewFile(org.Owner, joinLines("Email,Annual leave used", "zoe@example.com,6"))

	assert.Equal(t, []string{"balances"}, result.Rows[0].ChangedFields)
}

func TestDayCountSpellingsYieldTheSameNumber(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	for _, spelling := range []string{"0.5", "0,5", ".5", "0,50 Tage", "5E-01", "0.49999999999999994"} {
		result := previewFile(org.Owner, joinLines("Email;Annual leave used", "zoe@example.com;"+spelling))

		assert.Equal(t, new(0.5), result.Rows[0].Balances[0].Used, spelling)
	}
}

func TestBadDayCountsAreErrors(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	codesByCells := map[string]string{
		"-1,": memberimport.CodeInvalidDays, "367,": memberimport.CodeInvalidDays, "many,": memberimport.CodeInvalidDays,
		",10": memberimport.CodeUncappedLeaveType,
	}
	for cells, expected := range codesByCells {
		result := previewFile(org.Owner, joinLines("Email,Annual leave entitled,Sick leave entitled", "zoe@example.com,"+cells))

		require.Len(t, result.Errors, 1, cells)
		assert.Equal(t, expected, result.Errors[0].Code, cells)
	}
}

func TestEveryColumnOfTheTemplateIsReadInEveryLanguage(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	for _, language := range []string{"en", "es", "de"} {
		org.Owner.Put("/me", apitest.JSON{"displayName": "Maya", "language": language}).RequireSuccess()
		template := org.Owner.Get("/member-imports/template").RequireSuccess().Body

		result := previewFile(org.Owner, append(template, "zoe@example.com,Zoë,,,,,20,1,2"...))

		assert.Empty(t, result.IgnoredColumns, language)
		assert.Len(t, result.Rows[0].Balances, 2, language)
	}
}

func TestPreviewCountsABalanceThatWasAdjustedSinceTheImportAsUnchanged(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	importFile(org.Owner, balanceFile)
	org.Owner.Post("/leave-balances/adjust", apitest.JSON{
		"memberId":    listInvited(org.Owner)[0].ID,
		"leaveTypeId": apitest.Get[openapi.LeaveTypeList](org.Owner, "/leave-types").Items[0].ID,
		"year":        2027, "days": 2, "reason": "Anniversary",
	}).RequireSuccess()

	assert.Equal(t, 1, previewFile(org.Owner, balanceFile).UnchangedCount)
}

func TestBalanceColumnBelongsToTheTypeWithTheLongestMatchingName(t *testing.T) {
	org := newOrganizationWithLeaveTypes(t)
	org.Owner.Post("/leave-types", apitest.JSON{"name": "Study"}).RequireSuccess()
	expected := apitest.Post[openapi.LeaveType](org.Owner, "/leave-types", apitest.JSON{"name": "Study days"})

	result := previewFile(org.Owner, joinLines("Email,Study days used", "zoe@example.com,3"))

	assert.Equal(t, expected.ID, result.Rows[0].Balances[0].LeaveTypeID)
}
