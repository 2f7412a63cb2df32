package timesheet

import (
	"crewline/internal/apperror"
	"crewline/internal/civil"
)

var (
	errEndNotAfterStart = apperror.Refused("end_not_after_start", "end must be after start").WithField("end")
	errEntryTooLong     = apperror.Refused("entry_too_long", "end is more than 24 hours after start").WithField("end")
	errProjectArchived  = apperror.Refused("project_archived", "the project is archived").WithField("projectId")
	errTimerRunning     = apperror.Refused("timer_running", "a timer is running in this week")
	errNeedsReview      = apperror.Refused("entries_need_review", "the week has entries with needsReview")
	errEntryDeleted     = apperror.Conflict("time_entry_deleted", "the time entry with this id was deleted")
	errIDInUse          = apperror.Conflict("time_entry_id_in_use", "id belongs to another member's time entry")
	errDeactivated      = apperror.New(apperror.KindUnauthenticated, "member_deactivated", "the member is deactivated")
)

func newLockedError(date civil.Date) error {
	weekStart := date.WeekStart()
	return apperror.Refused("timesheet_locked", "the week of "+weekStart.String()+" is submitted or approved").
		WithParams(apperror.Params{"weekStart": weekStart})
}

func newDayFullError(date civil.Date, availableMinutes int) error {
	return apperror.Refused("day_total_too_long", "the total of "+date.String()+" would exceed 24 hours").
		WithParams(apperror.Params{"date": date, "availableMinutes": availableMinutes})
}
