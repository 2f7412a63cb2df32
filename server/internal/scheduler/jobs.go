package scheduler

import (
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/automation"
	"crewline/internal/timesheet"
)

// Job is recurring work for one organization. Run must be idempotent, because
// replicas overlap and the run-jobs command repeats it.
type Job struct {
	Name string
	// IsDaily runs the job once a day from 08:00 local time instead of at every tick.
	IsDaily bool
	Run     func(tx *gorm.DB, actor auth.Actor) error
}

// Jobs lists the server's recurring work.
var Jobs = []Job{
	{Name: "rerouteApprovals", Run: approval.RerouteOrganization},
	{Name: "timerReminders", Run: timesheet.SendTimerReminders},
	{Name: "taskOverdue", IsDaily: true, Run: automation.RunTaskOverdue},
	{Name: "timesheetMissing", IsDaily: true, Run: automation.RunTimesheetMissing},
}
