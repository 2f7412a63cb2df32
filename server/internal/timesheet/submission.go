package timesheet

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// SubmitWeek locks the actor's week and starts a round of approval. A repeat changes nothing.
func (s *Service) SubmitWeek(ctx context.Context, actor auth.Actor, weekStart civil.Date) (Week, error) {
	if err := validateWeekStart(weekStart); err != nil {
		return Week{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Week, error) {
		timesheet, err := lockOwnTimesheet(tx, actor, weekStart)
		if err != nil {
			return Week{}, err
		}
		if timesheet.Status == model.TimesheetStatusApproved {
			return Week{}, newLockedError(weekStart)
		}
		if timesheet.Status != model.TimesheetStatusSubmitted {
			if err := submitTimesheet(tx, actor, timesheet); err != nil {
				return Week{}, err
			}
		}
		return loadWeek(tx, actor, actor.MemberID, weekStart)
	})
}

// ReopenWeek lets HR return a locked week to its member as a draft. An unlocked week stays as it is.
func (s *Service) ReopenWeek(ctx context.Context, actor auth.Actor, timesheetID uuid.UUID, comment string) (Week, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Week, error) {
		timesheet, err := fetchReadableTimesheet(tx.Scopes(database.ForUpdate), actor, timesheetID)
		if err != nil {
			return Week{}, err
		}
		if err := actor.RequireHR(); err != nil {
			return Week{}, err
		}
		if timesheet.Status.IsLocked() {
			if err := reopenTimesheet(tx, actor, timesheet, strings.TrimSpace(comment)); err != nil {
				return Week{}, err
			}
		}
		return loadWeek(tx, actor, timesheet.MemberID, timesheet.WeekStart)
	})
}

// lockOwnTimesheet returns the actor's stored timesheet, or a draft that is not stored yet.
func lockOwnTimesheet(tx *gorm.DB, actor auth.Actor, weekStart civil.Date) (model.Timesheet, error) {
	draft := model.Timesheet{
		ID: model.NewID(), OrgID: actor.OrgID, MemberID: actor.MemberID, WeekStart: weekStart, Status: model.TimesheetStatusDraft,
	}
	if err := lockActor(tx, actor); err != nil {
		return draft, err
	}
	stored, err := database.FetchOptional[model.Timesheet](tx.Scopes(database.ForUpdate).Where("member_id = ? AND week_start = ?", actor.MemberID, weekStart))
	if stored == nil {
		return draft, err
	}
	return *stored, nil
}

func submitTimesheet(tx *gorm.DB, actor auth.Actor, timesheet model.Timesheet) error {
	totalMinutes, err := sumFinalMinutes(tx, actor, timesheet.WeekStart)
	if err != nil {
		return err
	}
	timesheet.Status, timesheet.CurrentStep = model.TimesheetStatusSubmitted, 1
	timesheet.TotalMinutes, timesheet.SubmittedAt = totalMinutes, &actor.Now
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&timesheet).Error; err != nil {
		return err
	}
	request := approval.Request{SubjectType: model.SubjectTypeTimesheet, SubjectID: timesheet.ID, RequesterID: actor.MemberID}
	if err := approval.Start(tx, actor, request); err != nil {
		return err
	}
	return publishTimesheet(tx, timesheet)
}

// sumFinalMinutes returns the total of the actor's week, or an error while that total can still change.
func sumFinalMinutes(tx *gorm.DB, actor auth.Actor, weekStart civil.Date) (int, error) {
	running, err := database.FetchOptional[model.TimeEntry](selectRunningTimer(tx, actor.MemberID))
	if err != nil {
		return 0, err
	}
	if running != nil && reachesWeek(*running, weekStart, actor) {
		return 0, errTimerRunning
	}
	var total struct {
		Minutes     int
		NeedsReview bool
	}
	err = tx.Table("time_entries").Scopes(inWeek(actor.MemberID, weekStart)).
		Select("coalesce(sum(minutes), 0) AS minutes, coalesce(bool_or(needs_review), false) AS needs_review").Scan(&total).Error
	if err == nil && total.NeedsReview {
		return 0, errNeedsReview
	}
	return total.Minutes, err
}

func reopenTimesheet(tx *gorm.DB, actor auth.Actor, timesheet model.Timesheet, comment string) error {
	// The event goes out before the withdrawal, while the pending step still names its approvers.
	if err := updateTimesheet(tx, timesheet.ID, "status", model.TimesheetStatusDraft); err != nil {
		return err
	}
	if err := approval.Withdraw(tx, actor, timesheet.ID); err != nil {
		return err
	}
	err := audit.Record(tx, actor, audit.Entry{
		Action: audit.ActionTimesheetReopened, MemberID: timesheet.MemberID,
		SubjectType: model.SubjectTypeTimesheet, SubjectID: timesheet.ID, Params: audit.Params{"weekStart": timesheet.WeekStart},
	})
	if err != nil {
		return err
	}
	return notification.Send(tx, actor, notification.Message{
		Type:         "timesheetReopened",
		Category:     model.NotificationCategoryTime,
		SubjectType:  model.SubjectTypeTimesheet,
		SubjectID:    timesheet.ID,
		Params:       i18n.Params{"weekStart": timesheet.WeekStart, "comment": comment},
		RecipientIDs: []uuid.UUID{timesheet.MemberID},
	})
}
