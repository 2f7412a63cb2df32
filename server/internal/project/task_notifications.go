package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

func announceNewTask(tx *gorm.DB, actor auth.Actor, task Task) error {
	return announceTask(tx, actor, task, live.TypeCreated, newTaskMessage("taskAssigned", task, task.listAssigneeIDs()))
}

func announceTaskChange(tx *gorm.DB, actor auth.Actor, previous, task Task) error {
	var messages []notification.Message
	switch {
	case !model.IsSameValue(task.AssigneeID, previous.AssigneeID):
		messages = append(messages,
			newTaskMessage("taskAssigned", task, task.listAssigneeIDs()),
			newTaskMessage("taskUnassigned", task, previous.listAssigneeIDs()),
		)
	case !model.IsSameValue(task.DueDate, previous.DueDate):
		message := newTaskMessage("taskDueDateRemoved", task, task.listAssigneeIDs())
		if task.DueDate != nil {
			message.Type, message.Params["dueDate"] = "taskDueDateChanged", *task.DueDate
		}
		messages = append(messages, message)
	case task.Status != previous.Status:
		recipientIDs, err := listFollowerIDs(tx, task, nil)
		if err != nil {
			return err
		}
		message := newTaskMessage("taskStatusChanged", task, recipientIDs)
		message.Params["status"] = string(task.Status)
		messages = append(messages, message)
	}
	return announceTask(tx, actor, task, live.TypeUpdated, messages...)
}

func announceComment(tx *gorm.DB, actor auth.Actor, task Task) error {
	var commenterIDs []uuid.UUID
	if err := tx.Model(&model.Comment{}).Where("task_id = ?", task.ID).Distinct().Pluck("author_id", &commenterIDs).Error; err != nil {
		return err
	}
	recipientIDs, err := listFollowerIDs(tx, task, commenterIDs)
	if err != nil {
		return err
	}
	return announceTask(tx, actor, task, live.TypeUpdated, newTaskMessage("taskCommented", task, recipientIDs))
}

// listFollowerIDs returns the assignee, the project's owner, and the task's creator and commenterIDs if they can still read it.
func listFollowerIDs(tx *gorm.DB, task Task, commenterIDs []uuid.UUID) ([]uuid.UUID, error) {
	var readerIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM members
		WHERE (id = ? OR id = ANY(?))
			AND (role <> 'employee' OR EXISTS (SELECT FROM project_members WHERE project_id = ? AND member_id = members.id))`,
		task.CreatorID, database.UUIDArray(commenterIDs), task.ProjectID).Scan(&readerIDs).Error
	return append(append(readerIDs, task.ProjectOwnerID), task.listAssigneeIDs()...), err
}

// announceTask sends messages and publishes the task's live event to the readers of its project.
func announceTask(tx *gorm.DB, actor auth.Actor, task Task, eventType live.Type, messages ...notification.Message) error {
	if err := notification.Send(tx, actor, messages...); err != nil {
		return err
	}
	return live.Publish(tx, live.Event{
		Type:        eventType,
		OrgID:       actor.OrgID,
		SubjectType: model.SubjectTypeTask,
		SubjectID:   task.ID,
		Audience:    live.ProjectReaders(task.ProjectID),
	})
}

func newTaskMessage(messageType string, task Task, recipientIDs []uuid.UUID) notification.Message {
	return notification.Message{
		Type:         messageType,
		Category:     model.NotificationCategoryTasks,
		SubjectType:  model.SubjectTypeTask,
		SubjectID:    task.ID,
		Params:       i18n.Params{"taskTitle": task.Title, "projectName": task.ProjectName},
		RecipientIDs: recipientIDs,
	}
}

func (t Task) listAssigneeIDs() []uuid.UUID {
	if t.AssigneeID == nil {
		return nil
	}
	return []uuid.UUID{*t.AssigneeID}
}
