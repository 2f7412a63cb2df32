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

// ImportedBalance holds the totals that a balance of the current year should have.
// A nil total stays as it is, and Entitled is ignored for an uncapped type.
type ImportedBalance struct {
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	Entitled    *decimal.Decimal
	Used        *decimal.Decimal
}

// ImportBalances writes the difference between each balance and its imported totals to the ledger,
// so a repeated import writes nothing. A member and leave type may appear in imports only once.
func ImportBalances(tx *gorm.DB, actor auth.Actor, imports []ImportedBalance) error {
	if len(imports) == 0 {
		return nil
	}
	balances, err := lockImportedBalances(tx, actor, imports)
	if err != nil {
		return err
	}

	var entries []model.LeaveLedgerEntry
	var auditEntries []audit.Entry
	for _, imported := range imports {
		key := accountKey{imported.MemberID, imported.LeaveTypeID}
		balance, exists := balances[key]
		if !exists {
			return apperror.NotFound("member or leave type")
		}
		entry := newEntry(actor, model.LedgerKindImport, key, balance.Year)
		entry.EntitledChange = calculateDifference(imported.Entitled, balance.Entitled)
		entry.UsedChange = calculateDifference(imported.Used, &balance.Used)
		if !entry.EntitledChange.IsZero() || !entry.UsedChange.IsZero() {
			entries = append(entries, entry)
			auditEntries = append(auditEntries, newImportAuditEntry(imported, balance))
		}
	}
	if len(entries) == 0 {
		return nil
	}
	if err := insertRows(tx, entries); err != nil {
		return err
	}
	if err := audit.Record(tx, actor, auditEntries...); err != nil {
		return err
	}
	return live.Publish(tx, live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: actor.OrgID, Audience: live.Everyone()})
}

func lockImportedBalances(tx *gorm.DB, actor auth.Actor, imports []ImportedBalance) (map[accountKey]Balance, error) {
	memberIDs := make([]uuid.UUID, len(imports))
	for index, imported := range imports {
		memberIDs[index] = imported.MemberID
	}
	var members []model.Member
	if err := selectMembers(tx, actor, memberIDs).Scopes(database.ForUpdate).Find(&members).Error; err != nil {
		return nil, err
	}
	accounts, err := loadAccounts(tx, actor, members)
	year := actor.Today().Year()
	balances := make(map[accountKey]Balance, len(accounts))
	for _, loaded := range accounts {
		balances[accountKey{loaded.member.ID, loaded.leaveType.ID}] = loaded.getBalance(year)
	}
	return balances, err
}

func calculateDifference(target, current *decimal.Decimal) decimal.Decimal {
	if target == nil || current == nil {
		return decimal.Zero
	}
	return target.Sub(*current)
}

func newImportAuditEntry(imported ImportedBalance, balance Balance) audit.Entry {
	return audit.Entry{
		Action: audit.ActionBalanceImported, MemberID: imported.MemberID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: imported.MemberID,
		Params: audit.Params{
			"leaveTypeName": balance.LeaveTypeName, "year": balance.Year,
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
