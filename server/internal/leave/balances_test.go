package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

func TestBalanceExistsForPastAndNextYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2026))
	assert.Equal(t, totals{entitled: 10}, f.getTotals(2028))
}

func TestNewAnnualDaysApplyFromTheCurrentYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.updateType(apitest.JSON{"annualDays": 12})

	assert.Equal(t, []string{"grant 10 0"}, f.describeLedger(2026))
	assert.Equal(t, []string{"policyChange 2 0", "grant 10 0"}, f.describeLedger(2027))
	assert.Equal(t, []string{"grant 12 0"}, f.describeLedger(2028))
}

func TestHireDateCorrectionProratesTheCurrentYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 24, "proratesHireYear": true})

	f.setHireDate("2027-07-01")

	assert.Equal(t, []string{"hireDateChange -12 0", "grant 24 0"}, f.describeLedger(2027))
}

func TestHireDateCorrectionKeepsPastYears(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 24, "proratesHireYear": true})

	f.setHireDate("2026-07-01")

	assert.Equal(t, totals{entitled: 24}, f.getTotals(2026))
}

func TestArchivedTypeIsListedOnlyForYearsWithLeave(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-03-15", "2027-03-15")

	f.updateType(apitest.JSON{"annualDays": 10, "archived": true})

	assert.Len(t, f.listBalances(2027), 1)
	assert.Empty(t, f.listBalances(2028))
}

func TestTypeNamesAreUniqueInAnyLetterCase(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.Owner.Post("/leave-types", apitest.JSON{"name": " annual "}).RequireFieldError("name", "duplicate")
}
