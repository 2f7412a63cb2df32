package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

func TestCarryOverAppearsAtNewYearUpToTheCap(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	assert.Equal(t, []string{"grant 10 0"}, f.describeLedger(2028))

	f.Clock.SetDate("2028-01-10")

	assert.Equal(t, []string{"carryOver 5 0", "grant 10 0"}, f.describeLedger(2028))
}

func TestCarryOverIsOptIn(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.Clock.SetDate("2028-01-10")

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2028))
}

func TestYearsBeforeTheTypeExistedCarryNothing(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
}

func TestYearsBeforeTheMemberWasAddedCarryNothing(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	f.Clock.SetDate("2028-01-10")

	f.employee = f.AddReport(f.manager)

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2028))
}

func TestNegativeBalanceCarriesNothing(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	f.adjustBalance(f.Owner, 2027, -12).RequireStatus(200)
	f.Clock.SetDate("2028-01-10")

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2028))
}

func TestPendingDaysOfLastYearDoNotCarryOver(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	request := f.createRequest("2027-12-13", "2027-12-22")
	f.Clock.SetDate("2028-01-10")
	assert.Equal(t, totals{entitled: 12}, f.getTotals(2028))

	f.manager.Approve(request.ID)

	assert.Equal(t, totals{entitled: 12}, f.getTotals(2028))
}

func TestLateCancellationRaisesTheCarryOver(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	request := f.createApprovedRequest("2027-12-13", "2027-12-22")
	f.Clock.SetDate("2028-01-10")

	cancelRequest(f.Owner, request.ID).RequireStatus(200)

	assert.Equal(t, totals{entitled: 15}, f.getTotals(2028))
}

func TestCarriedDaysThatWereSpentCannotBeRequestedInTheOldYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	f.Clock.SetDate("2028-01-10")
	f.createApprovedRequest("2028-02-07", "2028-02-25")

	f.sendRequest("2027-12-13", "2027-12-20").RequireCode(422, "insufficient_balance")
	f.sendRequest("2027-12-13", "2027-12-17").RequireStatus(201)
}

func TestLoweringTheCapKeepsDaysAlreadyCarriedOver(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10, "carryOverCap": 5})
	f.Clock.SetDate("2028-01-10")

	f.updateType(apitest.JSON{"annualDays": 10, "carryOverCap": 1})

	assert.Equal(t, totals{entitled: 15}, f.getTotals(2028))
}
