package leave

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
)

// LedgerEntry is a change to a balance with the dates of its request and the name of who made it.
type LedgerEntry struct {
	model.LeaveLedgerEntry
	StartDate *civil.Date
	EndDate   *civil.Date
	ActorName *string `gorm:"-"`
}

// ListLedger returns every entry of one balance, newest first. The entries add up to the balance.
func (s *Service) ListLedger(ctx context.Context, actor auth.Actor, memberID, leaveTypeID uuid.UUID, year int) ([]LedgerEntry, error) {
	db := s.db.WithContext(ctx)
	member, err := memberaccess.FetchReadableMember(db, actor, memberID)
	if err != nil {
		return nil, err
	}
	leaveAccount, err := loadAccount(db, actor, member, leaveTypeID)
	if err != nil {
		return nil, err
	}
	var entries []LedgerEntry
	err = db.Table("leave_ledger_entries entries").Select("entries.*, leave_requests.start_date, leave_requests.end_date").
		Joins("LEFT JOIN leave_requests ON leave_requests.id = entries.request_id").
		Where("entries.member_id = ? AND entries.leave_type_id = ? AND entries.year = ?", memberID, leaveTypeID, year).
		Order("entries.id DESC").Find(&entries).Error
	if err != nil {
		return nil, err
	}
	for _, derived := range leaveAccount.deriveEntries(year) {
		entries = append(entries, LedgerEntry{LeaveLedgerEntry: derived})
	}
	slices.SortStableFunc(entries, func(first, second LedgerEntry) int {
		return cmp.Or(cmp.Compare(getSortRank(first), getSortRank(second)), second.CreatedAt.Compare(first.CreatedAt))
	})
	return entries, setActorNames(db, actor, entries)
}

// getSortRank puts the opening entries last, also when leave was booked before their year began.
func getSortRank(entry LedgerEntry) int {
	if entry.Kind == model.LedgerKindGrant || entry.Kind == model.LedgerKindCarryOver {
		return 1
	}
	return 0
}

func setActorNames(db *gorm.DB, actor auth.Actor, entries []LedgerEntry) error {
	var actorIDs []uuid.UUID
	for _, entry := range entries {
		if entry.ActorID != nil {
			actorIDs = append(actorIDs, *entry.ActorID)
		}
	}
	var members []model.Member
	if err := selectMembers(db, actor, actorIDs).Find(&members).Error; err != nil {
		return err
	}
	names := map[uuid.UUID]*string{}
	for _, member := range members {
		names[member.ID] = &member.DisplayName
	}
	for index, entry := range entries {
		if entry.ActorID != nil {
			entries[index].ActorName = names[*entry.ActorID]
		}
	}
	return nil
}

// LoadLedgerEntries returns the stored and derived entries of the given members, for each year that
// has a stored entry and each year from the first recorded one to the present. It checks no permission.
func LoadLedgerEntries(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID) ([]model.LeaveLedgerEntry, error) {
	accounts, err := loadAccountsByMemberID(db, actor, memberIDs)
	if err != nil {
		return nil, err
	}
	var entries []model.LeaveLedgerEntry
	err = db.Where("org_id = ? AND member_id = ANY(?)", actor.OrgID, database.UUIDArray(memberIDs)).Order("id").Find(&entries).Error
	if err != nil {
		return nil, err
	}
	for _, leaveAccount := range accounts {
		years := slices.Collect(maps.Keys(leaveAccount.totals))
		for year := leaveAccount.getFirstRecordedYear(); year <= leaveAccount.now.Year(); year++ {
			years = append(years, year)
		}
		slices.Sort(years)
		for _, year := range slices.Compact(years) {
			entries = append(entries, leaveAccount.deriveEntries(year)...)
		}
	}
	return entries, nil
}
