package automation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// taskBatchSize bounds the memory of a run, which holds one notification per task and recipient.
const taskBatchSize = 2000

type overdueTask struct {
	ID             uuid.UUID
	Title          string
	DueDate        civil.Date
	ProjectName    string
	ProjectOwnerID uuid.UUID
	AssigneeID     *uuid.UUID
	// ManagerID is the assignee's manager, or nil if that manager may not read the task.
	ManagerID *uuid.UUID
}

// RunTaskOverdue runs the taskOverdue rules, once per task, recipient and day.
func RunTaskOverdue(tx *gorm.DB, actor auth.Actor) error {
	rules, err := loadEnabledRules(tx, actor, model.TriggerTaskOverdue)
	if err != nil || len(rules) == 0 {
		return err
	}
	batchRequest := database.PageRequest{Limit: taskBatchSize}
	for {
		batch, err := listOverdueTasks(tx, actor, batchRequest)
		if err != nil {
			return err
		}
		var messages []notification.Message
		for _, task := range batch.Items {
			messages = append(messages, buildOverdueMessages(rules, task)...)
		}
		if err := notification.SendOnce(tx, actor, actor.Today(), messages...); err != nil || batch.NextCursor == nil {
			return err
		}
		batchRequest.Cursor = *batch.NextCursor
	}
}

func listOverdueTasks(tx *gorm.DB, actor auth.Actor, page database.PageRequest) (database.Page[overdueTask], error) {
	query := tx.Table("tasks").
		Select(`tasks.id, tasks.title, tasks.due_date, tasks.assignee_id, projects.name AS project_name, projects.owner_id AS project_owner_id,
			(SELECT managers.id FROM members assignees JOIN members managers ON managers.id = assignees.manager_id
				WHERE assignees.id = tasks.assignee_id AND (managers.role <> 'employee' OR EXISTS (
					SELECT FROM project_members WHERE project_id = tasks.project_id AND member_id = managers.id))) AS manager_id`).
		Joins("JOIN projects ON projects.id = tasks.project_id AND projects.status <> 'archived'").
		Where("tasks.org_id = ? AND tasks.due_date < ? AND tasks.status <> 'done' AND tasks.archived_at IS NULL", actor.OrgID, actor.Today())
	return database.FetchPage(query, page,
		database.Ascending("tasks.due_date", func(task overdueTask) civil.Date { return task.DueDate }),
		database.Ascending("tasks.id", func(task overdueTask) uuid.UUID { return task.ID }))
}

// buildOverdueMessages returns the assignee's message and then the others', which names the assignee.
// They share a Type, so SendOnce gives a recipient of both only the first.
func buildOverdueMessages(rules ruleSet, task overdueTask) []notification.Message {
	toAssignee := notification.Message{
		Type:         "taskOverdue",
		Category:     model.NotificationCategoryTasks,
		SubjectType:  model.SubjectTypeTask,
		SubjectID:    task.ID,
		Params:       i18n.Params{"taskTitle": task.Title, "projectName": task.ProjectName, "dueDate": task.DueDate, namesMemberParam: false},
		RecipientIDs: rules.selectIDs(targetMember, task.AssigneeID),
	}
	toOthers := toAssignee
	toOthers.RecipientIDs = slices.Concat(rules.selectIDs(targetManager, task.ManagerID), rules.selectIDs(targetProjectOwner, &task.ProjectOwnerID))
	toOthers.RecipientRoles = rules.selectRoles()
	if task.AssigneeID != nil {
		toOthers = withMemberName(toOthers, *task.AssigneeID)
	}
	return []notification.Message{toAssignee, toOthers}
}
