package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// SetTaskStatus moves a task to any status. Setting its current status changes nothing.
func (s *Service) SetTaskStatus(ctx context.Context, actor auth.Actor, id uuid.UUID, status model.TaskStatus) (Task, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Task, error) {
		previous, err := lockTask(tx, actor, id)
		if err != nil {
			return Task{}, err
		}
		if !previous.CanChangeStatus(actor) {
			return Task{}, apperror.Forbidden("only the assignee and the task's editors can change its status")
		}
		if err := previous.requireUnarchived(); err != nil || previous.Status == status {
			return previous, err
		}

		task := previous
		task.applyStatus(actor, status)
		err = tx.Exec("UPDATE tasks SET status = ?, completed_at = ?, completed_by_id = ?, updated_at = ? WHERE id = ?",
			task.Status, task.CompletedAt, task.CompletedByID, task.UpdatedAt, id).Error
		if err != nil {
			return Task{}, err
		}
		return task, announceTaskChange(tx, actor, previous, task)
	})
}

func (t *Task) applyStatus(actor auth.Actor, status model.TaskStatus) {
	t.Status = status
	t.UpdatedAt = database.GetNextUpdatedAt(actor.Now, t.UpdatedAt)
	t.CompletedAt, t.CompletedByID, t.CompletedByName = nil, nil, nil
	if status == model.TaskStatusDone {
		t.CompletedAt, t.CompletedByID, t.CompletedByName = &actor.Now, &actor.MemberID, &actor.DisplayName
	}
}
