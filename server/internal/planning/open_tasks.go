package planning

import (
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/projectaccess"
)

// remainingHours is a task's estimate minus the time that anyone logged on it, and never below 0.
// It is NULL without an estimate. Entries that need review count nowhere until they are corrected.
const remainingHours = `CASE WHEN tasks.estimate_hours IS NOT NULL THEN greatest(0, tasks.estimate_hours - (
	SELECT coalesce(sum(minutes), 0) / 60.0 FROM time_entries WHERE task_id = tasks.id AND NOT needs_review
)) END`

// hourDigits is the number of decimals in the hours that the package returns.
const hourDigits = 2

// selectOpenTasks selects the readable, unarchived tasks that are not done.
func selectOpenTasks(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Table("tasks").Scopes(projectaccess.ReadableTasks(actor), projectaccess.UnarchivedTasks).Where("tasks.status <> 'done'")
}

func selectDueTasks(db *gorm.DB, actor auth.Actor, dates DateRange) *gorm.DB {
	return selectOpenTasks(db, actor).Where("tasks.due_date BETWEEN ? AND ?", dates.From, dates.To)
}
