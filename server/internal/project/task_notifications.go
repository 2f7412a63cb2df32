package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

func announceNewTask(tx *gorm.DB, actor auth.Actor, task Task) error {
	return announce(tx, actor, task, live.TypeCreated, newTaskMessage("taskAssigned", task, task.listAssigneeIDs()))
}

func announceTaskChange(tx *gorm.DB, actor auth.Actor, previous, task Task) error {
	var messages []notification.Message
	switch {
	case !isSameValue(task.AssigneeID, previous.AssigneeID):
		messages = append(messages,
			newTaskMessage("taskAssigned", task, task.listAssigneeIDs()),
			newTaskMessage("taskUnassigned", task, previous.listAssigneeIDs()),
		)
	case !isSameValue(task.DueDate, previous.DueDate):
		message := newTaskMessage("taskDueDateRemoved", task, task.listAssigneeIDs())
		if task.DueDate != nil {
			message.Type, message.Params["dueDate"] = "taskDueDateChanged", *task.DueDate
		}
		messages = append(messages, message)
	case task.Status != previous.Status:
		message := newTaskMessage("taskStatusChanged", task, append(task.listAssigneeIDs(), task.ProjectOwnerID))
		message.Params["status"] = string(task.Status)
		messages = append(messages, message)
	}
	return announce(tx, actor, task, live.TypeUpdated, messages...)
}

// announceComment notifies the assignee, the project's owner, and the task's creator and earlier
// commenters if they can still read it.
func announceComment(tx *gorm.DB, actor auth.Actor, task Task) error {
	var participantIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM members
		WHERE id IN (SELECT author_id FROM comments WHERE task_id = ? UNION SELECT ?::uuid)
			AND (role <> 'employee' OR EXISTS (SELECT FROM project_members WHERE project_id = ? AND member_id = members.id))`,
		task.ID, task.CreatorID, task.ProjectID).Scan(&participantIDs).Error
	if err != nil {
		return err
	}
	recipientIDs := append(append(participantIDs, task.ProjectOwnerID), task.listAssigneeIDs()...)
	return announce(tx, actor, task, live.TypeUpdated, newTaskMessage("taskCommented", task, recipientIDs))
}

// announce sends messages and publishes the task's live event to the readers of its project.
func announce(tx *gorm.DB, actor auth.Actor, task Task, eventType live.Type, messages ...notification.Message) error {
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
