package leave

import (
	"slices"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"crewline/internal/civil"
	"crewline/internal/model"
)

const firstYear, currentYear = 2025, 2028

func TestProratedAllowance(t *testing.T) {
	cases := map[string]struct {
		hireDate string
		expected float64
	}{
		"is whole for a hire in an earlier year":    {"2026-12-31", 24},
		"is whole for a hire on 1 January":          {"2027-01-01", 24},
		"is half for a hire on 1 July":              {"2027-07-01", 12},
		"rounds to the nearest half day":            {"2027-03-10", 19.5},
		"is zero for a hire on 31 December":         {"2027-12-31", 0},
		"is zero in the years before the hire year": {"2028-02-01", 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			prorated := terms{policy{annualDays: new(decimal.NewFromInt(24)), proratesHireYear: true}, civil.MustParseDate(testCase.hireDate)}

			assert.Equal(t, testCase.expected, prorated.calculateAllowance(2027).InexactFloat64())
		})
	}
}

func drawDays(t *rapid.T, label string, minDays, maxDays int) decimal.Decimal {
	return halfDay.Mul(decimal.NewFromInt(int64(rapid.IntRange(2*minDays, 2*maxDays).Draw(t, label))))
}

func drawPolicy(t *rapid.T) policy {
	return policy{new(drawDays(t, "annualDays", 0, 30)), rapid.Bool().Draw(t, "prorates"), new(drawDays(t, "cap", 0, 30))}
}

// drawUnusedAccount returns an account of a capped type with a history of edits and no leave.
func drawUnusedAccount(t *rapid.T) account {
	createdAt, current := getYearStart(firstYear).StartIn(time.UTC), drawPolicy(t)
	leaveAccount := account{
		member:    model.Member{HireDate: drawDate(t, "hireDate"), CreatedAt: createdAt},
		leaveType: model.LeaveType{AnnualDays: current.annualDays, ProratesHireYear: current.proratesHireYear, CarryOverCap: current.carryOverCap, CreatedAt: createdAt},
		now:       time.Date(currentYear, time.December, 31, 12, 0, 0, 0, time.UTC),
	}
	leaveAccount.setTotals(nil)
	for range rapid.IntRange(0, 5).Draw(t, "changeCount") {
		change := termsChange{changedAt: drawDate(t, "changedAt").StartIn(time.UTC)}
		if rapid.Bool().Draw(t, "isPolicyChange") {
			change.previousPolicy = new(drawPolicy(t))
		} else {
			change.previousHireDate = new(drawDate(t, "previousHireDate"))
		}
		leaveAccount.changes = append(leaveAccount.changes, change)
	}
	slices.SortFunc(leaveAccount.changes, func(first, second termsChange) int { return second.changedAt.Compare(first.changedAt) })
	return leaveAccount
}

func TestEntitlementEqualsSumOfLedger(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		leaveAccount := drawUnusedAccount(t)
		for year := firstYear; year <= currentYear; year++ {
			leaveAccount.totals[year] = yearTotals{
				Entitled: drawDays(t, "adjustment", -10, 10), Used: drawDays(t, "used", 0, 30),
				EntitlementImportedAt: rapid.SampledFrom([]*time.Time{nil, new(getYearStart(year).AddDays(180).StartIn(time.UTC))}).Draw(t, "importedAt"),
			}
		}
		year := rapid.IntRange(firstYear-1, currentYear+1).Draw(t, "year")

		actual := leaveAccount.totals[year].Entitled
		for _, entry := range leaveAccount.deriveEntries(year) {
			actual = actual.Add(entry.EntitledChange)
		}

		assert.Equal(t, leaveAccount.getBalance(year).Entitled.String(), actual.String())
	})
}

func TestAcceptedRequestsNeverExceedTheAllowances(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		leaveAccount := drawUnusedAccount(t)
		for range rapid.IntRange(1, 30).Draw(t, "requestCount") {
			year, days := rapid.IntRange(firstYear, currentYear).Draw(t, "year"), drawDays(t, "days", 1, 15)
			if _, isRefused := leaveAccount.findShortfall(daysByYear{year: days}); !isRefused {
				leaveAccount.pending[year] = leaveAccount.pending[year].Add(days)
			}
		}

		unspentDays := decimal.Zero
		for year := firstYear; year <= currentYear; year++ {
			unspentDays = unspentDays.Add(leaveAccount.getClosingTerms(year).calculateAllowance(year)).Sub(leaveAccount.pending[year])
			assert.False(t, unspentDays.IsNegative(), "days requested up to %d exceed the allowances up to that year", year)
		}
	})
}

func TestEditKeepsBalancesOfPastYears(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		original, newPolicy := drawUnusedAccount(t), drawPolicy(t)
		edited := original
		edited.leaveType.AnnualDays, edited.leaveType.CarryOverCap = newPolicy.annualDays, newPolicy.carryOverCap
		edited.leaveType.ProratesHireYear, edited.member.HireDate = newPolicy.proratesHireYear, drawDate(t, "newHireDate")
		edited.changes = append([]termsChange{
			{changedAt: original.now, previousPolicy: new(getPolicy(original.leaveType))},
			{changedAt: original.now, previousHireDate: &original.member.HireDate},
		}, original.changes...)
		year := rapid.IntRange(firstYear-1, currentYear-1).Draw(t, "year")

		assert.Equal(t, original.getBalance(year).Entitled.String(), edited.getBalance(year).Entitled.String())
	})
}
