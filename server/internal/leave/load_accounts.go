package leave

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

type accountKey struct {
	memberID    uuid.UUID
	leaveTypeID uuid.UUID
}

// yearTotals holds the stored sums of one balance.
type yearTotals struct {
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	Year        int
	Entitled    decimal.Decimal
	Used        decimal.Decimal
	Pending     decimal.Decimal
	// Adjusted is the part of Entitled that HR added, and ImportedUsed the part of Used that imports added.
	Adjusted     decimal.Decimal
	ImportedUsed decimal.Decimal
	// EntitlementImportedAt is the time of the first import that changed Entitled.
	EntitlementImportedAt *time.Time
}

// One statement reads one snapshot, so a concurrent approval is seen as pending or as used, never as both or neither.
const yearTotalsQuery = `
	SELECT member_id, leave_type_id, year, sum(entitled) AS entitled, sum(used) AS used, sum(pending) AS pending,
		coalesce(sum(entitled) FILTER (WHERE kind = 'adjustment'), 0) AS adjusted,
		coalesce(sum(used) FILTER (WHERE kind = 'import'), 0) AS imported_used,
		min(created_at) FILTER (WHERE kind = 'import' AND entitled <> 0) AS entitlement_imported_at
	FROM (
		SELECT member_id, leave_type_id, year, entitled_change AS entitled, used_change AS used, 0 AS pending, kind, created_at
		FROM leave_ledger_entries
		WHERE member_id = ANY(@memberIDs)
		UNION ALL
		SELECT member_id, leave_type_id, extract(year FROM leave_days.date)::integer, 0, 0, leave_days.days, NULL, NULL
		FROM leave_requests JOIN leave_days ON leave_days.request_id = leave_requests.id
		WHERE member_id = ANY(@memberIDs) AND status = 'pending'
	) amounts
	GROUP BY member_id, leave_type_id, year`

// loadAccounts returns an account for each member and each of the organization's leave types,
// ordered by member and then by type. The number of queries is constant.
func loadAccounts(db *gorm.DB, actor auth.Actor, members []model.Member) ([]account, error) {
	leaveTypes, err := loadTypes(db, actor)
	if err != nil || len(leaveTypes) == 0 {
		return nil, err
	}
	memberIDs := make(database.UUIDArray, len(members))
	for index, member := range members {
		memberIDs[index] = member.ID
	}
	policyChanges, err := loadPolicyChanges(db, actor)
	if err != nil {
		return nil, err
	}
	hireDateChanges, err := loadHireDateChanges(db, memberIDs)
	if err != nil {
		return nil, err
	}
	totals, err := loadYearTotals(db, memberIDs)
	if err != nil {
		return nil, err
	}

	accounts := make([]account, 0, len(members)*len(leaveTypes))
	for _, member := range members {
		for _, leaveType := range leaveTypes {
			changes := slices.Concat(policyChanges[leaveType.ID], hireDateChanges[member.ID])
			slices.SortStableFunc(changes, func(first, second termsChange) int { return second.changedAt.Compare(first.changedAt) })
			leaveAccount := account{member: member, leaveType: leaveType, changes: changes, now: actor.Now.In(actor.Location)}
			leaveAccount.setTotals(totals[accountKey{member.ID, leaveType.ID}])
			accounts = append(accounts, leaveAccount)
		}
	}
	return accounts, nil
}

func loadAccount(db *gorm.DB, actor auth.Actor, member model.Member, leaveTypeID uuid.UUID) (account, error) {
	accounts, err := loadAccounts(db, actor, []model.Member{member})
	if err != nil {
		return account{}, err
	}
	for _, leaveAccount := range accounts {
		if leaveAccount.leaveType.ID == leaveTypeID {
			return leaveAccount, nil
		}
	}
	return account{}, apperror.NotFound("leave type")
}

func loadAccountsByMemberID(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, memberScopes ...func(*gorm.DB) *gorm.DB) ([]account, error) {
	var members []model.Member
	if err := selectMembers(db, actor, memberIDs).Scopes(memberScopes...).Find(&members).Error; err != nil {
		return nil, err
	}
	return loadAccounts(db, actor, members)
}

// selectMembers orders by id, so that two transactions which lock several members cannot deadlock.
func selectMembers(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID) *gorm.DB {
	return db.Model(&model.Member{}).Where("org_id = ? AND id = ANY(?)", actor.OrgID, database.UUIDArray(memberIDs)).Order("id")
}

func (a *account) setTotals(rows []yearTotals) {
	a.totals, a.pending = map[int]yearTotals{}, daysByYear{}
	for _, row := range rows {
		a.totals[row.Year], a.pending[row.Year] = row, row.Pending
	}
}

func loadYearTotals(db *gorm.DB, memberIDs database.UUIDArray) (map[accountKey][]yearTotals, error) {
	var rows []yearTotals
	err := db.Raw(yearTotalsQuery, map[string]any{"memberIDs": memberIDs}).Scan(&rows).Error
	totals := map[accountKey][]yearTotals{}
	for _, row := range rows {
		key := accountKey{row.MemberID, row.LeaveTypeID}
		totals[key] = append(totals[key], row)
	}
	return totals, err
}

// loadPolicyChanges returns the edits of each leave type, newest first.
func loadPolicyChanges(db *gorm.DB, actor auth.Actor) (map[uuid.UUID][]termsChange, error) {
	var rows []model.SupersededLeavePolicy
	err := db.Where("leave_type_id IN (SELECT id FROM leave_types WHERE org_id = ?)", actor.OrgID).Order("id DESC").Find(&rows).Error
	changes := map[uuid.UUID][]termsChange{}
	for _, row := range rows {
		changes[row.LeaveTypeID] = append(changes[row.LeaveTypeID], termsChange{
			kind:           model.LedgerKindPolicyChange,
			changedAt:      row.SupersededAt,
			actorID:        row.ActorID,
			previousPolicy: &policy{row.AnnualDays, row.ProratesHireYear, row.CarryOverCap},
		})
	}
	return changes, err
}

// loadHireDateChanges returns the edits of each member's hire date, newest first.
func loadHireDateChanges(db *gorm.DB, memberIDs database.UUIDArray) (map[uuid.UUID][]termsChange, error) {
	var rows []model.SupersededHireDate
	err := db.Where("member_id = ANY(?)", memberIDs).Order("id DESC").Find(&rows).Error
	changes := map[uuid.UUID][]termsChange{}
	for _, row := range rows {
		changes[row.MemberID] = append(changes[row.MemberID], termsChange{
			kind:             model.LedgerKindHireDateChange,
			changedAt:        row.SupersededAt,
			previousHireDate: &row.HireDate,
		})
	}
	return changes, err
}
