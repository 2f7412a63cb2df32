package leave

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// ImportedBalance holds the current year's totals as they were recorded outside Crewline. Requests and
// adjustments count on top of them. A nil total stays as it is, and Entitled is ignored for an uncapped type.
type ImportedBalance struct {
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	Entitled    *decimal.Decimal
	Used        *decimal.Decimal
}

// importChange is the ledger entry that brings one balance to its imported totals.
type importChange struct {
	imported      ImportedBalance
	leaveTypeName string
	entry         model.LeaveLedgerEntry
}

// ImportBalances writes the difference between each balance and its imported totals to the ledger,
// so a repeated import writes nothing. A member and leave type may appear in imports only once.
func ImportBalances(tx *gorm.DB, actor auth.Actor, imports []ImportedBalance) error {
	changes, err := listImportChanges(tx, actor, imports, database.ForUpdate)
	if err != nil || len(changes) == 0 {
		return err
	}
	entries, auditEntries := make([]model.LeaveLedgerEntry, len(changes)), make([]audit.Entry, len(changes))
	for index, change := range changes {
		entries[index], auditEntries[index] = change.entry, newImportAuditEntry(change)
	}
	if err := database.InsertRows(tx, entries); err != nil {
		return err
	}
	if err := audit.Record(tx, actor, auditEntries...); err != nil {
		return err
	}
	return live.Publish(tx, live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: actor.OrgID, Audience: live.Everyone()})
}

// PreviewImport returns the ids of the members whose balances ImportBalances would change.
func PreviewImport(db *gorm.DB, actor auth.Actor, imports []ImportedBalance) (map[uuid.UUID]bool, error) {
	changes, err := listImportChanges(db, actor, imports)
	changedMemberIDs := map[uuid.UUID]bool{}
	for _, change := range changes {
		changedMemberIDs[change.imported.MemberID] = true
	}
	return changedMemberIDs, err
}

func listImportChanges(db *gorm.DB, actor auth.Actor, imports []ImportedBalance, memberScopes ...func(*gorm.DB) *gorm.DB) ([]importChange, error) {
	if len(imports) == 0 {
		return nil, nil
	}
	memberIDs := make([]uuid.UUID, len(imports))
	for index, imported := range imports {
		memberIDs[index] = imported.MemberID
	}
	accounts, err := loadAccountsByMemberID(db, actor, memberIDs, memberScopes...)
	if err != nil {
		return nil, err
	}
	accountsByKey := make(map[accountKey]account, len(accounts))
	for _, leaveAccount := range accounts {
		accountsByKey[accountKey{leaveAccount.member.ID, leaveAccount.leaveType.ID}] = leaveAccount
	}

	var changes []importChange
	for _, imported := range imports {
		leaveAccount, exists := accountsByKey[accountKey{imported.MemberID, imported.LeaveTypeID}]
		if !exists {
			return nil, apperror.NotFound("member or leave type")
		}
		if entry := newImportEntry(actor, leaveAccount, imported); !entry.EntitledChange.IsZero() || !entry.UsedChange.IsZero() {
			changes = append(changes, importChange{imported: imported, leaveTypeName: leaveAccount.leaveType.Name, entry: entry})
		}
	}
	return changes, nil
}

// newImportEntry leaves requests and adjustments out of the comparison, so that importing an old file again cannot undo them.
func newImportEntry(actor auth.Actor, leaveAccount account, imported ImportedBalance) model.LeaveLedgerEntry {
	year := actor.Today().Year()
	entry := newEntry(actor, model.LedgerKindImport, accountKey{imported.MemberID, imported.LeaveTypeID}, year)
	if entitled := leaveAccount.getBalance(year).Entitled; imported.Entitled != nil && entitled != nil {
		entry.EntitledChange = imported.Entitled.Sub(entitled.Sub(leaveAccount.totals[year].Adjusted))
	}
	if imported.Used != nil {
		entry.UsedChange = imported.Used.Sub(leaveAccount.totals[year].ImportedUsed)
	}
	return entry
}

func newImportAuditEntry(change importChange) audit.Entry {
	imported := change.imported
	return audit.Entry{
		Action: audit.ActionBalanceImported, MemberID: imported.MemberID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: imported.MemberID,
		Params: audit.Params{
			"leaveTypeName": change.leaveTypeName, "year": change.entry.Year,
			"entitled": toAuditDays(imported.Entitled), "used": toAuditDays(imported.Used),
		},
	}
}

// toAuditDays converts to a JSON number or null, since a decimal is encoded as a string.
func toAuditDays(days *decimal.Decimal) *float64 {
	if days == nil {
		return nil
	}
	return new(days.InexactFloat64())
}
