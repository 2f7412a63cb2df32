package leave

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
	"crewline/internal/model"
)

// policy is the part of a leave type that determines entitlements.
type policy struct {
	annualDays       *decimal.Decimal
	proratesHireYear bool
	carryOverCap     *decimal.Decimal
}

func getPolicy(leaveType model.LeaveType) policy {
	return policy{leaveType.AnnualDays, leaveType.ProratesHireYear, leaveType.CarryOverCap}
}

func (p policy) equals(other policy) bool {
	return model.IsSameDecimal(p.annualDays, other.annualDays) && p.proratesHireYear == other.proratesHireYear &&
		model.IsSameDecimal(p.carryOverCap, other.carryOverCap)
}

// terms is everything that determines one member's allowance of one leave type.
type terms struct {
	policy
	hireDate civil.Date
}

// calculateAllowance returns the days granted for year, which are zero for an uncapped type.
// A prorated allowance follows the calendar days employed and is rounded to the nearest half day.
func (t terms) calculateAllowance(year int) decimal.Decimal {
	if t.annualDays == nil {
		return decimal.Zero
	}
	yearStart, nextYearStart := getYearStart(year), getYearStart(year+1)
	if !t.proratesHireYear || !t.hireDate.After(yearStart) {
		return *t.annualDays
	}
	employedDayCount := decimal.NewFromInt(int64(max(t.hireDate.DaysUntil(nextYearStart), 0)))
	yearDayCount := decimal.NewFromInt(int64(yearStart.DaysUntil(nextYearStart)))
	share := t.annualDays.Mul(employedDayCount).Div(yearDayCount)
	return decimal.Min(share.Div(halfDay).Round(0).Mul(halfDay), *t.annualDays)
}

// termsChange is one edit of a leave type or of a hire date. It applies to the year in which it
// was made and to later years. Exactly one of previousPolicy and previousHireDate is set.
type termsChange struct {
	kind             model.LedgerKind
	changedAt        time.Time
	actorID          *uuid.UUID
	previousPolicy   *policy
	previousHireDate *civil.Date
}

// revert returns the terms before the change, given those after it.
func (c termsChange) revert(changed terms) terms {
	if c.previousPolicy != nil {
		return terms{policy: *c.previousPolicy, hireDate: changed.hireDate}
	}
	return terms{policy: changed.policy, hireDate: *c.previousHireDate}
}

func getYearStart(year int) civil.Date { return civil.NewDate(year, time.January, 1) }
