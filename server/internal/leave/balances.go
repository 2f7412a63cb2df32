package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// Balance is one member's days of one leave type in one year. Entitled is nil for an uncapped type.
type Balance struct {
	MemberID      uuid.UUID
	LeaveTypeID   uuid.UUID
	LeaveTypeName string
	Year          int
	Entitled      *decimal.Decimal
	Used          decimal.Decimal
	Pending       decimal.Decimal
}

// GetAvailable returns the days that can still be requested, or nil for an uncapped type. It may be negative.
func (b Balance) GetAvailable() *decimal.Decimal {
	if b.Entitled == nil {
		return nil
	}
	return new(b.Entitled.Sub(b.Used).Sub(b.Pending))
}

// Adjustment adds Days, which may be negative, to an entitlement. ID becomes the id of its ledger entry.
type Adjustment struct {
	ID          uuid.UUID
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	Year        int
	Days        decimal.Decimal
	Reason      string
}

// ListBalances is LoadBalances outside a transaction.
func (s *Service) ListBalances(ctx context.Context, actor auth.Actor, memberID uuid.UUID, year int) ([]Balance, error) {
	return LoadBalances(s.db.WithContext(ctx), actor, memberID, year)
}

// LoadBalances returns the balances of a member whom the actor may read, in the order of the leave types.
// An archived type is listed only for a year in which it has used or pending days.
func LoadBalances(db *gorm.DB, actor auth.Actor, memberID uuid.UUID, year int) ([]Balance, error) {
	member, err := memberaccess.FetchReadableMember(db, actor, memberID)
	if err != nil {
		return nil, err
	}
	accounts, err := loadAccounts(db, actor, []model.Member{member})
	return listBalances(accounts, year), err
}

func listBalances(accounts []account, year int) []Balance {
	var balances []Balance
	for _, loaded := range accounts {
		balance := loaded.getBalance(year)
		if loaded.leaveType.ArchivedAt == nil || !balance.Used.IsZero() || !balance.Pending.IsZero() {
			balances = append(balances, balance)
		}
	}
	return balances
}

// AdjustBalance changes an entitlement. The balance may become negative.
func (s *Service) AdjustBalance(ctx context.Context, actor auth.Actor, adjustment Adjustment) (Balance, error) {
	if err := actor.RequireHR(); err != nil {
		return Balance{}, err
	}
	if adjustment.Days.IsZero() {
		return Balance{}, errZeroAdjustment
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Balance, error) {
		member, err := database.LockMember(tx, actor.OrgID, adjustment.MemberID)
		if err != nil {
			return Balance{}, err
		}
		loaded, err := loadAccount(tx, actor, member, adjustment.LeaveTypeID)
		if err != nil {
			return Balance{}, err
		}
		balance := loaded.getBalance(adjustment.Year)
		if balance.Entitled == nil {
			return Balance{}, errTypeUncapped
		}

		if isStored, err := isAdjustmentStored(tx, adjustment); isStored || err != nil {
			return balance, err
		}
		key := accountKey{member.ID, adjustment.LeaveTypeID}
		if err := requireLedgerCapacity(tx, key, adjustment.Year); err != nil {
			return Balance{}, err
		}
		entry := newEntry(actor, model.LedgerKindAdjustment, key, adjustment.Year)
		entry.ID, entry.EntitledChange, entry.Reason = adjustment.ID, adjustment.Days, strings.TrimSpace(adjustment.Reason)
		if err := tx.Create(&entry).Error; err != nil {
			return Balance{}, err
		}
		balance.Entitled = new(balance.Entitled.Add(adjustment.Days))
		return balance, announceAdjustment(tx, actor, entry, balance.LeaveTypeName)
	})
}

// isAdjustmentStored recognizes a retry after a lost response, and refuses an id that names another change.
func isAdjustmentStored(tx *gorm.DB, adjustment Adjustment) (bool, error) {
	var entries []model.LeaveLedgerEntry
	if err := tx.Where("id = ?", adjustment.ID).Find(&entries).Error; err != nil || len(entries) == 0 {
		return false, err
	}
	stored := entries[0]
	if stored.MemberID != adjustment.MemberID || stored.LeaveTypeID != adjustment.LeaveTypeID ||
		stored.Year != adjustment.Year || !stored.EntitledChange.Equal(adjustment.Days) {
		return false, apperror.Conflict("adjustment_already_saved", "id belongs to a different ledger entry")
	}
	return true, nil
}

func announceAdjustment(tx *gorm.DB, actor auth.Actor, entry model.LeaveLedgerEntry, leaveTypeName string) error {
	err := audit.Record(tx, actor, audit.Entry{
		Action: audit.ActionBalanceAdjusted, MemberID: entry.MemberID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: entry.MemberID,
		Params: audit.Params{"leaveTypeName": leaveTypeName, "year": entry.Year, "days": entry.EntitledChange.InexactFloat64(), "reason": entry.Reason},
	})
	if err != nil {
		return err
	}
	err = notification.Send(tx, actor, notification.Message{
		Type: "leaveBalanceAdjusted", Category: model.NotificationCategoryRequests,
		SubjectType: model.SubjectTypeLeaveBalance, SubjectID: entry.MemberID,
		Params: map[string]any{"year": entry.Year}, RecipientIDs: []uuid.UUID{entry.MemberID},
	})
	if err != nil {
		return err
	}
	return live.Publish(tx, live.Event{
		OrgID: actor.OrgID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: entry.MemberID, Audience: live.RecordReaders(entry.MemberID),
	})
}
