package timesheet

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const (
	reminderDelayHours = 10
	// maxReminderAgeDays bounds the job's work. It lies within the time for which SendOnce remembers a date.
	maxReminderAgeDays = 30
)

// SendTimerReminders tells each member whose timer has run for 10 hours, once per timer.
func SendTimerReminders(tx *gorm.DB, actor auth.Actor) error {
	var timers []Entry
	err := selectEntries(tx).
		Where("time_entries.org_id = ? AND end_at IS NULL", actor.OrgID).
		Where("start_at <= ?", actor.Now.Add(-reminderDelayHours*time.Hour)).
		Where("work_date >= ?", actor.Today().AddDays(-maxReminderAgeDays)).Find(&timers).Error
	if err != nil {
		return err
	}
	messagesByDate := map[civil.Date][]notification.Message{}
	for _, timer := range timers {
		messagesByDate[timer.WorkDate] = append(messagesByDate[timer.WorkDate], notification.Message{
			Type:         "timerStillRunning",
			Category:     model.NotificationCategoryTime,
			SubjectType:  model.SubjectTypeTimeEntry,
			SubjectID:    timer.ID,
			Params:       i18n.Params{"projectName": timer.ProjectName, "hourCount": reminderDelayHours},
			RecipientIDs: []uuid.UUID{timer.MemberID},
		})
	}
	// One order of dates keeps two concurrent runs from deadlocking on each other's rows.
	for _, date := range slices.SortedFunc(maps.Keys(messagesByDate), civil.Date.Compare) {
		if err := notification.SendOnce(tx, actor, date, messagesByDate[date]...); err != nil {
			return err
		}
	}
	return nil
}
