package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// lockEditableProject locks a project and returns it with its budget, whatever the actor may see.
func lockEditableProject(tx *gorm.DB, actor auth.Actor, id uuid.UUID) (model.Project, error) {
	type row struct {
		model.Project
		CanEdit bool
	}
	query := tx.Table("projects").Select("projects.*, ? AS can_edit", projectaccess.BuildCanEditProject(actor)).
		Scopes(projectaccess.ReadableProjects(actor), database.ForUpdate).Where("projects.id = ?", id)
	project, err := database.FetchOne[row](query, "project")
	if err == nil && !project.CanEdit {
		err = apperror.Forbidden("only HR and managers who own or joined the project can change it")
	}
	return project.Project, err
}

func lockTask(tx *gorm.DB, actor auth.Actor, id uuid.UUID) (Task, error) {
	return fetchTask(tx.Scopes(database.ForUpdate), actor, id)
}

func lockEditableTask(tx *gorm.DB, actor auth.Actor, id uuid.UUID) (Task, error) {
	task, err := lockTask(tx, actor, id)
	if err == nil && !task.CanEdit {
		err = apperror.Forbidden("only HR and managers who created the task or joined its project can change it")
	}
	return task, err
}

// CanChangeStatus reports whether the actor's rights cover the task's status.
func (t Task) CanChangeStatus(actor auth.Actor) bool {
	return t.CanEdit || t.isAssignedTo(actor.MemberID)
}

// CanComment reports whether the actor's rights cover commenting on the task.
func (t Task) CanComment(actor auth.Actor) bool {
	return actor.IsManagerOrAbove() || t.isAssignedTo(actor.MemberID)
}

func (t Task) isAssignedTo(memberID uuid.UUID) bool {
	return t.AssigneeID != nil && *t.AssigneeID == memberID
}

func (t Task) requireUnarchived() error {
	switch {
	case t.IsProjectArchived:
		return errProjectArchived
	case t.ArchivedAt != nil:
		return errTaskArchived
	default:
		return nil
	}
}

// requireAssignmentRight keeps a manager from joining a project, and so gaining the right to edit it,
// by assigning a task to themselves.
func requireAssignmentRight(tx *gorm.DB, actor auth.Actor, projectID, assigneeID uuid.UUID) error {
	if actor.IsHR() || assigneeID != actor.MemberID {
		return nil
	}
	isMember, err := database.Exists(selectMembership(tx, projectID, actor.MemberID))
	if err == nil && !isMember {
		return apperror.Refused("not_project_member", "a manager must be added to the project before taking its tasks").
			WithField("assigneeId")
	}
	return err
}
