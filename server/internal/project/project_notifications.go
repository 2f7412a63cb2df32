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

// notifyProjectChange tells the project's members of a new status or deadline.
func notifyProjectChange(tx *gorm.DB, actor auth.Actor, previous, project model.Project) error {
	var messages []notification.Message
	if project.Status != previous.Status {
		message := newProjectMessage("projectStatusChanged", project)
		message.Params["status"] = string(project.Status)
		messages = append(messages, message)
	}
	if !model.IsSameValue(project.Deadline, previous.Deadline) {
		message := newProjectMessage("projectDeadlineRemoved", project)
		if project.Deadline != nil {
			message.Type, message.Params["deadline"] = "projectDeadlineChanged", *project.Deadline
		}
		messages = append(messages, message)
	}
	if len(messages) == 0 {
		return nil
	}
	var memberIDs []uuid.UUID
	if err := tx.Model(&model.ProjectMember{}).Where("project_id = ?", project.ID).Pluck("member_id", &memberIDs).Error; err != nil {
		return err
	}
	for index := range messages {
		messages[index].RecipientIDs = memberIDs
	}
	return notification.Send(tx, actor, messages...)
}

func newProjectMessage(messageType string, project model.Project, recipientIDs ...uuid.UUID) notification.Message {
	return notification.Message{
		Type:         messageType,
		Category:     model.NotificationCategoryProjects,
		SubjectType:  model.SubjectTypeProject,
		SubjectID:    project.ID,
		Params:       i18n.Params{"projectName": project.Name},
		RecipientIDs: recipientIDs,
	}
}

func newProjectEvent(actor auth.Actor, projectID uuid.UUID, eventType live.Type) live.Event {
	return live.Event{
		Type:        eventType,
		OrgID:       actor.OrgID,
		SubjectType: model.SubjectTypeProject,
		SubjectID:   projectID,
		Audience:    live.ProjectReaders(projectID),
	}
}
