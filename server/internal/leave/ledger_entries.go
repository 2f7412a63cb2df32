package leave

import (
	"maps"
	"slices"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// maxLedgerEntryCount keeps the history of a balance, which has no paging, short.
const maxLedgerEntryCount = 1000

func newEntry(actor auth.Actor, kind model.LedgerKind, key accountKey, year int) model.LeaveLedgerEntry {
	return model.LeaveLedgerEntry{
		ID:          model.NewID(),
		OrgID:       actor.OrgID,
		MemberID:    key.memberID,
		LeaveTypeID: key.leaveTypeID,
		Year:        year,
		Kind:        kind,
		ActorID:     model.OptionalID(actor.MemberID),
		CreatedAt:   actor.Now,
	}
}

// newUsageEntries returns one entry for each year in which request changes the used days.
func newUsageEntries(actor auth.Actor, kind model.LedgerKind, request model.LeaveRequest, usedChanges daysByYear) []model.LeaveLedgerEntry {
	var entries []model.LeaveLedgerEntry
	for _, year := range slices.Sorted(maps.Keys(usedChanges)) {
		entry := newEntry(actor, kind, accountKey{request.MemberID, request.LeaveTypeID}, year)
		entry.UsedChange, entry.RequestID = usedChanges[year], &request.ID
		entries = append(entries, entry)
	}
	return entries
}

// requireLedgerCapacity guards new requests and adjustments. Decisions and refunds are never refused.
func requireLedgerCapacity(tx *gorm.DB, key accountKey, year int) error {
	var entryCount int64
	err := tx.Model(&model.LeaveLedgerEntry{}).
		Where("member_id = ? AND year = ? AND leave_type_id = ?", key.memberID, year, key.leaveTypeID).Count(&entryCount).Error
	if err == nil && entryCount >= maxLedgerEntryCount {
		return errLedgerFull
	}
	return err
}
