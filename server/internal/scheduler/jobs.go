package scheduler

import (
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/automation"
	"crewline/internal/expense"
	"crewline/internal/filestore"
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

// ListJobs returns the server's recurring work. storageDirectory holds the receipts.
func ListJobs(storageDirectory string) []Job {
	return []Job{
		{Name: "rerouteApprovals", Run: approval.RerouteOrganization},
		{Name: "timerReminders", Run: timesheet.SendTimerReminders},
		{Name: "taskOverdue", IsDaily: true, Run: automation.RunTaskOverdue},
		{Name: "timesheetMissing", IsDaily: true, Run: automation.RunTimesheetMissing},
		{Name: "unreferencedReceipts", IsDaily: true, Run: func(tx *gorm.DB, actor auth.Actor) error {
			return expense.RemoveUnreferencedReceipts(tx, actor, filestore.New(storageDirectory))
		}},
	}
}
