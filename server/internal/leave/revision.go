package leave

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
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

// applyRevisions stores the new dates and totals, and a ledger entry of kind for each approved request.
func applyRevisions(tx *gorm.DB, actor auth.Actor, kind model.LedgerKind, revisions []revision) error {
	if len(revisions) == 0 {
		return nil
	}
	var requestIDs database.UUIDArray
	var removedDays, addedDays []model.LeaveDay
	var entries []model.LeaveLedgerEntry
	for _, change := range revisions {
		requestIDs = append(requestIDs, change.request.ID)
		removedDays = append(removedDays, listDaysNotIn(change.previousDays, change.days)...)
		addedDays = append(addedDays, listDaysNotIn(change.days, change.previousDays)...)
		if change.request.Status == model.LeaveStatusApproved {
			entries = append(entries, newUsageEntries(actor, kind, change.request, change.getChargeDifference())...)
		}
	}
	if err := deleteDays(tx, removedDays); err != nil {
		return err
	}
	if err := database.InsertRows(tx, addedDays); err != nil {
		return err
	}
	total := gorm.Expr("(SELECT COALESCE(sum(leave_days.days), 0) FROM leave_days WHERE leave_days.request_id = leave_requests.id)")
	if err := tx.Model(&model.LeaveRequest{}).Where("id = ANY(?)", requestIDs).Update("days", total).Error; err != nil {
		return err
	}
	return database.InsertRows(tx, entries)
}

func deleteDays(tx *gorm.DB, days []model.LeaveDay) error {
	requestIDs, dates := make(database.UUIDArray, len(days)), make([]string, len(days))
	for index, day := range days {
		requestIDs[index], dates[index] = day.RequestID, day.Date.String()
	}
	return tx.Where("(request_id, date) IN (SELECT * FROM unnest(?::uuid[], string_to_array(?, ',')::date[]))", requestIDs, strings.Join(dates, ",")).
		Delete(&model.LeaveDay{}).Error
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

func listDaysNotIn(days, otherDays []model.LeaveDay) []model.LeaveDay {
	return slices.DeleteFunc(slices.Clone(days), func(day model.LeaveDay) bool {
		return slices.ContainsFunc(otherDays, func(other model.LeaveDay) bool { return other.Date == day.Date })
	})
}
