package project

import "gorm.io/gorm"

// Progress counts a project's tasks that are not archived.
type Progress struct {
	TaskCount     int
	DoneTaskCount int
}

// GetPercent returns the done share rounded half up, and 0 for a project without tasks.
func (p Progress) GetPercent() int {
	if p.TaskCount == 0 {
		return 0
	}
	return (200*p.DoneTaskCount + p.TaskCount) / (2 * p.TaskCount)
}

// JoinProgress is a scope on the projects table that adds the columns progress.task_count and
// progress.done_task_count, which scan into an embedded Progress.
func JoinProgress(query *gorm.DB) *gorm.DB {
	return query.Joins(`CROSS JOIN LATERAL (
		SELECT count(*) AS task_count, count(*) FILTER (WHERE status = 'done') AS done_task_count
		FROM tasks WHERE tasks.project_id = projects.id AND tasks.archived_at IS NULL
	) AS progress`)
}
