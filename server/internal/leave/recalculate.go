package leave

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// revision replaces the dates that a request charges. Both lists are ordered by date.
type revision struct {
	request      model.LeaveRequest
	previousDays []model.LeaveDay
	days         []model.LeaveDay
}

func (r revision) changesDates() bool {
	return !slices.EqualFunc(r.previousDays, r.days, func(first, second model.LeaveDay) bool { return first.Date == second.Date })
}

func (r revision) getChargeDifference() daysByYear {
	return subtractDays(sumDaysByYear(r.days), sumDaysByYear(r.previousDays))
}

// Recalculate charges leave again by the present holidays and schedules, for memberIDs or, with none,
// for the whole organization, and notifies each member whose charge changed. It covers pending
// requests, and approved ones from today on.
// The caller holds calendar.LockExclusive and publishes the live event.
func Recalculate(tx *gorm.DB, actor auth.Actor, memberIDs ...uuid.UUID) error {
	requests, err := lockRecalculatedRequests(tx, actor, memberIDs)
	if err != nil {
		return err
	}
	revisions, err := listRevisions(tx, actor, requests)
	if err != nil {
		return err
	}
	if err := applyRevisions(tx, actor, model.LedgerKindRecalculation, revisions); err != nil {
		return err
	}

	var messages []notification.Message
	for _, change := range revisions {
		if len(change.getChargeDifference()) > 0 {
			message := newRequestMessage("leaveRecalculated", change.request, change.request.MemberID)
			message.Params["count"] = sumDays(change.days)
			messages = append(messages, message)
		}
	}
	return notification.Send(tx, actor, messages...)
}

// lockRecalculatedRequests locks the members who have such requests, and then reads those requests.
func lockRecalculatedRequests(tx *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID) ([]model.LeaveRequest, error) {
	query := tx.Model(&model.LeaveRequest{}).Where("org_id = ? AND (status = ? OR (status = ? AND end_date >= ?))",
		actor.OrgID, model.LeaveStatusPending, model.LeaveStatusApproved, actor.Today())
	if len(memberIDs) > 0 {
		query = query.Where("member_id = ANY(?)", database.UUIDArray(memberIDs))
	}
	query = query.Session(&gorm.Session{})

	var lockedIDs []uuid.UUID
	err := tx.Model(&model.Member{}).Scopes(database.ForUpdate).Where("id IN (?)", query.Select("member_id")).
		Order("id").Pluck("id", &lockedIDs).Error
	if err != nil {
		return nil, err
	}
	var requests []model.LeaveRequest
	err = query.Find(&requests).Error
	return requests, err
}

// listRevisions returns a revision for each request whose working days differ from its stored ones.
func listRevisions(tx *gorm.DB, actor auth.Actor, requests []model.LeaveRequest) ([]revision, error) {
	if len(requests) == 0 {
		return nil, nil
	}
	var memberIDs []uuid.UUID
	from, to := requests[0].StartDate, requests[0].EndDate
	for _, request := range requests {
		memberIDs = append(memberIDs, request.MemberID)
		from, to = civil.Earliest(from, request.StartDate), civil.Latest(to, request.EndDate)
	}
	workCalendars, err := calendar.LoadWorkCalendars(tx, actor.OrgID, memberIDs, from, to)
	if err != nil {
		return nil, err
	}
	storedDays, err := loadDays(tx, requests)
	if err != nil {
		return nil, err
	}

	var revisions []revision
	for _, request := range requests {
		firstDate := request.StartDate
		if request.Status == model.LeaveStatusApproved {
			firstDate = actor.Today()
		}
		previousDays := storedDays[request.ID]
		days := append(listDaysBefore(previousDays, firstDate), listChargedDays(request, workCalendars[request.MemberID], firstDate)...)
		if change := (revision{request: request, previousDays: previousDays, days: days}); change.changesDates() {
			revisions = append(revisions, change)
		}
	}
	return revisions, nil
}

// applyRevisions stores the new dates and totals, and a ledger entry of kind for each approved request.
func applyRevisions(tx *gorm.DB, actor auth.Actor, kind model.LedgerKind, revisions []revision) error {
	if len(revisions) == 0 {
		return nil
	}
	var requestIDs database.UUIDArray
	var days []model.LeaveDay
	var entries []model.LeaveLedgerEntry
	for _, change := range revisions {
		requestIDs = append(requestIDs, change.request.ID)
		days = append(days, change.days...)
		if change.request.Status == model.LeaveStatusApproved {
			entries = append(entries, newUsageEntries(actor, kind, change.request, change.getChargeDifference())...)
		}
	}
	if err := tx.Where("request_id = ANY(?)", requestIDs).Delete(&model.LeaveDay{}).Error; err != nil {
		return err
	}
	if err := insertRows(tx, days); err != nil {
		return err
	}
	total := gorm.Expr("(SELECT COALESCE(sum(leave_days.days), 0) FROM leave_days WHERE leave_days.request_id = leave_requests.id)")
	if err := tx.Model(&model.LeaveRequest{}).Where("id = ANY(?)", requestIDs).Update("days", total).Error; err != nil {
		return err
	}
	return insertRows(tx, entries)
}

// loadDays returns the charged dates of each request, in order.
func loadDays(db *gorm.DB, requests []model.LeaveRequest) (map[uuid.UUID][]model.LeaveDay, error) {
	requestIDs := make(database.UUIDArray, len(requests))
	for index, request := range requests {
		requestIDs[index] = request.ID
	}
	var rows []model.LeaveDay
	err := db.Where("request_id = ANY(?)", requestIDs).Order("request_id, date").Find(&rows).Error
	days := make(map[uuid.UUID][]model.LeaveDay, len(requests))
	for _, row := range rows {
		days[row.RequestID] = append(days[row.RequestID], row)
	}
	return days, err
}

func listDaysBefore(days []model.LeaveDay, date civil.Date) []model.LeaveDay {
	return slices.DeleteFunc(slices.Clone(days), func(day model.LeaveDay) bool { return !day.Date.Before(date) })
}
