package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// Recalculate charges the leave in scope again by the present holidays and schedules, and notifies each
// member whose charge changed. It covers pending requests, and approved ones from today on.
// The caller holds calendar.LockExclusive and publishes the live event.
func Recalculate(tx *gorm.DB, actor auth.Actor, scope RecalculationScope) error {
	if scope.IsEmpty {
		return nil
	}
	requests, err := lockRecalculatedRequests(tx, actor, scope)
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
	return announceRevisions(tx, actor, revisions)
}

// announceRevisions notifies the members whose charge changed, and audits the number of their requests.
func announceRevisions(tx *gorm.DB, actor auth.Actor, revisions []revision) error {
	var messages []notification.Message
	for _, change := range revisions {
		if len(change.getChargeDifference()) > 0 {
			message := newRequestMessage("leaveRecalculated", change.request, change.request.MemberID)
			message.Params["count"] = sumDays(change.days)
			messages = append(messages, message)
		}
	}
	if len(messages) == 0 {
		return nil
	}
	if err := notification.Send(tx, actor, messages...); err != nil {
		return err
	}
	return audit.Record(tx, actor, audit.Entry{
		Action: audit.ActionLeaveRecalculated, SubjectType: model.SubjectTypeCalendar, SubjectID: actor.OrgID,
		Params: audit.Params{"count": len(messages)},
	})
}

// lockRecalculatedRequests locks the members who have such requests, and then reads those requests.
func lockRecalculatedRequests(tx *gorm.DB, actor auth.Actor, scope RecalculationScope) ([]model.LeaveRequest, error) {
	query := tx.Model(&model.LeaveRequest{}).Where("org_id = ? AND (status = ? OR (status = ? AND end_date >= ?))",
		actor.OrgID, model.LeaveStatusPending, model.LeaveStatusApproved, actor.Today())
	query = scope.applyTo(query, actor.OrgID).Session(&gorm.Session{})

	var lockedIDs []uuid.UUID
	err := tx.Model(&model.Member{}).Scopes(database.ForUpdate).Where("id IN (?)", query.Select("member_id")).
		Order("id").Pluck("id", &lockedIDs).Error
	if err != nil || len(lockedIDs) == 0 {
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
