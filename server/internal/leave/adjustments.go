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
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// Adjustment adds Days, which may be negative, to an entitlement. ID becomes the id of its ledger entry.
type Adjustment struct {
	ID          uuid.UUID
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	Year        int
	Days        decimal.Decimal
	Reason      string
}

// AdjustBalance changes an entitlement. The balance may become negative.
func (s *Service) AdjustBalance(ctx context.Context, actor auth.Actor, adjustment Adjustment) (Balance, error) {
	if err := actor.RequireHR(); err != nil {
		return Balance{}, err
	}
	if adjustment.ID == uuid.Nil {
		return Balance{}, apperror.InvalidField("id", apperror.FieldInvalid)
	}
	if adjustment.Days.IsZero() {
		return Balance{}, errZeroAdjustment
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Balance, error) {
		member, err := database.LockMember(tx, actor.OrgID, adjustment.MemberID)
		if err != nil {
			return Balance{}, err
		}
		leaveAccount, err := loadAccount(tx, actor, member, adjustment.LeaveTypeID)
		if err != nil {
			return Balance{}, err
		}
		balance := leaveAccount.getBalance(adjustment.Year)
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
	stored, err := database.FetchOptional[model.LeaveLedgerEntry](tx.Where("id = ?", adjustment.ID))
	if err != nil || stored == nil {
		return false, err
	}
	if stored.MemberID != adjustment.MemberID || stored.LeaveTypeID != adjustment.LeaveTypeID ||
		stored.Year != adjustment.Year || !stored.EntitledChange.Equal(adjustment.Days) {
		return false, errAdjustmentIDInUse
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
		Params: i18n.Params{"year": entry.Year}, RecipientIDs: []uuid.UUID{entry.MemberID},
	})
	if err != nil {
		return err
	}
	return live.Publish(tx, live.Event{
		OrgID: actor.OrgID, SubjectType: model.SubjectTypeLeaveBalance, SubjectID: entry.MemberID, Audience: live.RecordReaders(entry.MemberID),
	})
}
