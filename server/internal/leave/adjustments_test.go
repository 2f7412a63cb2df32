package leave_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

func (f fixture) sendAdjustment(id uuid.UUID, days float64) *apitest.Response {
	return f.Owner.Post("/leave-balances/adjust", apitest.JSON{
		"id": id, "memberId": f.employee.MemberID, "leaveTypeId": f.leaveTypeID, "year": 2027, "days": days, "reason": "Bonus",
	})
}

func TestAdjustmentIsALedgerEntryWithItsReasonAndAuthor(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.adjustBalance(f.Owner, 2027, 2.5).RequireStatus(200)

	entry := f.listLedger(2027)[0]
	assert.Equal(t, "Contract change", entry.Reason)
	assert.Equal(t, &f.Owner.Name, entry.ActorName)
	assert.Equal(t, totals{entitled: 12.5}, f.getTotals(2027))
}

func TestRetriedAdjustmentCountsOnce(t *testing.T) {
	f, id := newFixture(t, apitest.JSON{"annualDays": 10}), uuid.New()
	f.sendAdjustment(id, 2).RequireStatus(200)

	f.sendAdjustment(id, 2).RequireStatus(200)

	assert.Equal(t, totals{entitled: 12}, f.getTotals(2027))
}

func TestRetriedAdjustmentWithOtherDaysIsRefused(t *testing.T) {
	f, id := newFixture(t, apitest.JSON{"annualDays": 10}), uuid.New()
	f.sendAdjustment(id, 2).RequireStatus(200)

	f.sendAdjustment(id, 3).RequireCode(409, "adjustment_already_saved")
}

func TestAdjustmentOfNextYearKeepsThisYear(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.adjustBalance(f.Owner, 2028, -3).RequireStatus(200)

	assert.Equal(t, totals{entitled: 10}, f.getTotals(2027))
	assert.Equal(t, totals{entitled: 7}, f.getTotals(2028))
}

func TestZeroAdjustmentIsRefused(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.adjustBalance(f.Owner, 2027, 0).RequireCode(422, "zero_adjustment")
}

func TestUncappedTypeCannotBeAdjusted(t *testing.T) {
	f := newFixture(t, nil)

	f.adjustBalance(f.Owner, 2027, 1).RequireCode(422, "leave_type_uncapped")
}
