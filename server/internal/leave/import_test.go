package leave_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/leave"
)

// importBalance advances the clock before and after, so that no edit has the time of the import.
func (f fixture) importBalance(t *testing.T, entitled, used float64) {
	imported := leave.ImportedBalance{
		MemberID: f.employee.MemberID, LeaveTypeID: f.leaveTypeID, Entitled: new(decimal.NewFromFloat(entitled)), Used: new(decimal.NewFromFloat(used)),
	}
	f.Clock.Advance(time.Minute)
	actor := f.NewActor(f.Owner)
	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) error { return leave.ImportBalances(tx, actor, []leave.ImportedBalance{imported}) }))
	f.Clock.Advance(time.Minute)
}

func TestImportSetsTheTotals(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.importBalance(t, 27.5, 4)

	assert.Equal(t, totals{entitled: 27.5, used: 4}, f.getTotals(2027))
}

func TestRepeatedImportWritesNothing(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.importBalance(t, 25, 4)
	f.importBalance(t, 25, 4)

	assert.Equal(t, []string{"import 15 4", "grant 10 0"}, f.describeLedger(2027))
}

func TestRepeatedImportKeepsLeaveApprovedSince(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 25})
	f.importBalance(t, 25, 3)
	f.createApprovedRequest("2027-03-22", "2027-03-26")

	f.importBalance(t, 25, 3)

	assert.Equal(t, totals{entitled: 25, used: 8}, f.getTotals(2027))
}

func TestRepeatedImportKeepsAdjustmentsMadeSince(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 25})
	f.importBalance(t, 25, 0)
	f.adjustBalance(f.Owner, 2027, 2).RequireStatus(200)

	f.importBalance(t, 25, 0)

	assert.Equal(t, totals{entitled: 27}, f.getTotals(2027))
}

func TestCancellingLeaveFromBeforeTheImportLeavesTheImportedDays(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 25})
	request := f.createApprovedRequest("2027-03-22", "2027-03-26")
	f.importBalance(t, 25, 3)

	cancelRequest(f.employee, request.ID).RequireStatus(200)

	assert.Equal(t, totals{entitled: 25, used: 3}, f.getTotals(2027))
}

func TestHireDateCorrectionKeepsAnImportedEntitlement(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 24, "proratesHireYear": true})
	f.setHireDate("2027-07-01")
	f.importBalance(t, 28, 0)

	f.setHireDate("2019-01-07")

	assert.Equal(t, totals{entitled: 28}, f.getTotals(2027))
}

func TestEnablingProrationKeepsAnImportedEntitlement(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 24})
	f.setHireDate("2027-07-01")
	f.importBalance(t, 12, 0)

	f.updateType(apitest.JSON{"annualDays": 24, "proratesHireYear": true})

	assert.Equal(t, totals{entitled: 12}, f.getTotals(2027))
	assert.Equal(t, []string{"import -12 0", "grant 24 0"}, f.describeLedger(2027))
}

func TestNewAnnualDaysFollowAnImportedEntitlementInTheNextYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 20})
	f.importBalance(t, 25, 0)

	f.updateType(apitest.JSON{"annualDays": 26})

	assert.Equal(t, totals{entitled: 25}, f.getTotals(2027))
	assert.Equal(t, totals{entitled: 26}, f.getTotals(2028))
}

func TestSecondImportAfterAnEditSetsTheEntitlement(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 20})
	f.importBalance(t, 25, 0)
	f.updateType(apitest.JSON{"annualDays": 26})

	f.importBalance(t, 28, 0)

	assert.Equal(t, totals{entitled: 28}, f.getTotals(2027))
}

func TestCapSetAfterAnImportCarriesOverTheImportedRemainder(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 20})
	f.importBalance(t, 25, 22)
	f.updateType(apitest.JSON{"annualDays": 20, "carryOverCap": 5})

	f.Clock.SetDate("2028-01-10")

	assert.Equal(t, totals{entitled: 23}, f.getTotals(2028))
}
