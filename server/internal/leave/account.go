package leave

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewline/internal/model"
)

// account holds one member's data for one leave type, over all years. Its methods are pure.
type account struct {
	member    model.Member
	leaveType model.LeaveType
	// changes is ordered newest first.
	changes []termsChange
	totals  map[int]yearTotals
	pending daysByYear
	// now is in the organization's time zone.
	now time.Time
}

// shortfall is a year that lacks the days which a request would take from it.
type shortfall struct {
	year          int
	requestedDays decimal.Decimal
	availableDays decimal.Decimal
}

func (a account) getBalance(year int) Balance {
	balance := Balance{
		MemberID:      a.member.ID,
		LeaveTypeID:   a.leaveType.ID,
		LeaveTypeName: a.leaveType.Name,
		Year:          year,
		Used:          a.totals[year].Used,
		Pending:       a.pending[year],
	}
	if a.getClosingTerms(year).annualDays != nil {
		allowance := a.getAllowanceTerms(year).calculateAllowance(year)
		balance.Entitled = new(allowance.Add(a.calculateCarryOver(year)).Add(a.totals[year].Entitled))
	}
	return balance
}

// getClosingTerms returns the terms at the end of year, or the present ones until then.
func (a account) getClosingTerms(year int) terms {
	return a.revertChanges(func(change termsChange) bool { return a.getYear(change.changedAt) > year })
}

// getAllowanceTerms returns the terms that determine the allowance of year. An imported entitlement is
// stored as its difference to the allowance, so the allowance keeps the terms that it had at the import.
func (a account) getAllowanceTerms(year int) terms {
	return a.revertChanges(func(change termsChange) bool {
		return a.getYear(change.changedAt) > year || a.isAfterImport(change, year)
	})
}

func (a account) isAfterImport(change termsChange, year int) bool {
	importedAt := a.totals[year].EntitlementImportedAt
	return importedAt != nil && change.changedAt.After(*importedAt)
}

// revertChanges returns the present terms without the changes for which isReverted is true.
func (a account) revertChanges(isReverted func(termsChange) bool) terms {
	reverted := terms{policy: getPolicy(a.leaveType), hireDate: a.member.HireDate}
	for _, change := range a.changes {
		if isReverted(change) {
			reverted = change.revert(reverted)
		}
	}
	return reverted
}

// calculateCarryOver returns the days that move into year. Pending days of the previous year do not
// move, so approving them late cannot spend a day twice.
func (a account) calculateCarryOver(year int) decimal.Decimal {
	previousTerms, currentTerms := a.getClosingTerms(year-1), a.getClosingTerms(year)
	hasPreviousYearEnded := year <= a.now.Year()
	if !hasPreviousYearEnded || year <= a.getFirstRecordedYear() || year <= currentTerms.hireDate.Year() {
		return decimal.Zero
	}
	if previousTerms.carryOverCap == nil || previousTerms.annualDays == nil || currentTerms.annualDays == nil {
		return decimal.Zero
	}
	remainder := *a.getBalance(year - 1).GetAvailable()
	return decimal.Max(decimal.Zero, decimal.Min(remainder, *previousTerms.carryOverCap))
}

// getFirstRecordedYear returns the first year in which both the member and the leave type existed.
// Earlier years look unused only because nobody recorded their leave, so they carry nothing over.
func (a account) getFirstRecordedYear() int {
	return max(a.getYear(a.member.CreatedAt), a.getYear(a.leaveType.CreatedAt))
}

// findShortfall reports the first year whose balance a new pending charge would lower to below zero.
// That may be a year after the charged ones, when days that it has spent would no longer carry over.
func (a account) findShortfall(charge daysByYear) (shortfall, bool) {
	charged := a
	charged.pending = daysByYear{}
	maps.Copy(charged.pending, a.pending)
	for year, days := range charge {
		charged.pending[year] = a.pending[year].Add(days)
	}

	chargedYears := slices.Sorted(maps.Keys(charge))
	for year := chargedYears[0]; year <= max(slices.Max(chargedYears), a.now.Year()); year++ {
		before, after := a.getBalance(year).GetAvailable(), charged.getBalance(year).GetAvailable()
		if after != nil && after.IsNegative() && after.LessThan(*before) {
			return shortfall{year: year, requestedDays: before.Sub(*after), availableDays: *before}, true
		}
	}
	return shortfall{}, false
}

// deriveEntries returns the ledger entries of year that are not stored, newest first.
// With the stored ones they add up to the entitlement of getBalance.
func (a account) deriveEntries(year int) []model.LeaveLedgerEntry {
	var entries []model.LeaveLedgerEntry
	yearTerms := a.getAllowanceTerms(year)
	for index, change := range a.changes {
		if a.getYear(change.changedAt) != year || a.isAfterImport(change, year) {
			continue
		}
		previousTerms := change.revert(yearTerms)
		entry := a.newDerivedEntry(year, change.kind, len(a.changes)-index)
		entry.EntitledChange = yearTerms.calculateAllowance(year).Sub(previousTerms.calculateAllowance(year))
		entry.ActorID, entry.CreatedAt = change.actorID, change.changedAt
		entries = append(entries, entry)
		yearTerms = previousTerms
	}

	carryOver := a.newDerivedEntry(year, model.LedgerKindCarryOver, 0)
	carryOver.EntitledChange = a.calculateCarryOver(year)
	grant := a.newDerivedEntry(year, model.LedgerKindGrant, 0)
	grant.EntitledChange = yearTerms.calculateAllowance(year)
	return slices.DeleteFunc(append(entries, carryOver, grant), func(entry model.LeaveLedgerEntry) bool {
		return entry.EntitledChange.IsZero()
	})
}

// newDerivedEntry returns an entry dated at the start of year, whose id is the same on every read.
func (a account) newDerivedEntry(year int, kind model.LedgerKind, sequenceNumber int) model.LeaveLedgerEntry {
	return model.LeaveLedgerEntry{
		ID:          uuid.NewSHA1(a.member.ID, fmt.Appendf(nil, "%s/%d/%s/%d", a.leaveType.ID, year, kind, sequenceNumber)),
		OrgID:       a.member.OrgID,
		MemberID:    a.member.ID,
		LeaveTypeID: a.leaveType.ID,
		Year:        year,
		Kind:        kind,
		CreatedAt:   getYearStart(year).StartIn(a.now.Location()),
	}
}

func (a account) getYear(instant time.Time) int { return instant.In(a.now.Location()).Year() }
